import { STYLE_CHOICES, type StyleChoice } from '@embroidery/engine/design';
import Ban from 'lucide-react-native/icons/ban';
import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { StitchSketch } from '@/components/stitches/stitch-sketch';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/hooks/use-palette';
import { useStyleSamples } from '../hooks/use-style-samples';
import type { PictureSteps } from '../picture-steps';
import type { Choices } from '../types';

const SIDE_PX = 58;
const STYLES = STYLE_CHOICES.filter((style) => style !== 'auto');

interface Props {
  picture: PictureSteps;
  /** Undefined until the engine has made its guess. */
  style?: StyleChoice;
  /** The choices, while no other work is under way. */
  settled?: Choices;
  clothRgb?: string;
  onChange: (style: StyleChoice) => void;
}

/** The picture stitched in each style, so that a wrong guess costs one tap. */
export function StyleChoices({ picture, style: chosen, settled, clothRgb, onChange }: Props): ReactElement {
  const chosenFirst = useMemo(() => [...STYLES].sort((a, b) => Number(b === chosen) - Number(a === chosen)), [chosen]);
  const samples = useStyleSamples(picture, chosenFirst, settled);
  const { muted } = usePalette();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{ flexGrow: 1 }}>
      <View role="radiogroup" aria-label="Style" className="grow flex-row justify-between gap-1">
        {STYLES.map((style) => {
          const sample = samples[style];
          const name = style[0].toUpperCase() + style.slice(1);
          return (
            <Pressable
              key={style}
              role="radio"
              aria-label={name}
              aria-checked={style === chosen}
              onPress={() => style !== chosen && onChange(style)}
              className="items-center gap-1 active:opacity-60"
            >
              <View
                className={`rounded-[14px] border-2 p-0.5 ${style === chosen ? 'border-ink' : 'border-transparent'}`}
              >
                <View
                  className="items-center justify-center overflow-hidden rounded-[10px] bg-card"
                  style={{ width: SIDE_PX, height: SIDE_PX }}
                >
                  {sample && <StitchSketch pattern={sample} sidePx={SIDE_PX} clothRgb={clothRgb} />}
                  {sample === null && <Icon glyph={Ban} colour="muted" />}
                  {sample === undefined && settled && <ActivityIndicator color={muted} />}
                </View>
              </View>
              <Text variant="hint" className={style === chosen ? 'font-semibold text-ink' : ''}>
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
