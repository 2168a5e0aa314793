import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

/**
 * For every canvas that the thread and cloth shaders draw on. Skia takes their output as it is, so on an iPhone's
 * default canvas, which is Display P3, each thread would look more vivid than its spool.
 */
const SHADER_COLOUR_SPACE = 'srgb';

/** Fills its parent. Skia draws again whenever a Canvas renders, so this one renders only for another picture. */
export const PictureCanvas = memo(function PictureCanvas({
  picture,
}: {
  picture?: SkPicture | DerivedValue<SkPicture>;
}): ReactElement {
  return (
    <Canvas colorSpace={SHADER_COLOUR_SPACE} style={StyleSheet.absoluteFill}>
      {picture && <Picture picture={picture} />}
    </Canvas>
  );
});
