import type { Fabric, Pattern } from '@embroidery/engine/design';
import { runTask, type Point, type RunOptions } from '@embroidery/engine/lib';
import { createPicture, type SkCanvas, type SkImage, type SkSize } from '@shopify/react-native-skia';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';
import { useJob } from '@/hooks/use-job';
import { blankStitches } from './blank-stitches';
import { makeCloth } from './cloth';
import { defaultClothColour } from './cloth-colours';
import { drawFaintly, drawSample, fittedPointsPerMm } from './draw-sample';
import { PictureCanvas } from './picture-canvas';
import { makeLiveStitches } from './stitch-art';

/** The pattern's origin lies in the middle. */
export interface PreviewFrame extends SkSize {
  pointsPerMm: number;
  clothRgb: string;
}

interface Props {
  /** Centred on the origin. Until it comes the cloth is bare, and the GPU compiles its shaders meanwhile. */
  pattern?: Pattern;
  /** Lies on the bare cloth. */
  waitingImage?: SkImage;
  fabric: Fabric;
  clothRgb?: string;
  /** How far from the origin must be in view besides the stitches. */
  reachMm?: Point;
  /** A layer above the stitches. */
  children?: (frame: PreviewFrame) => ReactNode;
}

/** Fills its parent with cloth, and fits the design on it in thread. */
export function StitchPreview({
  pattern,
  waitingImage,
  fabric,
  clothRgb: chosenRgb,
  reachMm,
  children,
}: Props): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { result: drawn, status } = useJob(
    useCallback(
      async ({ signal }: RunOptions) => ({
        pattern,
        stitches: await runTask(pattern ? makeLiveStitches(pattern, 'thread') : blankStitches(), { signal }),
      }),
      [pattern],
    ),
  );
  const isBare = !drawn?.pattern;
  const laidImage = isBare ? waitingImage : undefined;
  const shown = useMemo(() => {
    if (!drawn || size.width === 0 || size.height === 0) return undefined;
    const { stitches } = drawn;
    const clothRgb = chosenRgb ?? defaultClothColour(drawn.pattern, fabric);
    const frame = {
      ...size,
      density: PixelRatio.get(),
      pointsPerMm: fittedPointsPerMm(stitches, size, reachMm),
      clothRgb,
    };
    const cloth = makeCloth(fabric, clothRgb);
    const draw = (canvas: SkCanvas): void => {
      drawSample(canvas, stitches, cloth, frame, frame.pointsPerMm);
      if (laidImage) drawFaintly(canvas, laidImage, size);
    };
    return { frame, picture: createPicture(draw, size) };
  }, [drawn, size, fabric, chosenRgb, reachMm, laidImage]);

  return (
    <View
      className="flex-1 items-center justify-center self-stretch overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <View
        accessible
        role="img"
        aria-label="Stitched preview"
        aria-busy={isBare || drawn?.pattern !== pattern}
        style={StyleSheet.absoluteFill}
      >
        <PictureCanvas picture={shown?.picture} />
      </View>
      {shown && !isBare && children?.(shown.frame)}
      {status === 'failed' && <Text className="text-muted">The preview could not be drawn</Text>}
    </View>
  );
}
