import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Dialog } from './dialog';
import { OverlayHost } from './overlay';

function appWith(...titles) {
  return (
    <OverlayHost>
      <Text>Screen</Text>
      {titles.map((title) => (
        <Dialog key={title} title={title} onClose={jest.fn()} />
      ))}
    </OverlayHost>
  );
}

// The queries skip what a screen reader would.
const reachable = () => ['Screen', 'Fonts', 'Delete?'].filter((text) => screen.queryByText(text));

test('a screen reader reaches only the topmost dialog, and the screen again when all are closed', () => {
  render(appWith('Fonts'));
  expect(reachable()).toEqual(['Fonts']);
  screen.rerender(appWith('Fonts', 'Delete?'));
  expect(reachable()).toEqual(['Delete?']);
  screen.rerender(appWith('Fonts'));
  expect(reachable()).toEqual(['Fonts']);
  screen.rerender(appWith());
  expect(reachable()).toEqual(['Screen']);
});
