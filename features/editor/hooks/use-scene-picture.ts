import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { drawScene, type Frame, type Scene } from '../drawing/draw-scene';

type LiveFrame = { [Part in keyof Frame]: SharedValue<Frame[Part]> };

/** Records the scene on the UI thread whenever a part of the frame changes. */
export function useScenePicture(scene: Scene, { pose, camera, tilt, sewnShare }: LiveFrame): DerivedValue<SkPicture> {
  return useDerivedValue(() => {
    const recorder = Skia.PictureRecorder();
    const frame = { pose: pose.get(), camera: camera.get(), tilt: tilt.get(), sewnShare: sewnShare.get() };
    drawScene(recorder.beginRecording(), scene, frame);
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  });
}
