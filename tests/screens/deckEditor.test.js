import {
  fillFields,
  listDeckRowNames,
  listDocuments,
  openDeck,
  pressButton,
  pressElement,
  pressMenuAction,
  findDocument,
  saveQuote,
  screen,
  seedUser,
  submitLine,
  waitFor,
} from '../helpers/phone/index.js';

/** Resolves once the editor has saved one change. Returns the stored items. */
function waitForSavedItems() {
  return waitFor(async () => {
    const { version, items } = await findDocument('Deck/deck-1');
    expect(version).toBe(2);
    return items;
  });
}

test('adds several products in the order of selection', async () => {
  await openDeck({ productIds: ['statuario'] });
  await pressButton('Add products');

  await pressElement('checkbox', 'Nordic Ash');
  await pressElement('checkbox', 'Basalt Grey');
  await pressButton('Add 2 products');

  expect(await waitForSavedItems()).toMatchObject([
    { productId: 'statuario' },
    { productId: 'nordic' },
    { productId: 'basalt' },
  ]);
});

test('saves a note on one product', async () => {
  await openDeck();
  await pressButton('Nordic Ash');

  await fillFields({ Note: 'Bedroom floor' });
  await pressButton('Done');

  expect(await waitForSavedItems()).toMatchObject([{ note: '' }, { note: 'Bedroom floor' }, { note: '' }]);
});

test('Move down swaps a product with the next one', async () => {
  await openDeck();

  await pressButton('Move or remove Statuario Gold');
  await pressButton('Move down');

  expect(await waitForSavedItems()).toMatchObject([
    { productId: 'nordic', position: 0 },
    { productId: 'statuario', position: 1 },
    { productId: 'basalt', position: 2 },
  ]);
});

test('Undo restores a removed product at its index', async () => {
  await openDeck();
  await pressButton('Move or remove Nordic Ash');
  await pressButton('Remove');
  await screen.findByText('2 products');

  await pressButton('Undo');

  await screen.findByText('3 products');
  expect(listDeckRowNames()).toEqual(['Statuario Gold', 'Nordic Ash', 'Basalt Grey']);
});

test('Duplicate copies the products without the client', async () => {
  await openDeck();

  await pressMenuAction('Duplicate');
  await pressButton('Create deck');

  await screen.findByText('Copy of Lakeview villa selection');
  expect(listDeckRowNames()).toEqual(['Statuario Gold', 'Nordic Ash', 'Basalt Grey']);
  expect(screen.queryByText('Banyan Design Studio')).not.toBeOnTheScreen();
  expect(await listDocuments('Deck')).toHaveLength(2);
});

test('Delete removes the deck and returns to the list', async () => {
  await openDeck();

  await pressMenuAction('Delete deck');
  await pressButton('Delete');

  await screen.findByText('No decks yet');
  expect(await listDocuments('Deck')).toHaveLength(0);
});

describe('Create quote', () => {
  beforeEach(async () => {
    await openDeck();
    await pressMenuAction('Create quote');
    await submitLine({ Area: '20' });
    await screen.findByText('Product 2 of 3');
    await pressButton('Skip');
    await screen.findByText('Product 3 of 3');
    await submitLine({ Area: '10' });
    await saveQuote();
  });

  test('adds a line for each product that is not skipped', async () => {
    expect(await listDocuments('Quote')).toMatchObject([
      { previewProductIds: ['statuario', 'basalt'], total: '20000.00' },
    ]);
  });

  test('keeps the deck’s client', async () => {
    expect(await listDocuments('Quote')).toMatchObject([
      { leadId: 'lead-1', clientName: 'Banyan Design Studio' },
    ]);
  });
});

test('opens another user’s deck read-only for a super admin', async () => {
  await seedUser();

  await openDeck({ id: 'admin', name: 'Meera Rathore', role: 'super_admin' });

  await screen.findByText('Asha Mehta · read-only');
  expect(screen.queryAllByRole('button', { name: /^(Edit|Add|Move)/ })).toHaveLength(0);
  await pressButton('More actions');
  await screen.findByRole('button', { name: 'Duplicate' });
  expect(screen.queryAllByRole('button', { name: /^(Create quote|Delete)/ })).toHaveLength(0);
});
