import BottomSheet from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { WorkScreen } from './work-screen';

jest.mock('./header', () => ({ Header: () => null }));
jest.mock('@/hooks/use-is-wide', () => ({ useIsWide: () => false }));

// The library lifts a sheet over the keyboard as far as the top of its container, which `topInset` sets.
test('a keyboard cannot lift the sheet over the whole canvas', () => {
  render(
    <WorkScreen title="Editor" canvas={null} footer={null}>
      {null}
    </WorkScreen>,
  );
  expect(screen.UNSAFE_getByType(BottomSheet.type).props.topInset).toBeGreaterThanOrEqual(100);
});
