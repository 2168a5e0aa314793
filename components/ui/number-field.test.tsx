import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { Button, IconButton } from './button';
import { NumberField } from './number-field';
import { Row } from './row';

function Form({ isLive, onSave }) {
  const [value, setValue] = useState(100);
  return (
    <>
      <NumberField label="Size" value={value} least={10} most={500} isLive={isLive} onChange={setValue} />
      <Button label="Save" onPress={() => onSave(value)} />
      <IconButton label="Back" icon={ChevronLeft} onPress={() => onSave(value)} />
      <Row label="Crop" onPress={() => onSave(value)} />
    </>
  );
}

function typeInForm(text, isLive) {
  const onSave = jest.fn();
  render(<Form isLive={isLive} onSave={onSave} />);
  [...text].forEach((_, index) => fireEvent.changeText(screen.getByLabelText('Size'), text.slice(0, index + 1)));
  return onSave;
}

async function save(name = 'Save') {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => new Promise((resolve) => setTimeout(resolve, 5)));
}

describe.each([true, false])('with isLive %s', (isLive) => {
  test.each(['Save', 'Back', 'Crop'])('%s acts on the number that is still being typed', async (name) => {
    const onSave = typeInForm('127,5', isLive);
    await save(name);
    expect(onSave.mock.calls).toEqual([[127.5]]);
  });

  test('a number past the limit is neither bent to fit nor taken for its first digits', async () => {
    const onSave = typeInForm('600', isLive);
    fireEvent(screen.getByLabelText('Size'), 'blur');
    expect(screen.getByText('From 10 to 500')).toBeTruthy();
    await save();
    expect(onSave).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Size').props.value).toBe('100');
    await save();
    expect(onSave.mock.calls).toEqual([[100]]);
  });
});
