import { parseTypedNumber } from '@embroidery/engine/lib';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { formatDecimal } from '@/utils/format';
import { TextField, type TextFieldProps } from './text-field';

interface Props extends Pick<TextFieldProps, 'label' | 'unit' | 'className' | 'accessibilityHint'> {
  value: number;
  least: number;
  most: number;
  onChange: (value: number) => void;
  /** Also report each valid value as it is typed, not only when the field is left. */
  isLive?: boolean;
}

// iOS has no number pad with a minus sign.
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Takes a number as people type it, and holds it between `least` and `most` when the field is left. */
export function NumberField({ value, least, most, onChange, isLive, ...props }: Props): ReactElement {
  const [typed, setTyped] = useState<string>();
  // Said after a value was put right, for as long as the field holds the value that it was put to.
  const [correctedTo, setCorrectedTo] = useState<number>();

  function type(text: string): void {
    setTyped(text);
    setCorrectedTo(undefined);
    const number = parseTypedNumber(text);
    if (isLive && number !== undefined && number >= least && number <= most) onChange(number);
  }

  function commit(): void {
    if (typed === undefined) return;
    setTyped(undefined);
    const number = parseTypedNumber(typed) ?? NaN;
    const isValid = number >= least && number <= most;
    // It was reported as it was typed; doing so again could undo a change made since.
    if (isValid && isLive) return;
    const held = Number.isNaN(number) ? value : Math.min(most, Math.max(least, number));
    if (!isValid) setCorrectedTo(held);
    if (!Number.isNaN(number)) onChange(held);
  }

  // Android's back button hides the keyboard and leaves the field focused.
  const onKeyboardHidden = useEffectEvent(commit);
  useEffect(() => {
    const hiding = Keyboard.addListener('keyboardDidHide', () => onKeyboardHidden());
    return () => hiding.remove();
  }, []);

  return (
    <TextField
      value={typed ?? formatDecimal(value)}
      hint={correctedTo === value ? `From ${formatDecimal(least)} to ${formatDecimal(most)}` : undefined}
      keyboardType={least < 0 ? SIGNED_KEYPAD : 'decimal-pad'}
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={type}
      onBlur={commit}
      {...props}
    />
  );
}
