import { act } from '@testing-library/react-native';
import { ActivityCard } from '../../../components/crm/ActivityCard.js';
import { ActivitySheet } from '../../../components/crm/ActivitySheet.js';
import { TaskCard } from '../../../components/tasks/TaskCard.js';
import { TaskSheet } from '../../../components/tasks/TaskSheet.js';
import { buildDefaultDesign, changeScene } from '../../../domain/rooms/designs.js';
import { LeadFormScreen } from '../../../screens/crm/LeadFormScreen.js';
import { DeckEditorScreen } from '../../../screens/decks/DeckEditorScreen.js';
import { ConflictError, ServiceError } from '../../../services/ServiceError.js';
import { api } from '../../../store/api.js';
import {
  buildActivity,
  buildAttachment,
  buildDeck,
  buildLead,
  buildPriceList,
  buildProduct,
  buildTask,
  fillFields,
  fireEvent,
  pressButton,
  pressElement,
  pressMenuAction,
  renderComponent,
  renderScreen,
  renderSheet,
  screen,
  waitFor,
} from '../../helpers/components/index.js';

const buildSavedRecord = ({ id, record, values }) => ({
  ...record,
  ...values,
  id,
  version: (record?.version ?? 0) + 1,
});
const createSaveStub = () => jest.fn(async (change) => buildSavedRecord(change));

/** Makes the next call of stub wait. Returns finishCall(), which lets it resolve with buildResult(argument). */
function holdNextCall(stub, buildResult) {
  let releaseCall;
  const releasePromise = new Promise((resolve) => (releaseCall = resolve));
  stub.mockImplementationOnce((argument) => releasePromise.then(() => buildResult(argument)));
  return () => act(async () => releaseCall());
}

