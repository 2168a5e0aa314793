import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { drawScene } from '../scene/draw-scene';
import type { Frame, Scene } from '../scene/scene';

type LiveParts = { [Part in keyof Frame]: SharedValue<Frame[Part]> };

/** Records the scene on the UI thread whenever a part of the frame changes. */
export function useScenePicture(
  scene: Scene,
  { poses, camera, tilt, sewnShare, handle, stroke }: LiveParts,
): DerivedValue<SkPicture> {
  return useDerivedValue(() => {
    const recorder = Skia.PictureRecorder();
    drawScene(recorder.beginRecording(), scene, {
      poses: poses.get(),
      camera: camera.get(),
      tilt: tilt.get(),
      sewnShare: sewnShare.get(),
      handle: handle.get(),
      stroke: stroke.get(),
    });
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  });
}
