import { useForm } from 'react-hook-form';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { object, string } from 'yup';
import { createFormResolver } from '../../../components/forms/createFormResolver.js';
import { FormSheet, TextField } from '../../../components/ui/index.js';
import { UserError } from '../../../domain/common/UserError.js';
import {
  createDeferred,
  fillFields,
  fireEvent,
  pressButton,
  renderSheet,
  screen,
  showKeyboard,
  waitFor,
} from '../../helpers/components/index.js';

const nameSchema = object({ name: string().required('Enter a name') });

function NameSheet({ onSubmit }) {
  const form = useForm({ defaultValues: { name: '' }, resolver: createFormResolver(nameSchema) });

  return (
    <FormSheet title="Client" form={form} submitLabel="Save" onSubmit={onSubmit}>
      <TextField form={form} name="name" label="Name" />
    </FormSheet>
  );
}

test('shows a validation error and does not submit', async () => {
  const onSubmit = jest.fn();
  renderSheet(NameSheet, { onSubmit });

  await pressButton('Save');

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('submits once after a double tap', async () => {
  const onSubmit = jest.fn();
  renderSheet(NameSheet, { onSubmit });
  await fillFields({ Name: 'Ravi Iyer' });
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByRole('button', { name: 'Save', busy: false });
  expect(onSubmit.mock.calls).toEqual([[{ name: 'Ravi Iyer' }]]);
});

test('makes its fields read-only until the save settles', async () => {
  const request = createDeferred();
  renderSheet(NameSheet, { onSubmit: () => request.promise });
  await fillFields({ Name: 'Ravi Iyer' });

  await pressButton('Save');
  await waitFor(() => expect(screen.getByLabelText('Name')).toBeDisabled());
  request.resolve();

  await waitFor(() => expect(screen.getByLabelText('Name')).toBeEnabled());
});

test('keeps the input and shows the message when onSubmit rejects', async () => {
  const onSubmit = jest.fn().mockRejectedValue(new UserError('name is not unique', 'That name is taken.'));
  renderSheet(NameSheet, { onSubmit });
  await fillFields({ Name: 'Ravi Iyer' });

  await pressButton('Save');

  expect(await screen.findByText('That name is taken.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Ravi Iyer')).toBeOnTheScreen();
});

test('keeps unsaved input when the discard confirmation is declined', async () => {
  const { onClose } = renderSheet(NameSheet);
  await fillFields({ Name: 'Ravi Iyer' });
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Ravi Iyer')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('closes with undefined when the discard confirmation is accepted', async () => {
  const { onClose } = renderSheet(NameSheet);
  await fillFields({ Name: 'Ravi Iyer' });
  await pressButton('Close');

  await pressButton('Discard');

  await waitFor(() => expect(onClose).toHaveBeenCalledWith(undefined));
});

test('closes the discard confirmation when a pending save closes the sheet', async () => {
  const request = createDeferred();
  const ClosingSheet = ({ onClose }) => <NameSheet onSubmit={() => request.promise.then(onClose)} />;
  const { onClose, navigationRef } = renderSheet(ClosingSheet);
  await fillFields({ Name: 'Ravi Iyer' });
  await pressButton('Save');
  await pressButton('Close');
  await screen.findByText('Discard changes?');

  request.resolve('saved');

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Current'));
  expect(onClose).toHaveBeenCalledWith('saved');
});

test('adds the height of the footer to the offset of the focused input', async () => {
  renderSheet(NameSheet);
  const saveButton = await screen.findByRole('button', { name: 'Save' });
  fireEvent(saveButton, 'layout', { nativeEvent: { layout: { height: 64 } } });

  showKeyboard(300);

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props).toMatchObject({
    enabled: true,
    bottomOffset: 120,
  });
});
