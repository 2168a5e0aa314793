import type { Fabric, Pattern } from '@embroidery/engine/design';
import type { Point } from '@embroidery/engine/lib';
import { Canvas, createPicture, Picture, type SkSize } from '@shopify/react-native-skia';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';
import { makeCloth } from './cloth';
import { defaultClothColour } from './cloth-colours';
import { SHADER_COLOUR_SPACE } from './colour-space';
import { drawSample, fittedPointsPerMm } from './draw-sample';
import { useStitchArt } from './use-stitch-art';

/** The pattern's origin lies in the middle. */
export interface PreviewFrame extends SkSize {
  pointsPerMm: number;
  clothRgb: string;
}

interface Props {
  /** Centred on the origin. */
  pattern: Pattern;
  fabric: Fabric;
  clothRgb?: string;
  /** How far from the origin must be in view besides the stitches. */
  reachMm?: Point;
  /** A layer above the stitches. */
  children?: (frame: PreviewFrame) => ReactNode;
}

/** Fills its parent with cloth, and fits the design on it in thread. */
export function StitchPreview({ pattern, fabric, clothRgb: chosenRgb, reachMm, children }: Props): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { drawn, hasFailed } = useStitchArt(
    useMemo(() => [{ pattern }], [pattern]),
    'thread',
  );
  const shown = useMemo(() => {
    if (!drawn || size.width === 0 || size.height === 0) return undefined;
    const [art] = drawn.arts;
    const clothRgb = chosenRgb ?? defaultClothColour(drawn.sources[0].pattern, fabric);
    const frame = { ...size, density: PixelRatio.get(), pointsPerMm: fittedPointsPerMm(art, size, reachMm), clothRgb };
    const cloth = makeCloth(fabric, clothRgb);
    return {
      frame,
      picture: createPicture((canvas) => drawSample(canvas, art, cloth, frame, frame.pointsPerMm), size),
    };
  }, [drawn, size, fabric, chosenRgb, reachMm]);

  return (
    <View
      className="flex-1 items-center justify-center self-stretch overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <View
        accessible
        role="img"
        aria-label="Stitched preview"
        aria-busy={drawn?.sources[0].pattern !== pattern}
        style={StyleSheet.absoluteFill}
      >
        <Canvas colorSpace={SHADER_COLOUR_SPACE} style={StyleSheet.absoluteFill}>
          {shown && <Picture picture={shown.picture} />}
        </Canvas>
      </View>
      {shown && children?.(shown.frame)}
      {hasFailed && <Text className="text-muted">The preview could not be drawn</Text>}
    </View>
  );
}
