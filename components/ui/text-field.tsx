import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { SheetInput } from './sheet-input';
import { Text } from './text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  unit?: string;
  error?: string;
  hint?: string;
}

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  paddingVertical: 10,
  fontSize: 16,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

/** A labelled input. Inside a sheet it also lifts the sheet clear of the keyboard. */
export function TextField({
  label,
  isLabelHidden,
  unit,
  error,
  hint,
  className = '',
  style,
  ...props
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const Input = useBottomSheetInternal(true) ? SheetInput : TextInput;
  return (
    <View className={`gap-2 ${className}`}>
      {!isLabelHidden && (
        <Text variant="label" className="text-muted">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-1 rounded-xl border bg-card px-3 ${error ? 'border-danger' : 'border-card web:focus-within:border-muted'}`}
      >
        <Input
          aria-label={label}
          placeholderTextColor={palette.muted}
          style={[INPUT_STYLE, { color: palette.ink }, style]}
          {...props}
        />
        {unit ? <Text variant="hint">{unit}</Text> : null}
      </View>
      {error ? (
        <Text variant="hint" role="alert" className="text-danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="hint">{hint}</Text> : null}
    </View>
  );
}
