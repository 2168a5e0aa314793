import { MAX_SIZE_MM, MAX_THREAD_COUNT, MIN_SIZE_MM, MIN_THREAD_COUNT } from '@embroidery/engine/design';
import { STYLE_CHOICES, type StyleChoice } from '@embroidery/engine/jobs';
import { THREAD_CHARTS } from '@embroidery/engine/spools';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { NumberField } from '@/components/ui/number-field';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import type { PictureRecipe } from '@/features/projects/types';
import type { RecipeChange } from '../hooks/use-recipe';
import type { Preview } from '../types';

const STYLE_NAMES: Record<StyleChoice, string> = {
  auto: 'Automatic',
  logo: 'Logo',
  drawing: 'Drawing',
  photo: 'Photo',
};
const STYLES = STYLE_CHOICES.map((value) => ({ value, label: STYLE_NAMES[value] }));
const SPOOLS_FOR_SMOOTH_BLENDS = 100;

interface Props {
  recipe: PictureRecipe;
  preview?: Preview;
  onChange: (part: RecipeChange) => void;
}

function ThreadCount({ count, onChange }: { count: number; onChange: (count: number) => void }): ReactElement {
  return (
    <Section title="Most threads">
      <View className="min-h-12 flex-row items-center justify-between rounded-xl bg-card">
        <IconButton
          label="Fewer threads"
          icon={Minus}
          isDisabled={count <= MIN_THREAD_COUNT}
          onPress={() => onChange(count - 1)}
        />
        <Text aria-live="polite">{count}</Text>
        <IconButton
          label="More threads"
          icon={Plus}
          isDisabled={count >= MAX_THREAD_COUNT}
          onPress={() => onChange(count + 1)}
        />
      </View>
    </Section>
  );
}

function styleHint({ style, chartId }: PictureRecipe, preview?: Preview): string {
  const hasFewSpools = THREAD_CHARTS[chartId].threads.length < SPOOLS_FOR_SMOOTH_BLENDS;
  return [
    style === 'auto' && preview?.style && `Treated as a ${preview.style}.`,
    preview?.style === 'photo' && hasFewSpools && 'Fur and skin blend more smoothly with a larger thread chart.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function PictureControls({ recipe, preview, onChange }: Props): ReactElement {
  const sizeMm = recipe.sizeMm ?? preview?.sizeMm;
  const threadCount = recipe.threadCount ?? preview?.artwork.threads.length;
  return (
    <>
      <View className="flex-row gap-3">
        {sizeMm !== undefined && (
          <NumberField
            label="Longest side"
            unit="mm"
            least={MIN_SIZE_MM}
            most={MAX_SIZE_MM}
            value={sizeMm}
            onChange={(typedMm) => onChange({ sizeMm: typedMm })}
            className="flex-1"
          />
        )}
        {threadCount !== undefined && (
          <View className="flex-1">
            <ThreadCount count={threadCount} onChange={(count) => onChange({ threadCount: count })} />
          </View>
        )}
      </View>
      <Section title="Style" hint={styleHint(recipe, preview)}>
        <Segments label="Style" options={STYLES} value={recipe.style} onChange={(style) => onChange({ style })} />
      </Section>
    </>
  );
}
