import {
  DEFAULT_LINE_SPACING_PCT,
  MAX_ARC_DEG,
  MAX_LINE_SPACING_PCT,
  MIN_LINE_SPACING_PCT,
  MIN_SPACING_PCT,
  type TextRecipe,
} from '@embroidery/engine/design';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';

export type TextLayout = Pick<TextRecipe, 'arcDeg' | 'monogram' | 'align' | 'spacingPct' | 'lineSpacingPct'>;

const FIRST_ARC_DEG = 120;
const ARC_STEP_DEG = 10;
/** A thumb cannot set the finer steps of a longer track, and no name needs wider gaps. */
const WIDEST_SPACING_PCT = 100;

/** Each shape, as the change that turns any other into it. */
const SHAPES = {
  Straight: { arcDeg: undefined, monogram: undefined },
  Arc: { arcDeg: FIRST_ARC_DEG, monogram: undefined },
  Monogram: { arcDeg: undefined, monogram: 'plain' },
} as const satisfies Record<string, TextLayout>;
const SHAPE_OPTIONS = (['Straight', 'Arc', 'Monogram'] as const).map((label) => ({ value: label, label }));
const SIDES = [
  { value: 1, label: 'Above' },
  { value: -1, label: 'Below' },
];
const FRAMES = [
  { value: 'plain', label: 'No frame' },
  { value: 'ring', label: 'Ring' },
  { value: 'diamond', label: 'Diamond' },
] as const;
const ALIGNMENTS = [
  { value: 'left', label: 'Left' },
  { value: 'centre', label: 'Centre' },
  { value: 'right', label: 'Right' },
] as const;

interface Props {
  recipe: TextLayout & { text: string };
  onChange: (change: TextLayout) => void;
}

function ArcFields({ arcDeg, onChange }: { arcDeg: number } & Pick<Props, 'onChange'>): ReactElement {
  const [side, bendDeg] = [Math.sign(arcDeg), Math.abs(arcDeg)];
  return (
    <>
      <Segments label="Side" options={SIDES} value={side} onChange={(to) => onChange({ arcDeg: to * bendDeg })} />
      <Slider
        label="Bend"
        value={bendDeg}
        least={ARC_STEP_DEG}
        most={MAX_ARC_DEG}
        step={ARC_STEP_DEG}
        words={bendDeg === MAX_ARC_DEG ? 'Full circle' : `${bendDeg}°`}
        onChange={(to) => onChange({ arcDeg: side * to })}
      />
    </>
  );
}

function LineFields({ recipe, onChange }: Props): ReactElement {
  const { align = 'centre', lineSpacingPct = DEFAULT_LINE_SPACING_PCT } = recipe;
  return (
    <>
      <Slider
        label="Line spacing"
        value={lineSpacingPct}
        least={MIN_LINE_SPACING_PCT}
        most={MAX_LINE_SPACING_PCT}
        step={10}
        words={lineSpacingPct === DEFAULT_LINE_SPACING_PCT ? 'Normal' : `${lineSpacingPct}%`}
        onChange={(to) => onChange({ lineSpacingPct: to })}
      />
      <Segments label="Alignment" options={ALIGNMENTS} value={align} onChange={(to) => onChange({ align: to })} />
    </>
  );
}

/** A text's shape and spacing. None of it changes what the text costs. */
export function TextLayoutFields({ recipe, onChange }: Props): ReactElement {
  const { text, arcDeg, monogram, spacingPct = 0 } = recipe;
  const shape: keyof typeof SHAPES = monogram ? 'Monogram' : arcDeg ? 'Arc' : 'Straight';
  return (
    <Section title="Shape">
      <View className="gap-3">
        <Segments
          label="Shape"
          options={SHAPE_OPTIONS}
          value={shape}
          onChange={(to) => to !== shape && onChange(SHAPES[to])}
        />
        {shape === 'Arc' && <ArcFields arcDeg={arcDeg!} onChange={onChange} />}
        {monogram && (
          <>
            <Segments label="Frame" options={FRAMES} value={monogram} onChange={(to) => onChange({ monogram: to })} />
            <Text variant="hint">Up to three letters. The large one in the middle is usually the family name’s.</Text>
          </>
        )}
        <Slider
          label="Letter spacing"
          value={spacingPct}
          least={MIN_SPACING_PCT}
          most={WIDEST_SPACING_PCT}
          step={5}
          words={spacingPct === 0 ? 'Normal' : `${spacingPct > 0 ? '+' : '−'}${Math.abs(spacingPct)}%`}
          onChange={(to) => onChange({ spacingPct: to })}
        />
        {!monogram && text.trim().includes('\n') && <LineFields recipe={recipe} onChange={onChange} />}
      </View>
    </Section>
  );
}
