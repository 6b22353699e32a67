import * as roomFormats from '../../../domain/quotes/roomFormats.js';
import {
  buildQuoteLine,
  fillFields,
  pressButton,
  pressMenuAction,
  screen,
  waitFor,
} from '../../helpers/components/index.js';
import { renderQuote } from '../../helpers/components/quoteScreen.js';
import { buildMeasuredRoom, buildRoomDraft } from '../../helpers/rooms.js';

// Each floor needs 2.3 boxes at ₹1,000.
const ROOMS = ['Bathroom', 'Pantry'].map((name, index) =>
  buildMeasuredRoom({ id: `room-${index + 1}`, name, size: [8, 4] }),
);
const TWO_ROOMS = buildRoomDraft(ROOMS, [{}, { roomId: 'room-2' }]);
const ALTERNATIVE = buildQuoteLine({
  id: 'line-2',
  productId: 'product-2',
  unitPrice: '500.00',
  alternativeToLineId: 'line-1',
});

const findTotal = (amount) => screen.findByLabelText(`Total ₹${amount}`);
const listRoomNames = () =>
  screen.getAllByRole('heading', { name: /Bathroom|Pantry/ }).map(({ props }) => props.children);

async function pressRoomAction(roomName, actionLabel) {
  await pressButton(`${roomName} actions`);
  await pressButton(actionLabel);
}

async function waitForNewQuoteFields(onNavigate) {
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('NewQuote', expect.anything()));
  return onNavigate.mock.lastCall[1].initialFields;
}

test.each([
  ['Duplicate', ['Bathroom', 'Bathroom 2', 'Pantry']],
  ['Move down', ['Pantry', 'Bathroom']],
  ['Remove', ['Pantry']],
])('%s changes the rooms to %j until Undo', async (actionLabel, expectedNames) => {
  await renderQuote(TWO_ROOMS);

  await pressRoomAction('Bathroom', actionLabel);
  await waitFor(() => expect(listRoomNames()).toEqual(expectedNames));
  await pressButton('Undo');

  await waitFor(() => expect(listRoomNames()).toEqual(['Bathroom', 'Pantry']));
});

test('Undo restores a removed line with its alternative', async () => {
  await renderQuote({ lines: [buildQuoteLine(), ALTERNATIVE] });
  await pressButton('20 m² + 10%');
  await pressButton('Remove line');
  await screen.findByText('No products yet');

  await pressButton('Undo');

  expect(await screen.findByText('− ₹8,000.00')).toBeOnTheScreen();
});

test('Undo does not discard a later edit', async () => {
  await renderQuote(TWO_ROOMS);
  await pressRoomAction('Bathroom', 'Remove');
  await findTotal('3,000.00');
  await pressButton('Floor · 3 boxes');
  await fillFields({ Discount: '10' });
  await pressButton(/^Update line · /);
  await findTotal('2,700.00');

  await pressButton('Undo');

  await screen.findByText('Only the latest change can be undone.');
  expect(await findTotal('2,700.00')).toBeOnTheScreen();
});

test('pooling a tile across rooms saves the offered box', async () => {
  await renderQuote(TWO_ROOMS);
  await screen.findByText('Pooling Statuario Gold across 2 rooms saves 1 box (₹1,000.00).');

  await pressButton('Pool Statuario Gold');

  expect(await findTotal('5,000.00')).toBeOnTheScreen();
});

test('editing a line renders no other room', async () => {
  await renderQuote(
    buildRoomDraft(ROOMS, [{}, { roomId: 'room-2', productId: 'product-2', unitPrice: '500.00' }]),
  );
  await pressButton('Travertino');
  await fillFields({ Discount: '10' });
  // Each render of a room's card formats its size once.
  const formatRoomSize = jest.spyOn(roomFormats, 'formatRoomSize');

  await pressButton(/^Update line · /);

  await findTotal('4,350.00');
  expect(formatRoomSize.mock.calls.map(([room]) => room.name)).toEqual(['Pantry']);
});

test('a ten-decimal discount shows two decimals and is saved unrounded', async () => {
  const { services } = await renderQuote({ discountPct: '7.3687512345' });
  await fillFields({ Note: 'Second floor, no lift' });
  await screen.findByText('Draft · unsaved changes');

  await pressButton('Save');

  await screen.findByText('Quote saved');
  expect(screen.getByLabelText('Overall discount')).toHaveDisplayValue('7.37');
  expect(services.quotes.saveDraft.mock.lastCall[0].draft).toMatchObject({
    discountPct: '7.3687512345',
    note: 'Second floor, no lift',
  });
});

test('choosing an alternative of a sent quote opens a revision with that tile', async () => {
  const { onNavigate } = await renderQuote(
    { status: 'sent', sentAt: Date.now(), lines: [buildQuoteLine(), ALTERNATIVE] },
    { quotes: { getClient: async () => ({ id: 'lead-1', name: 'Banyan Design Studio', company: null }) } },
  );

  await pressButton('Choose Travertino');

  expect(await waitForNewQuoteFields(onNavigate)).toMatchObject({
    rootQuoteId: 'quote-1',
    lines: [{ productId: 'product-2', alternativeToLineId: null }],
  });
});

test.each([
  ['Keep discounts', '5', '10'],
  ['Use list prices', '0', '0'],
])('a duplicate made with "%s" has the discounts %s and %s', async (buttonName, overallPct, linePct) => {
  const leads = {
    listLeads: async () => ({ items: [{ id: 'lead-2', name: 'Northgate Builders' }], nextCursor: null }),
  };
  const { onNavigate } = await renderQuote(
    { discountPct: '5', lines: [buildQuoteLine({ discountPct: '10' })] },
    { leads },
  );
  await screen.findByText('Statuario Gold');
  await pressMenuAction('Duplicate for another client');
  await pressButton('Northgate Builders');

  await pressButton(buttonName);

  expect(await waitForNewQuoteFields(onNavigate)).toMatchObject({
    discountPct: overallPct,
    lines: [{ discountPct: linePct }],
  });
});
