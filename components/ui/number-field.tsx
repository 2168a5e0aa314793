import { parseTypedNumber } from '@embroidery/engine/lib';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { formatDecimal } from '@/utils/format';
import { usePendingField } from './pending-fields';
import { TextField, type TextFieldProps } from './text-field';
import { showNotice } from './toast';

interface Props extends Pick<TextFieldProps, 'label' | 'unit' | 'className' | 'accessibilityHint'> {
  /** Without one the field is empty. */
  value?: number;
  least: number;
  most: number;
  onChange: (value: number) => void;
  /** Also report each valid value as it is typed, not only when the field is left. */
  isLive?: boolean;
}

interface Entry {
  text: string;
  /** The value before the first key, which a refused entry goes back to. */
  before?: number;
}

// iOS has no number pad with a minus sign.
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/**
 * Takes a number as people type it. One outside `least` to `most` is never bent to fit: the field keeps it in view,
 * says what it takes, and the value stays as it was.
 */
export function NumberField({ value, least, most, onChange, isLive, ...props }: Props): ReactElement {
  const [entry, setEntry] = useState<Entry>();
  const [isRefused, setIsRefused] = useState(false);
  if (isRefused && entry?.before !== value) {
    setEntry(undefined);
    setIsRefused(false);
  }

  function valueOf(text: string): number | undefined {
    const number = parseTypedNumber(text);
    return number !== undefined && number >= least && number <= most ? number : undefined;
  }

  function type(text: string): void {
    const before = entry ? entry.before : value;
    setEntry({ text, before });
    setIsRefused(false);
    // On the way to 2000 the field held 20 and 200, and neither was meant.
    const meant = valueOf(text) ?? before;
    if (isLive && meant !== undefined && meant !== value) onChange(meant);
  }

  function commit(): boolean {
    if (!entry) return true;
    const number = valueOf(entry.text);
    const isValid = number !== undefined || entry.text.trim() === '';
    setIsRefused(!isValid);
    if (isValid) setEntry(undefined);
    // A live value was reported as it was typed; doing so again could undo a change made since.
    if (number !== undefined && !isLive) onChange(number);
    return isValid;
  }

  const range = `${formatDecimal(least)} to ${formatDecimal(most)}`;
  // The field may be out of sight, and must not stand in the way of every later tap.
  usePendingField(entry !== undefined, () => {
    if (commit()) return true;
    showNotice(`${props.label}: give a number from ${range}`);
    setEntry(undefined);
    setIsRefused(false);
    return false;
  });
  // Android's back button hides the keyboard and leaves the field focused.
  const onKeyboardHidden = useEffectEvent(commit);
  useEffect(() => {
    const hiding = Keyboard.addListener('keyboardDidHide', () => onKeyboardHidden());
    return () => hiding.remove();
  }, []);

  return (
    <TextField
      value={entry?.text ?? (value === undefined ? '' : formatDecimal(value))}
      error={isRefused ? `From ${range}` : undefined}
      keyboardType={least < 0 ? SIGNED_KEYPAD : 'decimal-pad'}
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={type}
      onBlur={commit}
      {...props}
    />
  );
}
