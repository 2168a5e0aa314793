import type { Artwork, Pattern, Sewing, ThreadSet } from '@embroidery/engine/design';
import type { RunOptions } from '@embroidery/engine/lib';
import { useCallback, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { StitchSketch } from '@/components/stitches/stitch-sketch';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useJob } from '@/hooks/use-job';
import { runJob } from '@/services/engine';
import { formatCount } from '@/utils/format';
import { spoolNumber } from '../spool-words';

const SKETCH_PX = 88;

interface Props {
  sewing: Sewing;
  threadCount?: number;
  artwork: Artwork;
  onChoose: (threadSet: ThreadSet) => void;
}

interface OptionProps {
  label: string;
  pattern: Pattern;
  clothRgb?: string;
  isChosen: boolean;
  onPress: () => void;
}

function Option({ label, pattern, clothRgb, isChosen, onPress }: OptionProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      className={`flex-1 items-center gap-1 rounded-xl border-2 py-1.5 active:opacity-60 ${isChosen ? 'border-ink' : 'border-transparent'}`}
    >
      <View className="overflow-hidden rounded-lg">
        <StitchSketch pattern={pattern} sidePx={SKETCH_PX} clothRgb={clothRgb} />
      </View>
      <Text variant="label" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** Three small previews, shown only when the user's set is clearly worse for this picture than other threads. */
export function SetAdvice({ sewing, threadCount, artwork, onChoose }: Props): ReactElement | null {
  // Taking a suggestion keeps all three on show. A set that is chosen elsewhere is judged afresh.
  const [judged, setJudged] = useState({ threadSet: sewing.threadSet, offered: [JSON.stringify(sewing.threadSet)] });
  const current = JSON.stringify(sewing.threadSet);
  if (!judged.offered.includes(current)) setJudged({ threadSet: sewing.threadSet, offered: [current] });
  const { threadSet } = judged;
  const advise = useCallback(
    (options: RunOptions) => runJob('advise', { artwork, threadSet, threadCount }, options),
    [artwork, threadSet, threadCount],
  );
  // The last advice stays while the next is made, so the controls under it do not jump.
  const { result, status } = useJob(advise);
  if (status === 'failed' || !result) return null;

  const { helpers, options } = result;
  const labels = { own: 'Your threads', helped: `Plus ${formatCount(helpers.length, 'spool')}`, true: 'True colours' };
  const toBuy = helpers.map((spool) => `${spoolNumber(spool)} ${spool.name}`).join(', ');
  function choose(set: ThreadSet): void {
    setJudged({ threadSet, offered: options.map((option) => JSON.stringify(option.threadSet)) });
    onChoose(set);
  }
  return (
    <Section title="Other threads suit this picture better" hint={toBuy && `The spools that help most: ${toBuy}.`}>
      <View role="radiogroup" aria-label="Threads to sew with" className="flex-row gap-1">
        {options.map(({ kind, threadSet: set, pattern }) => (
          <Option
            key={kind}
            label={labels[kind]}
            pattern={pattern}
            clothRgb={sewing.clothRgb}
            isChosen={JSON.stringify(set) === current}
            onPress={() => choose(set)}
          />
        ))}
      </View>
    </Section>
  );
}
