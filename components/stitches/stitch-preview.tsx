import type { Fabric, Pattern } from '@embroidery/engine/design';
import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useMemo, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';
import { makeCloth } from './cloth';
import { defaultClothColour } from './cloth-colours';
import { SHADER_COLOUR_SPACE } from './colour-space';
import { drawSample } from './draw-sample';
import { useStitchArt } from './use-stitch-art';

interface Props {
  /** Centred on the origin. */
  pattern: Pattern;
  fabric: Fabric;
  clothRgb?: string;
}

/** Fills its parent with cloth, and fits the design on it in thread. */
export function StitchPreview({ pattern, fabric, clothRgb }: Props): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { drawn, hasFailed } = useStitchArt(
    useMemo(() => ({ pattern }), [pattern]),
    'thread',
  );
  const picture = useMemo(() => {
    if (!drawn || size.width === 0 || size.height === 0) return undefined;
    const cloth = makeCloth(fabric, clothRgb ?? defaultClothColour(drawn.source.pattern, fabric));
    return createPicture(
      (canvas) => drawSample(canvas, drawn.art, cloth, { ...size, density: PixelRatio.get() }),
      size,
    );
  }, [drawn, size, fabric, clothRgb]);

  return (
    <View
      accessible
      role="img"
      aria-label="Stitched preview"
      aria-busy={drawn?.source.pattern !== pattern}
      className="flex-1 items-center justify-center self-stretch overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <Canvas colorSpace={SHADER_COLOUR_SPACE} style={StyleSheet.absoluteFill}>
        {picture && <Picture picture={picture} />}
      </Canvas>
      {hasFailed && <Text className="text-muted">The preview could not be drawn</Text>}
    </View>
  );
}
