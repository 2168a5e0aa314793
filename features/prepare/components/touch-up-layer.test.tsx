import { act, render, screen } from '@testing-library/react-native';
import { FITTED, zoomedFrame } from '../picture-zoom';
import { TouchUpLayer } from './touch-up-layer';

const frame = { x: 0, y: 0, width: 200, height: 200 };

/** The layer lies 100 points down the page. */
function start(kind, framing = {}) {
  const [onEdit, onZoom] = [jest.fn(), jest.fn()];
  const tool = { kind, keep: false, brushRadiusPx: 6 };
  render(<TouchUpLayer {...{ frame, tool, framing, onEdit, onZoom }} zoom={FITTED} />);
  const touch = (handler, ...fingers) => {
    const touches = fingers.map(([x, y, locationY = y]) => ({ pageX: x, locationX: x, pageY: y + 100, locationY }));
    act(() => void screen.root.props[`onResponder${handler}`]({ nativeEvent: { ...touches[0], touches } }));
  };
  return { touch, onEdit, onZoom };
}

test('a stroke keeps its course when Android measures it from the view that it strays onto', () => {
  const { touch, onEdit } = start('brush');
  touch('Grant', [50, 150]);
  touch('Move', [50, 220, 8]);
  touch('Release');
  expect(onEdit.mock.calls[0][0].touchUps[0].points).toEqual([
    { x: 0.25, y: 0.75 },
    { x: 0.25, y: 1.1 },
  ]);
});

test('a pinch zooms about the fingers and paints nothing, even with a finger that stays', () => {
  const { touch, onEdit, onZoom } = start('brush');
  touch('Grant', [60, 80]);
  touch('Start', [60, 80], [100, 80]);
  touch('Move', [30, 90], [150, 90]);
  touch('Move', [40, 95]);
  touch('Release');
  const zoomed = zoomedFrame(frame, onZoom.mock.lastCall[0]);
  expect([zoomed.width, zoomed.x + 0.4 * 600, zoomed.y + 0.4 * 600]).toEqual([
    600,
    expect.closeTo(90),
    expect.closeTo(90),
  ]);
  expect(onEdit).not.toHaveBeenCalled();
});

test.each([
  [
    'adds',
    [150, 100],
    [150, 100],
    [
      { x: 0.25, y: 0.5 },
      { x: 0.75, y: 0.5 },
    ],
  ],
  ['moves', [50, 100], [50, 150], [{ x: 0.25, y: 0.75 }]],
  ['removes', [55, 100], [55, 100], []],
])('a touch %s an eye’s marker', (_, from, to, eyes) => {
  const { touch, onEdit } = start('eyes', { eyes: [{ x: 0.25, y: 0.5 }] });
  touch('Grant', from);
  touch('Move', to);
  touch('Release');
  expect(onEdit.mock.calls).toEqual([[{ eyes }]]);
});
