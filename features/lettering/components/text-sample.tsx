import { labOfHex } from '@embroidery/engine/lib';
import type { TextPreview } from '@embroidery/engine/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/text';
import palettes from '@/constants/palette.json';

const LIGHT_THREAD_FROM_LIGHTNESS = 75;

interface Props {
  preview?: TextPreview;
  threadRgb: string;
}

/** The letters in their thread's colour, on whichever ground shows them. */
export function TextSample({ preview, threadRgb }: Props): ReactElement {
  if (!preview) {
    return (
      <View className="h-28 items-center justify-center rounded-xl bg-card">
        <Text variant="hint">Your letters appear here</Text>
      </View>
    );
  }
  const ground = labOfHex(threadRgb)[0] > LIGHT_THREAD_FROM_LIGHTNESS ? palettes.dark.raised : palettes.light.card;
  return (
    <View
      role="img"
      aria-label="Preview of the letters"
      className="h-28 rounded-xl p-5"
      style={{ backgroundColor: ground }}
    >
      <Svg width="100%" height="100%" viewBox={preview.viewBox}>
        <Path d={preview.svgPath} fill={threadRgb} />
      </Svg>
    </View>
  );
}
