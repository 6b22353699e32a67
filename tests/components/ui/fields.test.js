import { useForm } from 'react-hook-form';
import { TextInput } from 'react-native';
import { listNameOptions, OptionField, SearchField, TextField } from '../../../components/ui/index.js';
import {
  chooseOption,
  fireEvent,
  pressButton,
  renderComponent,
  screen,
  waitFor,
} from '../../helpers/components/index.js';

function ContactFields({ region = 'North', type }) {
  const form = useForm({ defaultValues: { name: '', contact: '', region } });

  return (
    <>
      <TextField form={form} name="name" label="Name" nextFieldName="contact" />
      <TextField form={form} name="contact" label="Contact" type={type} />
      <OptionField form={form} name="region" label="Region" options={listNameOptions(['North', 'South'])} />
    </>
  );
}

describe('TextField', () => {
  test.each([
    ['email', 'email'],
    ['phone', 'tel'],
    ['decimal', 'decimal'],
    ['integer', 'numeric'],
  ])('type %s uses inputMode %s', (type, expectedInputMode) => {
    renderComponent(<ContactFields type={type} />);

    expect(screen.getByLabelText('Contact')).toHaveProp('inputMode', expectedInputMode);
  });

  test('the return key focuses nextFieldName', async () => {
    const { focus } = TextInput.prototype;
    renderComponent(<ContactFields />);

    fireEvent(screen.getByLabelText('Name'), 'submitEditing');

    await waitFor(() => expect(focus).toHaveBeenCalledTimes(1));
    expect(focus.mock.contexts[0].props['aria-label']).toBe('Contact');
  });
});

describe('OptionField', () => {
  test('shows the chosen option', async () => {
    renderComponent(<ContactFields />);

    await chooseOption('Region', 'South');

    expect(await screen.findByRole('button', { name: 'Region: South' })).toBeOnTheScreen();
  });

  test('clears the value with "Not set"', async () => {
    renderComponent(<ContactFields />);

    await chooseOption('Region', 'Not set');

    expect(await screen.findByRole('button', { name: 'Region: Choose' })).toBeOnTheScreen();
  });

  test('keeps the value when its sheet is dismissed', async () => {
    renderComponent(<ContactFields />);
    await chooseOption('Region', 'South');
    await pressButton('Region: South');

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Region: South' })).toBeOnTheScreen();
  });

  test('shows a stored value that is no longer an option', () => {
    renderComponent(<ContactFields region="Export" />);

    expect(screen.getByRole('button', { name: 'Region: Export' })).toBeOnTheScreen();
  });
});

describe('SearchField', () => {
  test('the clear button passes an empty string to onChangeText', async () => {
    const onChangeText = jest.fn();
    renderComponent(<SearchField label="Search" value="marble" onChangeText={onChangeText} />);

    await pressButton('Clear search');

    expect(onChangeText).toHaveBeenCalledWith('');
  });

  test('has no clear button while empty', () => {
    renderComponent(<SearchField label="Search" value="" />);

    expect(screen.getByLabelText('Search')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Clear search' })).not.toBeOnTheScreen();
  });
});
