import { CENTRED } from '@embroidery/engine/design';
import { renderHook } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { makeMutable } from 'react-native-reanimated';
import { onUiThread } from '@/test/ui-thread';
import { useCanvasGesture } from './use-canvas-gesture';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));

/** The gesture's callbacks as a phone's UI thread holds them. */
function start(mode, isZoomedIn = false) {
  const camera = makeMutable({ xMm: 0, yMm: 0, screenX: 200, screenY: 200, pointsPerMm: 2 });
  const view = { camera, isZoomedIn, limits: { leastPointsPerMm: 2, reachMm: { x: 90, y: 90 } }, release: jest.fn() };
  const hoop = { shape: 'rect', stitchWMm: 200, stitchHMm: 200 };
  const options = {
    mode,
    hoop,
    view,
    pose: makeMutable(CENTRED),
    tilt: makeMutable({ x: 0, y: 0 }),
    onPlace: jest.fn(),
  };
  const { handlers } = renderHook(() => useCanvasGesture(options)).result.current;
  const send = (name, touches = [], changed = []) => {
    const allTouches = touches.map(([id, x, y]) => ({ id, x, y }));
    onUiThread(handlers[name])({ allTouches, changedTouches: allTouches.filter(({ id }) => changed.includes(id)) });
  };
  return { ...options, send };
}

test('fingers can come and go without a jump, and React hears only of the end', () => {
  const { send, pose, onPlace } = start('2D');
  send('onBegin');
  send('onTouchesDown', [[0, 200, 200]]);
  send('onTouchesMove', [[0, 240, 200]]);
  send('onTouchesDown', [
    [0, 240, 200],
    [1, 340, 200],
  ]);
  send('onTouchesMove', [
    [0, 240, 200],
    [1, 340, 200],
  ]);
  expect(pose.get()).toEqual({ ...CENTRED, xMm: 20 });

  send('onTouchesMove', [
    [0, 240, 200],
    [1, 240, 350],
  ]);
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  send(
    'onTouchesUp',
    [
      [0, 240, 200],
      [1, 240, 350],
    ],
    [0],
  );
  send('onTouchesMove', [[1, 240, 380]]);
  expect(onPlace).not.toHaveBeenCalled();
  send('onFinalize');
  expect(onPlace.mock.calls).toEqual([[{ xMm: 20, yMm: 15, angleDeg: 90, scalePct: 150 }]]);
});

test.each([
  ['3D', false, { tilt: { x: 10, y: 0 }, cameraXMm: 0 }],
  ['2D', true, { tilt: { x: 0, y: 0 }, cameraXMm: -20 }],
])('in %s (zoomed in: %s) one finger moves the view, not the design', (mode, isZoomedIn, expected) => {
  const { send, tilt, view, onPlace } = start(mode, isZoomedIn);
  send('onTouchesDown', [[0, 200, 200]]);
  send('onTouchesMove', [[0, 240, 200]]);
  send('onFinalize');
  expect({ tilt: tilt.get(), cameraXMm: view.camera.get().xMm }).toEqual(expected);
  expect(onPlace).not.toHaveBeenCalled();
});

test('a tap that wobbles leaves a typed position as it is', () => {
  const { send, pose, onPlace } = start('2D');
  pose.set({ ...CENTRED, xMm: 12.5 });
  send('onTouchesDown', [[0, 200, 200]]);
  send('onTouchesMove', [[0, 202, 201]]);
  send('onFinalize');
  expect(pose.get().xMm).toBe(12.5);
  expect(onPlace).not.toHaveBeenCalled();
});
