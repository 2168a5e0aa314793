import { colourBlocks, patternFacts, type Pattern } from '@embroidery/engine/design';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { cancelAnimation, Easing, ReduceMotion, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Track } from '@/components/ui/track';
import { formatCount, formatMinutes } from '@/utils/format';
import { useEdit, useEditor, useStitched } from '../stores/session-context';

const STITCHES_PER_SECOND = 900;
const LEAST_PLAY_MS = 6000;
const MOST_PLAY_MS = 30_000;

function Summary({ pattern, restingShare }: { pattern: Pattern; restingShare: number }): ReactElement {
  const percent = useEditor(({ progress }) => progress && Math.round(progress.fraction * 100));
  const { stitchCount, colourCount, sewingMinutes } = useMemo(() => patternFacts(pattern), [pattern]);
  const sewn = restingShare < 1 ? `${Math.round(restingShare * stitchCount).toLocaleString('en')} of ` : '';
  const facts = [
    sewn + formatCount(stitchCount, 'stitch', 'stitches'),
    formatCount(colourCount, 'colour'),
    `about ${formatMinutes(sewingMinutes)}`,
  ];
  return (
    <Text variant="hint" className="text-center">
      {percent === undefined ? facts.join(' · ') : `Making the stitches again… ${percent}%`}
    </Text>
  );
}

/** The stitch count and sewing time, and a slider that plays the stitching through. */
export function SewingPlayer({ sewnShare }: { sewnShare: SharedValue<number> }): ReactElement {
  const [first] = useStitched();
  const pattern = useEditor((state) => state.composed?.pattern) ?? first.sewn.pattern;
  const blocks = useMemo(() => colourBlocks(pattern), [pattern]);
  const edit = useEdit();
  const [{ isPlaying, restingShare }, setPlayer] = useState({ isPlaying: false, restingShare: 1 });
  const rest = useCallback((share: number) => setPlayer({ isPlaying: false, restingShare: share }), []);

  // An edit, or leaving the player, shows the whole design again.
  useEffect(
    () => () => {
      cancelAnimation(sewnShare);
      sewnShare.set(1);
      rest(1);
    },
    [edit, sewnShare, rest],
  );

  function play(): void {
    const from = restingShare < 1 ? restingShare : 0;
    const wholeMs = Math.min(MOST_PLAY_MS, Math.max(LEAST_PLAY_MS, (1000 * pattern.x.length) / STITCHES_PER_SECOND));
    // The user asked for this motion, so "reduce motion" does not skip it.
    const timing = { duration: wholeMs * (1 - from), easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    setPlayer({ isPlaying: true, restingShare: 1 });
    sewnShare.set(from);
    sewnShare.set(
      withTiming(1, timing, (hasFinished) => {
        if (hasFinished) scheduleOnRN(rest, 1);
      }),
    );
  }

  function pause(): void {
    cancelAnimation(sewnShare);
    rest(sewnShare.get());
  }

  return (
    <View>
      <View className="flex-row items-center gap-1">
        <IconButton
          variant="soft"
          label={isPlaying ? 'Pause' : 'Play the stitching'}
          icon={isPlaying ? Pause : Play}
          onPress={isPlaying ? pause : play}
        />
        <Track
          label="Stitching order"
          share={sewnShare}
          spoken={{ least: 0, most: 100, now: Math.round(restingShare * 100) }}
          onRest={rest}
        >
          {blocks.map(({ thread, start, end }) => (
            <View key={start} style={{ flex: end - start, backgroundColor: thread.rgb }} />
          ))}
        </Track>
      </View>
      <Summary pattern={pattern} restingShare={restingShare} />
    </View>
  );
}
