import { Button, IconButton } from '../../../components/ui/index.js';
import { fireEvent, pressButton, renderComponent, screen } from '../../helpers/components/index.js';

describe('Button', () => {
  test('calls onPress when pressed', async () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" onPress={onPress} />);

    await pressButton('Save');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test.each([{ isDisabled: true }, { isLoading: true }])('ignores a press with %j', (props) => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" onPress={onPress} {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });

  test('is busy for a screen reader while loading', () => {
    renderComponent(<Button label="Save" isLoading />);

    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });
});

test('a disabled IconButton ignores a press', () => {
  const onPress = jest.fn();
  renderComponent(<IconButton icon="x" label="Close" isDisabled onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onPress).not.toHaveBeenCalled();
});
