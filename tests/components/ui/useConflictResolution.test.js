import { Button, Notice, useAsyncAction, useConflictResolution } from '../../../components/ui/index.js';
import { ConflictError } from '../../../services/ServiceError.js';
import {
  pressButton,
  pressElement,
  renderComponent,
  screen,
  waitFor,
} from '../../helpers/components/index.js';

const FIELDS = {
  title: { label: 'Title' },
  note: { label: 'Note' },
  leadId: { label: 'Client', formatValue: (leadId, deck) => deck.clientName },
  clientName: { label: 'Client' },
};
const storedRecord = { version: 2, title: 'Lobby', note: null, leadId: 'lead-2', clientName: 'Northgate' };
const changes = { title: 'Atrium', note: 'Matt only', leadId: 'lead-3', clientName: 'Banyan' };

function SaveButton({ saveDeck }) {
  const saveAndResolveConflicts = useConflictResolution(saveDeck, FIELDS);
  const submission = useAsyncAction(() =>
    saveAndResolveConflicts({ id: 'deck-1', record: { version: 1 }, values: changes }),
  );

  return (
    <>
      <Notice message={submission.errorMessage} />
      <Button label="Save" onPress={submission.run} />
    </>
  );
}

const buildConflictError = (fieldNames) => new ConflictError({ storedRecord, fieldNames, changes });

async function saveWithConflict(fieldNames) {
  const saveDeck = jest.fn().mockRejectedValueOnce(buildConflictError(fieldNames));
  renderComponent(<SaveButton saveDeck={saveDeck} />);
  await pressButton('Save');
  return saveDeck;
}

async function expectRepeatedSave(saveDeck, values) {
  await waitFor(() =>
    expect(saveDeck).toHaveBeenLastCalledWith({ id: 'deck-1', record: storedRecord, values }),
  );
}

test('repeats the save on the stored record, without the fields whose stored value was kept', async () => {
  const saveDeck = await saveWithConflict(['title', 'note']);

  await pressElement('radio', 'Title, Yours: Atrium');
  await pressElement('radio', 'Note, Theirs: Not set');
  await pressButton('Save choices');

  await expectRepeatedSave(saveDeck, { title: 'Atrium', leadId: 'lead-3', clientName: 'Banyan' });
});

test('applies one choice to fields that share a label', async () => {
  const saveDeck = await saveWithConflict(['leadId', 'clientName']);

  await pressElement('radio', 'Client, Theirs: Northgate');
  await pressButton('Save choices');

  await expectRepeatedSave(saveDeck, { title: 'Atrium', note: 'Matt only' });
});

test('"All yours" keeps every change', async () => {
  const saveDeck = await saveWithConflict(['title', 'note']);

  await pressButton('All yours');
  await pressButton('Save choices');

  await expectRepeatedSave(saveDeck, changes);
});

test('disables saving until every field has a choice', async () => {
  await saveWithConflict(['title', 'note']);

  await pressElement('radio', 'Title, Yours: Atrium');

  expect(screen.getByRole('button', { name: 'Save choices' })).toBeDisabled();
});

test('shows the sheet again after a second conflict', async () => {
  const saveDeck = await saveWithConflict(['title']);
  saveDeck.mockRejectedValueOnce(buildConflictError(['note']));

  await pressElement('radio', 'Title, Yours: Atrium');
  await pressButton('Save choices');

  expect(await screen.findByRole('radio', { name: 'Note, Yours: Matt only' })).toBeOnTheScreen();
});

test('throws the conflict error when the sheet is dismissed', async () => {
  const saveDeck = await saveWithConflict(['title']);

  await pressButton('Close');

  expect(await screen.findByRole('alert')).toHaveTextContent(/changed on another device/);
  expect(saveDeck).toHaveBeenCalledTimes(1);
});

test.each([[[]], [['status']]])(
  'throws a conflict with fieldNames %j without offering a choice',
  async (fieldNames) => {
    await saveWithConflict(fieldNames);

    expect(await screen.findByRole('alert')).toHaveTextContent(/changed on another device/);
  },
);
