import { parseTypedNumber } from '@embroidery/engine/model/typed-number';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { formatDecimal } from '@/utils/format';
import { TextField, type TextFieldProps } from './text-field';

interface Props extends Pick<TextFieldProps, 'label' | 'unit' | 'hint' | 'className' | 'accessibilityHint'> {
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
  const [error, setError] = useState<string>();

  function type(text: string): void {
    setTyped(text);
    setError(undefined);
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
    if (!isValid) setError(`From ${formatDecimal(least)} to ${formatDecimal(most)}`);
    if (!Number.isNaN(number)) onChange(Math.min(most, Math.max(least, number)));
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
      error={error}
      keyboardType={least < 0 ? SIGNED_KEYPAD : 'decimal-pad'}
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={type}
      onFocus={() => setError(undefined)}
      onBlur={commit}
      {...props}
    />
  );
}