describe('the deck editor', () => {
  const buildFile = ({ deck }) => ({ url: 'deck.pdf', fileName: `Version ${deck.version}.pdf` });

  async function renderDeck(overrides) {
    const deck = buildDeck({ updatedAt: 0, ...overrides });
    const decks = {
      getDeck: jest.fn(async () => deck),
      saveDeck: createSaveStub(),
      exportDeck: jest.fn(async (request) => buildFile(request)),
    };
    const endedPriceList = buildPriceList({ id: 'ended', name: 'Monsoon', validTo: '2020-12-31' });
    const catalogue = {
      listProducts: async () => [
        buildProduct({ thumbnailUrl: 'first.jpg' }),
        buildProduct({ id: 'nordic', code: 'AU-2', name: 'Nordic Ash', thumbnailUrl: 'second.jpg' }),
      ],
      listPriceLists: async () => [buildPriceList(), endedPriceList],
    };
    const view = renderScreen(DeckEditorScreen, {
      params: { deckId: deck.id },
      services: { decks, catalogue, users: { listUsers: async () => [] } },
    });
    await screen.findByText('Statuario Gold');
    return { ...view, deck, decks };
  }

  async function editNote(note) {
    await pressButton('Statuario Gold');
    await fillFields({ Note: note });
    await pressButton('Done');
    await screen.findByText(note);
  }

  async function startExport(decks) {
    const finishExport = holdNextCall(decks.exportDeck, buildFile);
    await pressButton('PDF');
    await screen.findByText('Building the slides…');
    return finishExport;
  }

  test('exports again with a note that was edited during the export', async () => {
    const { decks } = await renderDeck();
    const finishExport = await startExport(decks);
    await editNote('Lobby floor');

    await finishExport();

    await screen.findByText('Version 2.pdf');
    expect(decks.exportDeck.mock.lastCall[0].deck.items).toMatchObject([{ note: 'Lobby floor' }]);
  });

  test('waits for a note that is still being typed when the export ends', async () => {
    const { decks } = await renderDeck();
    const finishExport = await startExport(decks);
    await pressButton('Statuario Gold');
    await fillFields({ Note: 'Lobby floor' });

    await finishExport();
    await pressButton('Done');

    expect(await screen.findByText('Version 2.pdf')).toBeOnTheScreen();
  });

  test('saves an edit that was made during a save on the version that it stored', async () => {
    const { decks } = await renderDeck();
    const finishSave = holdNextCall(decks.saveDeck, buildSavedRecord);
    await editNote('Lobby floor');
    await editNote('Lobby wall');

    await finishSave();

    await screen.findByText('1 product');
    expect(decks.saveDeck.mock.lastCall).toMatchObject([
      { record: { version: 2 }, values: { items: [{ note: 'Lobby wall' }] } },
    ]);
  });

  test('leaves only when a pending save has ended', async () => {
    const { decks, navigationRef } = await renderDeck();
    const finishSave = holdNextCall(decks.saveDeck, buildSavedRecord);
    await editNote('Lobby floor');
    await pressButton('Back');
    expect(navigationRef.getCurrentRoute().name).toBe('Current');

    await finishSave();

    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Previous'));
  });

  describe('after a failed save', () => {
    beforeEach(async () => {
      const { decks } = await renderDeck();
      decks.saveDeck.mockRejectedValueOnce(new ServiceError('unconfirmed', 'The commit timed out'));
      await editNote('Lobby floor');
      await screen.findByText('1 product · not saved');
    });

    test('keeps the edit for Save', async () => {
      await pressButton('Save');

      await screen.findByText('1 product');
      expect(screen.getByText('Lobby floor')).toBeOnTheScreen();
    });

    test('shows the discard confirmation on Back', async () => {
      await pressButton('Back');

      expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
    });
  });

  test('gives a new item a room, which can be turned off', async () => {
    const { decks } = await renderDeck();
    await pressButton('Add products');
    await pressElement('checkbox', 'Nordic Ash');
    await pressButton('Add 1 product');
    await screen.findByText('2 products');

    await pressButton('Nordic Ash');
    await pressElement('checkbox', 'Show a room on its slide');
    await pressButton('Done');

    await waitFor(() => expect(decks.saveDeck).toHaveBeenCalledTimes(2));
    expect(decks.saveDeck.mock.calls.map(([{ values }]) => 'room' in values.items[1])).toEqual([true, false]);
  });

  test.each([
    ['Open product', 'ProductDetail', { productId: 'product-1' }],
    ['See it in a room', 'RoomPreview', { productId: 'product-1', deckId: 'deck-1' }],
  ])('%s opens %s from an item', async (buttonName, routeName, params) => {
    const { onNavigate } = await renderDeck();
    await pressButton('Statuario Gold');

    await pressButton(buttonName);

    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith(routeName, params));
  });

  test('shows a room that another screen has saved', async () => {
    const { deck, store } = await renderDeck();
    const room = changeScene(buildDefaultDesign(buildProduct()), 'kitchen');
    const values = { items: [{ ...deck.items[0], room }] };

    await store.dispatch(api.endpoints.saveDeck.initiate({ id: deck.id, record: deck, values }));

    expect(await screen.findByText(/^Kitchen/)).toBeOnTheScreen();
  });

  test('shows a reader the whole note', async () => {
    await renderDeck({
      ownerId: 'user-2',
      items: [{ productId: 'product-1', note: 'Lobby floor', position: 0 }],
    });

    await pressButton('Statuario Gold');

    await screen.findByRole('button', { name: 'Open product' });
    expect(screen.getByText('Lobby floor')).not.toHaveProp('numberOfLines');
  });

  test('shows the newer deck when the export of a stale one is refused', async () => {
    const { deck, decks } = await renderDeck();
    decks.exportDeck.mockRejectedValueOnce(new ServiceError('stale-version', 'Deck deck-1 has version 2'));
    decks.getDeck.mockResolvedValue({ ...deck, title: 'Hotel lobby', version: 2 });

    await pressButton('PDF');

    await screen.findByText('This deck was changed on another device. Check it, then export again.');
    expect(screen.getByText('Hotel lobby')).toBeOnTheScreen();
  });

  test('names the list that replaces an ended one before it creates a quote', async () => {
    await renderDeck({ priceListId: 'ended' });

    await pressMenuAction('Create quote');

    expect(await screen.findByText('Quote at Retail prices?')).toBeOnTheScreen();
  });
});

