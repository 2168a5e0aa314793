import { designSizeMm } from '@embroidery/engine/design';
import { labOfHex } from '@embroidery/engine/lib';
import type { TextPreview } from '@embroidery/engine/text';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/text';
import palettes from '@/constants/palette.json';
import { describeFit } from '@/features/machines/fit-words';
import type { Hoop } from '@/features/machines/types';

const LIGHT_THREAD_FROM_LIGHTNESS = 75;
/** The sample stays in view while the controls scroll, so it takes little of a small phone. */
const WINDOW_SHARE = 0.18;

interface Props {
  preview?: TextPreview;
  threadRgb: string;
  /** What compensation and an edge add on each side. */
  marginMm: number;
  hoop: Hoop;
}

function Letters({ preview, threadRgb }: { preview: TextPreview; threadRgb: string }): ReactElement {
  const { minX, minY, maxX, maxY } = preview.boundsMm;
  const ground = labOfHex(threadRgb)[0] > LIGHT_THREAD_FROM_LIGHTNESS ? palettes.dark.raised : palettes.light.card;
  return (
    <View role="img" aria-label="Preview of the letters" className="flex-1 p-4" style={{ backgroundColor: ground }}>
      <Svg width="100%" height="100%" viewBox={[minX, minY, maxX - minX, maxY - minY].join(' ')}>
        <Path d={preview.svgPath} fill={threadRgb} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

/** The letters in their thread's colour, on whichever ground shows them, and their finished size. */
export function TextSample({ preview, threadRgb, marginMm, hoop }: Props): ReactElement {
  const heightPx = WINDOW_SHARE * useWindowDimensions().height;
  const box = preview?.boundsMm;
  const extent = box && { widthMm: box.maxX - box.minX, heightMm: box.maxY - box.minY, marginMm };
  const fit = extent && describeFit(designSizeMm(extent, 100), hoop);
  return (
    <View className="gap-2 px-5 py-2">
      <View className="justify-center overflow-hidden rounded-xl bg-card" style={{ height: heightPx }}>
        {preview ? (
          <Letters preview={preview} threadRgb={threadRgb} />
        ) : (
          <Text variant="hint" className="text-center">
            Your letters appear here
          </Text>
        )}
      </View>
      {/* It keeps its line while a font loads, so the controls below do not jump from under a finger. */}
      <Text variant="hint" className={`min-h-5 ${fit?.isInside ? 'text-muted' : 'text-danger'}`}>
        {fit?.words}
      </Text>
    </View>
  );
}
