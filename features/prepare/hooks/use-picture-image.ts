import type { Picture } from '@embroidery/engine/lib';
import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { pictureImage } from '@/services/pictures';

// A canvas draws a frame or two behind React, so an image outlives its last use by a little.
const LAST_FRAME_MS = 2000;

export function usePictureImage(picture?: Picture): SkImage | undefined {
  const image = useMemo(() => picture && pictureImage(picture), [picture]);
  useEffect(() => () => void setTimeout(() => image?.dispose(), LAST_FRAME_MS), [image]);
  return image;
}