test('the lead form saves the chosen value over the newer version', async () => {
  const lead = buildLead({ createdAt: 0, updatedAt: 0 });
  const storedRecord = { ...lead, company: 'Lotus Hotels', version: 2 };
  const changes = { company: 'Banyan LLP' };
  const saveLead = createSaveStub().mockRejectedValueOnce(
    new ConflictError({ storedRecord, fieldNames: ['company'], changes }),
  );
  renderScreen(LeadFormScreen, { params: { lead }, services: { leads: { saveLead } } });
  await fillFields({ Company: 'Banyan LLP' });
  await pressButton('Save lead');

  await pressElement('radio', 'Company, Yours: Banyan LLP');
  await pressButton('Save choices');

  await screen.findByText('Lead saved');
  expect(saveLead).toHaveBeenLastCalledWith({ id: 'lead-1', record: storedRecord, values: changes });
});

test('the lead form warns about a phone number that lacks a digit', async () => {
  renderScreen(LeadFormScreen, { services: { leads: { listLeadsWithPhone: async () => [] } } });

  await fillFields({ Phone: '98765 4321' });

  expect(await screen.findByText(/^Check this number/)).toBeOnTheScreen();
});

test('an activity is not created again when only its follow-up failed', async () => {
  const saveActivity = createSaveStub();
  const saveTask = createSaveStub().mockRejectedValueOnce(
    new ServiceError('unconfirmed', 'The commit timed out'),
  );
  const { onClose } = renderSheet(
    ActivitySheet,
    { lead: buildLead(), activity: buildActivity({ at: 0 }), isNew: true },
    {
      services: {
        activities: { saveActivity },
        tasks: { saveTask },
        preferences: { hasAskedForReminders: async () => true },
      },
    },
  );
  await pressElement('checkbox', 'Schedule a follow-up');
  await pressButton('Save activity');
  await screen.findByText(/couldn’t confirm/);

  await pressButton('Save activity');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(saveActivity.mock.calls).toMatchObject([[{ record: null }], [{ record: { version: 1 } }]]);
});

test('an activity that came without attachments reads them in pages', async () => {
  const listActivityAttachments = jest
    .fn()
    .mockResolvedValueOnce({ items: [buildAttachment()], nextCursor: { id: 'attachment-1' } })
    .mockResolvedValueOnce({
      items: [buildAttachment({ id: 'attachment-2', fileName: 'Stairs.pdf' })],
      nextCursor: null,
    });
  renderComponent(<ActivityCard activity={buildActivity({ at: 0 })} />, {
    services: { leads: { listActivityAttachments } },
  });

  await pressButton('Show more files');

  expect(await screen.findByRole('button', { name: 'Open Stairs.pdf' })).toBeOnTheScreen();
});

describe('a task', () => {
  const task = buildTask({ dueAt: 0 });

  test('is ticked before the response arrives', async () => {
    const saveTask = createSaveStub();
    holdNextCall(saveTask, buildSavedRecord);
    renderComponent(<TaskCard task={task} />, { services: { tasks: { saveTask } } });

    await pressElement('checkbox', task.title);

    expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  });

  test('is completed once by a double tap', async () => {
    const saveTask = createSaveStub();
    renderComponent(<TaskCard task={task} />, { services: { tasks: { saveTask } } });
    const checkbox = await screen.findByRole('checkbox');

    fireEvent.press(checkbox);
    fireEvent.press(checkbox);

    await screen.findByText('Task completed');
    expect(saveTask).toHaveBeenCalledTimes(1);
  });

  test('is reopened by Undo at the version that completed it', async () => {
    const saveTask = createSaveStub();
    renderComponent(<TaskCard task={task} />, { services: { tasks: { saveTask } } });
    await pressElement('checkbox', task.title);

    await pressButton('Undo');

    await screen.findByRole('checkbox', { checked: false });
    await waitFor(() =>
      expect(saveTask.mock.lastCall).toMatchObject([{ record: { version: 2 }, values: { done: false } }]),
    );
  });

  test('that changed meanwhile is deleted after a second confirmation', async () => {
    const storedRecord = { ...task, version: 2 };
    const deleteTask = jest
      .fn()
      .mockRejectedValueOnce(new ConflictError({ storedRecord, fieldNames: [], changes: {} }));
    const { onClose } = renderSheet(TaskSheet, { task }, { services: { tasks: { deleteTask } } });
    await pressButton('Delete task');
    await pressButton('Delete');

    await pressButton('Delete anyway');

    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(deleteTask).toHaveBeenLastCalledWith(storedRecord);
  });
});
