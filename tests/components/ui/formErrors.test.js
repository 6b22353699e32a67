import { useForm, useFormState } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { array, object, string } from 'yup';
import { createFormResolver } from '../../../components/forms/createFormResolver.js';
import { FieldError, FormScreen, FormSheet, TextField } from '../../../components/ui/index.js';
import {
  fillFields,
  pressButton,
  renderScreen,
  renderSheet,
  screen,
  waitFor,
  waitForTextRemoval,
} from '../../helpers/components/index.js';

const schema = object({
  name: string().required('Enter a name'),
  doors: array().test('width', 'The doors are too wide', (doors) => doors.every(({ width }) => width < 5)),
});

function RoomForm({ Form }) {
  const form = useForm({
    defaultValues: { name: '', doors: [{ width: '90' }] },
    resolver: createFormResolver(schema),
  });
  const doorsError = useFormState({ control: form.control }).errors.doors;

  return (
    <Form title="Room" form={form} submitLabel="Save">
      <TextField form={form} name="name" label="Name" />
      <TextField form={form} name="doors.0.width" label="Door width" />
      <FieldError message={(doorsError?.root ?? doorsError)?.message} />
    </Form>
  );
}

describe.each([
  ['FormSheet', () => renderSheet(RoomForm, { Form: FormSheet })],
  ['FormScreen', () => renderScreen(() => <RoomForm Form={FormScreen} />)],
])('%s', (componentName, renderForm) => {
  test('scrolls to the field of the topmost error after a failed submission', async () => {
    View.prototype.measureLayout
      .mockImplementationOnce((ancestor, onSuccess) => onSuccess(0, 900))
      .mockImplementationOnce((ancestor, onSuccess) => onSuccess(0, 500));
    renderForm();

    await pressButton('Save');

    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 404 }));
  });

  test('clears the error of a list when a field inside it is corrected, and keeps the others', async () => {
    renderForm();
    await pressButton('Save');
    await screen.findByText('The doors are too wide');

    await fillFields({ 'Door width': '0.9' });

    await waitForTextRemoval('The doors are too wide');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });
});
