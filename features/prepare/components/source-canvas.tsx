import { WHOLE_SOURCE } from '@embroidery/engine/design';
import type { Bounds, Picture } from '@embroidery/engine/lib';
import {
  Canvas,
  FilterMode,
  Group,
  Image,
  ImageShader,
  MipmapMode,
  Rect,
  type SkRect,
} from '@shopify/react-native-skia';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePictureImage } from '../hooks/use-picture-image';
import { FITTED, zoomedFrame, type Zoom } from '../picture-zoom';

const MARGIN_PX = 24;
const REMOVED_OPACITY = 0.25;

function checksOf(light: number, dark: number): Picture {
  const greys = [light, dark, dark, light];
  return { width: 2, height: 2, rgba: Uint8Array.from(greys.flatMap((grey) => [grey, grey, grey, 255])) };
}

// Grey squares tell a removed area from a kept one of any colour, white included. Pencil is that grey, so ink gets pale ones.
const CHECKS = checksOf(170, 130);
const PALE_CHECKS = checksOf(245, 222);
const CHECK_SCALE = [{ scale: 8 }];
const SHARP = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };

interface Props {
  source: Picture;
  /** The source with only the subject left. Until it is known, all of the source shows. */
  subject?: Picture;
  isInk?: boolean;
  crop?: Bounds;
  zoom?: Zoom;
  /** Layers above the picture, told where it lies. */
  children?: (frame: SkRect) => ReactNode;
}

export function rectInFrame({ minX, minY, maxX, maxY }: Bounds, { x, y, width, height }: SkRect): SkRect {
  return { x: x + minX * width, y: y + minY * height, width: (maxX - minX) * width, height: (maxY - minY) * height };
}

/** The source picture, with whatever will not be sewn faded. */
export function SourceCanvas({
  source,
  subject = source,
  isInk,
  crop = WHOLE_SOURCE,
  zoom = FITTED,
  children,
}: Props): ReactElement {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const checksImage = usePictureImage(isInk ? PALE_CHECKS : CHECKS);
  const sourceImage = usePictureImage(source);
  const subjectImage = usePictureImage(subject);
  const scale = Math.min((room.width - 2 * MARGIN_PX) / source.width, (room.height - 2 * MARGIN_PX) / source.height);
  const [width, height] = [source.width * scale, source.height * scale];
  const frame = zoomedFrame({ x: (room.width - width) / 2, y: (room.height - height) / 2, width, height }, zoom);
  return (
    <View
      role="img"
      aria-label="Source picture"
      className="flex-1 overflow-hidden bg-card"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {scale > 0 && (
        <>
          <Canvas style={StyleSheet.absoluteFill}>
            <Rect rect={frame}>
              <ImageShader
                image={checksImage ?? null}
                tx="repeat"
                ty="repeat"
                sampling={SHARP}
                transform={CHECK_SCALE}
              />
            </Rect>
            <Image image={sourceImage ?? null} rect={frame} fit="fill" opacity={REMOVED_OPACITY} />
            <Group clip={rectInFrame(crop, frame)}>
              <Image image={subjectImage ?? null} rect={frame} fit="fill" />
            </Group>
          </Canvas>
          {children?.(frame)}
        </>
      )}
    </View>
  );
}
