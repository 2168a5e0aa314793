import { CENTRED } from '@embroidery/engine/design';
import { renderHook } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { makeMutable } from 'react-native-reanimated';
import { onUiThread } from '@/test/ui-thread';
import { useCanvasGesture } from './use-canvas-gesture';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));

/** The gesture's callbacks as a phone's UI thread holds them. */
function start(mode, isZoomedIn = false, tool = 'place') {
  const camera = makeMutable({ xMm: 0, yMm: 0, screenX: 200, screenY: 200, pointsPerMm: 2 });
  const view = { camera, isZoomedIn, limits: { leastPointsPerMm: 2, reachMm: { x: 90, y: 90 } }, release: jest.fn() };
  const held = {
    pose: CENTRED,
    members: { one: CENTRED },
    snapsX: [0],
    snapsY: [0],
    leastPct: 50,
    mostPct: 200,
    limitMm: { x: 100, y: 100 },
  };
  const live = {
    pose: makeMutable(CENTRED),
    poses: makeMutable(held.members),
    tilt: makeMutable({ x: 0, y: 0 }),
    handle: makeMutable(null),
    stroke: makeMutable([]),
  };
  const ends = { onPlace: jest.fn(), onTap: jest.fn(), onTurnHandle: jest.fn(), onDraw: jest.fn() };
  const options = { mode, tool, held, live, view, ends };
  const { handlers } = renderHook(() => useCanvasGesture(options)).result.current;
  const send = (name, touches = [], changed = []) => {
    const allTouches = touches.map(([id, x, y]) => ({ id, x, y }));
    onUiThread(handlers[name])({ allTouches, changedTouches: allTouches.filter(({ id }) => changed.includes(id)) });
  };
  return { ...live, ...ends, view, send };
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
  const { send, pose, onPlace, onTap } = start('2D');
  pose.set({ ...CENTRED, xMm: 12.5 });
  send('onTouchesDown', [[0, 200, 200]]);
  send('onTouchesMove', [[0, 202, 201]]);
  send('onFinalize');
  expect(pose.get().xMm).toBe(12.5);
  expect(onTap.mock.calls).toEqual([[{ x: 0, y: 0 }, 6]]);
  expect(onPlace).not.toHaveBeenCalled();
});

test('a drag on the handle’s knob turns it, and one elsewhere moves the view', () => {
  const { send, handle, view, onTurnHandle } = start('2D', false, 'correct');
  handle.set({ x: 0, y: 0, angleDeg: 0 });
  for (const fromX of [250, 320]) {
    send('onTouchesDown', [[0, fromX, 200]]);
    send('onTouchesMove', [[0, 200, 260]]);
    send('onFinalize');
  }
  expect([onTurnHandle.mock.calls, view.camera.get().xMm]).toEqual([[[90]], 60]);
});

test('the pen draws a line with one finger, a dot with a tap, and nothing in a pinch', () => {
  const { send, onDraw } = start('2D', false, 'pen');
  const pinch = [
    [0, 220, 200],
    [1, 300, 200],
  ];
  for (const touches of [[[0, 220, 200]], [[0, 201, 200]], pinch]) {
    send('onTouchesDown', [[0, 200, 200]]);
    send('onTouchesMove', touches.slice(0, 1));
    if (touches === pinch) send('onTouchesDown', pinch);
    send('onFinalize');
  }
  expect(onDraw.mock.calls).toEqual([
    [
      [
        { x: 0, y: 0 },
        { x: 10, y: 0 },
      ],
    ],
    [[{ x: 0, y: 0 }]],
  ]);
});

test('a line keeps its bends when the stitches of the one before arrive in mid-stroke', () => {
  const { send, stroke, onDraw } = start('2D', false, 'pen');
  send('onTouchesDown', [[0, 200, 200]]);
  send('onTouchesMove', [[0, 220, 200]]);
  stroke.set([]);
  send('onTouchesMove', [[0, 220, 220]]);
  send('onFinalize');
  expect(onDraw.mock.calls[0][0]).toHaveLength(3);
});
