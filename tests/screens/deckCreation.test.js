import {
  createDeck,
  listDeckRowNames,
  pressButton,
  renderDeckCatalogue,
  screen,
  seedDeck,
} from '../helpers/phone/index.js';

describe('a new deck', () => {
  beforeEach(async () => {
    await renderDeckCatalogue();
    await pressButton('Decks');
    await screen.findByText('No decks yet');
    await createDeck('Hotel lobby');
    await screen.findByText('No products yet');
  });

  test('opens in the editor with export disabled', () => {
    expect(screen.getByRole('button', { name: 'PowerPoint' })).toBeDisabled();
  });

  test('replaces the list’s empty state', async () => {
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Hotel lobby' })).toHaveTextContent(/0 products/);
  });
});

describe('Add to deck', () => {
  async function openDeckPicker(productName) {
    await Promise.all([seedDeck(['statuario']), renderDeckCatalogue()]);
    await pressButton(productName);
    await pressButton('Add to deck');
  }

  test('appends the product to an existing deck', async () => {
    await openDeckPicker('Nordic Ash');

    await pressButton('Lakeview villa selection');
    await pressButton('View');

    await screen.findByText('PowerPoint');
    expect(listDeckRowNames()).toEqual(['Statuario Gold', 'Nordic Ash']);
  });

  test('disables a deck that already has the product', async () => {
    await openDeckPicker('Statuario Gold');

    expect(await screen.findByRole('button', { name: 'Already in this deck' })).toBeDisabled();
  });

  test('creates a deck with the product', async () => {
    await openDeckPicker('Nordic Ash');

    await createDeck('Hotel lobby');

    await screen.findByText('PowerPoint');
    expect(screen.getByText('Hotel lobby')).toBeOnTheScreen();
    expect(listDeckRowNames()).toEqual(['Nordic Ash']);
  });
});
