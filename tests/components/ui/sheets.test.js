import { ConfirmSheet, DeleteButton, MenuSheet } from '../../../components/ui/index.js';
import { UserError } from '../../../domain/common/UserError.js';
import {
  pressButton,
  renderComponent,
  renderSheet,
  screen,
  waitFor,
} from '../../helpers/components/index.js';

test.each([
  ['Send', true],
  ['Cancel', false],
  ['Close', undefined],
])('the %s button closes a ConfirmSheet with %s', async (buttonName, expectedResult) => {
  const { onClose } = renderSheet(ConfirmSheet, { title: 'Send this quote?', confirmLabel: 'Send' });

  await pressButton(buttonName);

  await waitFor(() => expect(onClose).toHaveBeenCalledWith(expectedResult));
});

test('MenuSheet closes with the result of the chosen action', async () => {
  const actions = [false, { label: 'Duplicate', icon: 'copy', onPress: () => 'quote-2' }];
  const { onClose } = renderSheet(MenuSheet, { title: 'Quote', actions });

  await pressButton('Duplicate');

  await waitFor(() => expect(onClose).toHaveBeenCalledWith('quote-2'));
});

describe('DeleteButton', () => {
  test.each([
    ['Delete', 1],
    ['Cancel', 0],
  ])(
    'after %s in the confirmation, the call count of onDelete is %i',
    async (buttonName, expectedCallCount) => {
      const onDelete = jest.fn();
      renderComponent(<DeleteButton noun="task" onDelete={onDelete} />);
      await pressButton('Delete task');

      await pressButton(buttonName);

      await screen.findByRole('button', { name: 'Delete task', disabled: false });
      expect(onDelete).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  test('shows a toast when onDelete rejects', async () => {
    const onDelete = jest
      .fn()
      .mockRejectedValue(new UserError('Task/task-1 is missing', 'It’s already gone.'));
    renderComponent(<DeleteButton noun="task" onDelete={onDelete} />);
    await pressButton('Delete task');

    await pressButton('Delete');

    expect(await screen.findByRole('alert')).toHaveTextContent('It’s already gone.');
  });
});
