import { extractPdfText } from '../helpers/pdfText.js';
import {
  fillFields,
  listDocuments,
  openDeck,
  pressButton,
  pressElement,
  readDocument,
  renderDeckCatalogue,
  saveQuote,
  screen,
  seedDeck,
  seedUser,
  shareDeck,
  submitLine,
} from '../helpers/phone/index.js';

function listRowNames() {
  const handles = screen.getAllByLabelText(/^Move or remove /);
  return handles.map((handle) => handle.props.accessibilityLabel.replace('Move or remove ', ''));
}

/** Returns the stored items. */
async function saveDeck() {
  await pressButton('Save');
  await screen.findByText('Deck saved');
  return (await readDocument('Deck/deck-1')).items;
}

test('a new deck opens in the editor and replaces the empty state', async () => {
  await renderDeckCatalogue();
  await pressButton('Decks');
  await screen.findByText('No decks yet');

  await pressButton('New deck');
  await fillFields({ Title: 'Hotel lobby' });
  await pressButton('Create deck');

  await screen.findByText('No products yet');
  expect(screen.getByRole('button', { name: 'PowerPoint' })).toBeDisabled();
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Hotel lobby' })).toHaveTextContent(/0 products/);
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
    expect(listRowNames()).toEqual(['Statuario Gold', 'Nordic Ash']);
  });

  test('disables a deck that already has the product', async () => {
    await openDeckPicker('Statuario Gold');

    expect(await screen.findByRole('button', { name: 'Already in this deck' })).toBeDisabled();
  });

  test('creates a deck with the product', async () => {
    await openDeckPicker('Nordic Ash');

    await pressButton('New deck');
    await fillFields({ Title: 'Hotel lobby' });
    await pressButton('Create deck');

    await screen.findByText('PowerPoint');
    expect(screen.getByText('Hotel lobby')).toBeOnTheScreen();
    expect(listRowNames()).toEqual(['Nordic Ash']);
  });
});

describe('the deck editor', () => {
  test('adds several products in the order of selection', async () => {
    await openDeck({ productIds: ['statuario'] });
    await pressButton('Add products');

    await pressElement('checkbox', 'Nordic Ash');
    await pressElement('checkbox', 'Basalt Grey');
    await pressButton('Add 2 products');

    expect(await saveDeck()).toMatchObject([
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

    expect(await saveDeck()).toMatchObject([{ note: '' }, { note: 'Bedroom floor' }, { note: '' }]);
  });

  test('Move down swaps a product with the next one', async () => {
    await openDeck();

    await pressButton('Move or remove Statuario Gold');
    await pressButton('Move down');

    expect(await saveDeck()).toMatchObject([
      { productId: 'nordic', position: 0 },
      { productId: 'statuario', position: 1 },
      { productId: 'basalt', position: 2 },
    ]);
  });

  test('Undo restores a removed product at its index', async () => {
    await openDeck();
    await pressButton('Move or remove Nordic Ash');
    await pressButton('Remove');
    await screen.findByText('2 products · unsaved changes');

    await pressButton('Undo');

    await screen.findByText('3 products');
    expect(listRowNames()).toEqual(['Statuario Gold', 'Nordic Ash', 'Basalt Grey']);
  });

  test('Duplicate copies the products without the client', async () => {
    await openDeck();

    await pressButton('More actions');
    await pressButton('Duplicate');
    await pressButton('Create deck');

    await screen.findByText('Copy of Lakeview villa selection');
    expect(listRowNames()).toEqual(['Statuario Gold', 'Nordic Ash', 'Basalt Grey']);
    expect(screen.queryByText('Banyan Design Studio')).not.toBeOnTheScreen();
    expect(await listDocuments('Deck')).toHaveLength(2);
  });

  test('Delete removes the deck and returns to the list', async () => {
    await openDeck();

    await pressButton('More actions');
    await pressButton('Delete deck');
    await pressButton('Delete');

    await screen.findByText('No decks yet');
    expect(await listDocuments('Deck')).toHaveLength(0);
  });

  test('exports a PDF without prices by default', async () => {
    await renderDeckCatalogue();
    await pressButton('Nordic Ash');
    await pressButton('Add to deck');
    await pressButton('New deck');
    await fillFields({ Title: 'Hotel lobby' });
    await pressButton('Create deck');

    const pdfText = extractPdfText((await shareDeck('PDF')).bytes);

    expect(pdfText).toContain('Nordic Ash');
    expect(pdfText).not.toContain('₹');
  });

  test('exports a PDF with the prices of the chosen list', async () => {
    await openDeck();
    await pressButton('Edit title, client and prices');
    await pressElement('checkbox', 'Show prices');
    await pressElement('radio', 'Retail');
    await screen.findByRole('checkbox', { name: 'Show prices', checked: true });
    await pressButton('Done');
    await screen.findByText('3 products · unsaved changes');

    const { bytes } = await shareDeck('PDF');

    expect(extractPdfText(bytes)).toMatch(/₹1,000.*₹800.*₹500/);
  });

  test('Create quote asks for each area, omits a skipped product and keeps the client', async () => {
    await openDeck();
    await pressButton('More actions');
    await pressButton('Create quote');

    await submitLine({ Area: '20' });
    await screen.findByText('Product 2 of 3');
    await pressButton('Skip');
    await screen.findByText('Product 3 of 3');
    await submitLine({ Area: '10' });
    await saveQuote();

    expect(await listDocuments('Quote')).toMatchObject([
      {
        leadId: 'lead-1',
        clientName: 'Banyan Design Studio',
        previewProductIds: ['statuario', 'basalt'],
        total: '20000.00',
      },
    ]);
  });

  test('opens another user’s deck read-only for a super admin', async () => {
    await seedUser();

    await openDeck({ id: 'admin', name: 'Meera Rathore', role: 'super_admin' });

    await screen.findByText('Asha Mehta · read-only');
    expect(screen.queryAllByRole('button', { name: /^(Edit|Add|Move|Nordic Ash)/ })).toHaveLength(0);
    await pressButton('More actions');
    await screen.findByRole('button', { name: 'Duplicate' });
    expect(screen.queryAllByRole('button', { name: /^(Create quote|Delete)/ })).toHaveLength(0);
  });
});
