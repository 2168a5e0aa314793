import { useCallback, type ReactElement } from 'react';
import { Chips } from '@/components/ui/chips';
import { Section } from '@/components/ui/section';
import { useJob } from '@/hooks/use-job';
import { runJob } from '@/services/engine';
import { readFontBytes } from '../font-library';
import type { FontChoice } from '../types';

interface Props {
  font: FontChoice;
  weight?: string;
  onChange: (weight?: string) => void;
}

/** A variable font's named weights. Asking for them also has the engine open the font before the first key. */
export function WeightField({ font, weight, onChange }: Props): ReactElement | null {
  const { status, result } = useJob(
    useCallback(async (options) => runJob('describeFont', { font: await readFontBytes(font) }, options), [font]),
  );
  if (status !== 'done' || !result || result.weights.length < 2) return null;
  const options = result.weights.map((name) => ({ value: name, label: name }));
  return (
    <Section title="Weight">
      <Chips label="Weight" options={options} value={weight} onChange={onChange} />
    </Section>
  );
}
