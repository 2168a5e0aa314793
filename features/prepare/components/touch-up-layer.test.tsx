import { act, render, screen } from '@testing-library/react-native';
import { TouchUpLayer } from './touch-up-layer';

test('a stroke keeps its course when Android measures it from the view that it strays onto', () => {
  const onEdit = jest.fn();
  const frame = { x: 0, y: 0, width: 200, height: 200 };
  render(
    <TouchUpLayer frame={frame} tool={{ kind: 'brush', keep: false, brushRadiusPx: 6 }} edits={{}} onEdit={onEdit} />,
  );
  const touch = (handler, pageY, locationY) =>
    act(() => screen.root.props[handler]({ nativeEvent: { pageX: 50, locationX: 50, pageY, locationY } }));

  touch('onResponderGrant', 250, 150);
  touch('onResponderMove', 320, 8);
  touch('onResponderRelease', 320, 8);

  expect(onEdit.mock.calls[0][0].touchUps[0].points).toEqual([
    { x: 0.25, y: 0.75 },
    { x: 0.25, y: 1.1 },
  ]);
});
