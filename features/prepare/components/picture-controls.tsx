import {
  DEFAULT_DETAIL_PCT,
  DEFAULT_TONE_FAMILY,
  designSizeMm,
  MAX_SIZE_MM,
  MAX_THREAD_COUNT,
  MIN_SIZE_MM,
  MIN_THREAD_COUNT,
  recipeSizeMm,
  TONE_FAMILIES,
  type PictureRecipe,
} from '@embroidery/engine/design';
import type { Picture } from '@embroidery/engine/lib';
import Brush from 'lucide-react-native/icons/brush';
import Eraser from 'lucide-react-native/icons/eraser';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { NumberField } from '@/components/ui/number-field';
import { Row, SwitchRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import type { RecipeChange } from '../hooks/use-choices';
import type { Tool } from '../touch-tools';
import type { Framing, Preview } from '../types';
import { HeadOnlyRow } from './head-only-row';

const TONE_NAMES = { sepia: 'Sepia', grey: 'Grey' };
const TONES = TONE_FAMILIES.map((value) => ({ value, label: TONE_NAMES[value] }));

interface Props {
  source: Picture;
  recipe: PictureRecipe;
  preview?: Preview;
  onChange: (part: RecipeChange) => void;
  onFrame: (framing: Framing) => void;
  onTouchUp: (tool: Tool['kind']) => void;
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

/** It shows and sets the longest side of the stitches as they are, after drops and the editor's scale. */
function LongestSide({ recipe, preview, onChange }: Pick<Props, 'recipe' | 'preview' | 'onChange'>): ReactElement {
  const field = { label: 'Longest side', unit: 'mm', least: MIN_SIZE_MM, most: MAX_SIZE_MM, className: 'flex-1' };
  // Without stitches it must still be there, since the size may be why there are none.
  if (!preview) return <NumberField {...field} value={recipe.sizeMm} onChange={(sizeMm) => onChange({ sizeMm })} />;
  const { sewn, artwork, choices } = preview;
  const { widthMm, heightMm } = designSizeMm(sewn.extent, sewn.settings.scalePct);
  const digitizedMm = artwork.finishedSideMm ?? (choices.element.recipe as PictureRecipe).sizeMm!;
  return (
    <NumberField
      {...field}
      least={MIN_SIZE_MM + 2 * Math.floor(sewn.extent.marginMm)}
      value={Math.max(widthMm, heightMm)}
      onChange={(typedMm) =>
        onChange({ sizeMm: recipeSizeMm(typedMm, sewn.extent, digitizedMm, choices.sewing.fabric) })
      }
    />
  );
}

export function PictureControls({ source, recipe, preview, onChange, onFrame, onTouchUp }: Props): ReactElement {
  const threadCount = recipe.threadCount ?? preview?.sewn.rows.filter(({ isEdge }) => !isEdge).length;
  const { style, detailPct = DEFAULT_DETAIL_PCT, toneFamily = DEFAULT_TONE_FAMILY, flatters = false } = recipe;
  return (
    <>
      {style === 'outline' && (
        <Slider
          label="Detail"
          value={detailPct}
          least={0}
          most={100}
          step={5}
          words={`${detailPct}%`}
          onChange={(pct) => onChange({ detailPct: pct })}
        />
      )}
      {style === 'tones' && (
        <Segments
          label="Tones"
          options={TONES}
          value={toneFamily}
          onChange={(family) => onChange({ toneFamily: family })}
        />
      )}
      <View>
        <SwitchRow
          icon={Eraser}
          label="Remove background"
          isOn={recipe.removeBackground}
          onChange={(removeBackground) => onChange({ removeBackground })}
        />
        <Row icon={Brush} label="Touch up and crop" onPress={() => onTouchUp('tap')} />
        <HeadOnlyRow
          source={source}
          cutOut={preview?.cutOut}
          framing={recipe}
          onFrame={onFrame}
          onMarkEyes={() => onTouchUp('eyes')}
        />
        {preview?.artwork.kind === 'painting' && (
          <SwitchRow
            icon={Sun}
            label="Correct the light"
            detail="Brightens dim photos, white coats and black fur"
            isOn={flatters}
            onChange={(isOn) => onChange({ flatters: isOn || undefined })}
          />
        )}
      </View>
      <View className="flex-row gap-3">
        <LongestSide recipe={recipe} preview={preview} onChange={onChange} />
        {threadCount !== undefined && style !== 'outline' && (
          <View className="flex-1">
            <ThreadCount count={threadCount} onChange={(count) => onChange({ threadCount: count })} />
          </View>
        )}
      </View>
    </>
  );
}
