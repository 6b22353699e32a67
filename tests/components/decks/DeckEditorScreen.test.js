import { buildDefaultDesign, changeScene } from '../../../domain/rooms/designs.js';
import { DeckEditorScreen } from '../../../screens/decks/DeckEditorScreen.js';
import { ServiceError } from '../../../services/ServiceError.js';
import { api } from '../../../store/api.js';
import {
  buildDeck,
  buildPriceList,
  buildProduct,
  fillFields,
  pressButton,
  pressElement,
  pressMenuAction,
  renderScreen,
  screen,
  waitFor,
} from '../../helpers/components/index.js';
import { buildSavedRecord, createSaveStub, holdNextCall } from '../../helpers/components/saveStubs.js';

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
