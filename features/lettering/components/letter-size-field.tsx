import { MAX_CAP_HEIGHT_MM, MIN_CAP_HEIGHT_MM } from '@embroidery/engine/design';
import type { ReactElement } from 'react';
import { NumberField } from '@/components/ui/number-field';

interface Props {
  capHeightMm: number;
  onChange: (capHeightMm: number) => void;
}

export function LetterSizeField({ capHeightMm, onChange }: Props): ReactElement {
  return (
    <NumberField
      isLive
      label="Height of a capital"
      unit="mm"
      least={MIN_CAP_HEIGHT_MM}
      most={MAX_CAP_HEIGHT_MM}
      value={capHeightMm}
      onChange={onChange}
    />
  );
}
