import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { Dialog } from './dialog';
import { NumberField } from './number-field';

test('a typed number counts when the keyboard is hidden with the field still focused', () => {
  const onChange = jest.fn();
  render(<NumberField label="Size" value={50} least={10} most={100} onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText('Size'), '80');
  expect(onChange).not.toHaveBeenCalled();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(onChange.mock.calls).toEqual([[80]]);
});

test('a dialog puts away a keyboard that would cover it', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  render(<Dialog title="Discard this text?" onClose={jest.fn()} />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});
