import { fileNameFault, LONGEST_SAFE_NAME, type MachineFormat } from '@embroidery/engine/formats';
import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/text-field';

interface Props {
  baseName: string;
  format: MachineFormat;
  onChange: (baseName: string) => void;
}

export function FileNameField({ baseName, format, onChange }: Props): ReactElement {
  const isLong = baseName.length > LONGEST_SAFE_NAME;
  return (
    <TextField
      label="File name"
      value={baseName}
      onChangeText={onChange}
      unit={`.${format.toLowerCase()}`}
      error={fileNameFault(baseName)}
      hint={isLong ? `Older machines list only names of up to ${LONGEST_SAFE_NAME} characters.` : undefined}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
