import { applyBoxCount } from '../../domain/quotes/negotiation.js';
import { callFunction, seedCompanySettings, seedDocuments, seedQuote } from '../helpers/backend.js';
import { buildProduct, buildQuoteLine } from '../helpers/builders.js';
import { extractPdfText, listOverlappingWords } from '../helpers/pdfText.js';
import { downloadOrderPdf, downloadQuotePdf, seedQuotePrerequisites } from '../helpers/quoteExport.js';

const buildDimension = (value) => ({ value, inches: '0' });

function buildRoom(name, length, width, count) {
  return {
    id: name,
    name,
    unit: 'm2',
    length: buildDimension(length),
    width: buildDimension(width),
    height: buildDimension('2'),
    openings: [],
    count,
  };
}

function buildLine(name, overrides) {
  return buildQuoteLine({ id: name, productId: name, ...overrides });
}

const LIVING_FLOOR = { roomId: 'Living', roomName: 'Living', surface: { kind: 'floor' }, areaM2: '20' };
const BATHROOM = { roomId: 'Bathroom', roomName: 'Bathroom' };
const LINES = [
  buildLine('Calacatta', { ...LIVING_FLOOR, discountPct: '10', netRate: { amount: '625.00', unit: 'm2' } }),
  buildLine('Venato', { ...LIVING_FLOOR, alternativeToLineId: 'Calacatta' }),
  buildLine('Crema', { ...LIVING_FLOOR, alternativeToLineId: 'Calacatta', unitPrice: '800.00' }),
  buildLine('Spare', applyBoxCount({ boxCoverageM2: '1.44' }, 3)),
  buildLine('Pearl', { ...BATHROOM, surface: { kind: 'floor' }, areaM2: '12' }),
  buildLine('Navy', {
    ...BATHROOM,
    surface: { kind: 'wall', bottom: buildDimension('0'), top: null },
    areaM2: '40',
  }),
];
const SALE_FIELDS = {
  rooms: [buildRoom('Living', '5', '4', 1), buildRoom('Bathroom', '3', '2', 2)],
  extras: [
    { id: 'extra-1', name: 'Tile adhesive', quantity: '17', unit: 'bags', rate: '420.00' },
    { id: 'extra-2', name: 'Grout', quantity: '2.5', unit: 'kg', rate: '0.00' },
  ],
  note: 'Deliver by the service lift.',
  taxLabel: 'GST',
  taxRatePct: '18',
  isRoundOffEnabled: true,
};

/** Returns the quote's owner. */
async function seedHomeQuote({ company, ...overrides } = {}) {
  const owner = await seedQuotePrerequisites();
  await seedCompanySettings(company);
  await seedDocuments(
    'Product',
    LINES.map(({ id }) => buildProduct({ id, name: id, weightKgPerBox: '30' })),
  );
  await seedQuote({ ...SALE_FIELDS, lines: LINES, status: 'approved', number: 'Q-2627-0001', ...overrides });
  return owner;
}

async function confirmHomeOrder() {
  const owner = await seedHomeQuote();
  const { orderId } = await callFunction('convertQuote', { quoteId: 'quote-1', expectedVersion: 1 }, owner);
  return { owner, orderId };
}

async function exportQuote(overrides) {
  return downloadQuotePdf(await seedHomeQuote(overrides));
}

async function exportOrder() {
  const { owner, orderId } = await confirmHomeOrder();
  return downloadOrderPdf(orderId, owner);
}

describe.each([
  ['quote', exportQuote],
  ['order', exportOrder],
])('the %s of a whole home', (_, exportDocument) => {
  let pdfBytes;
  let text;

  beforeAll(async () => {
    pdfBytes = await exportDocument();
    text = extractPdfText(pdfBytes);
  });

  test.each([
    ['the amount payable above the lines', 'Amount payable, with GST 18% ₹77,337.00 No. Product'],
    ['no subtotal for a room of one line', 'Living · 5 × 4 m 1 Calacatta'],
    ["a room's count and subtotal", 'Bathroom × 2 · 3 × 2 m Room subtotal ₹41,000.00 2 Pearl'],
    ['the surface and the agreed rate', /₹14,400\.00 Floor .*?Agreed ₹625\/m²/],
    ['a line of boxes last, with no measurement', 'Other areas 4 Spare – 3 boxes'],
    ['an extra', '5 Tile adhesive 17 bags ₹420.00 ₹7,140.00'],
    ['a free extra', '6 Grout 2.5 kg ₹0.00 ₹0.00'],
    ['the load', '6 items · 60 boxes · about 1,800 kg of tiles'],
    ['the saving', 'You save ₹1,600.00 on list prices'],
    [
      'the totals',
      /Total ₹58,400\.00.* Other items ₹7,140\.00.* GST 18% ₹11,797\.20.* Round-off −₹0\.20 Amount payable ₹77,337\.00/,
    ],
    ['the note', 'Note Deliver by the service lift.'],
  ])('prints %s', (_description, expected) => {
    expect(text).toMatch(expected);
  });

  test('overlaps no words', () => {
    expect(listOverlappingWords(pdfBytes)).toEqual([]);
  });
});

test('a quote prints each alternative with its price difference', async () => {
  expect(extractPdfText(await exportQuote())).toMatch(
    /or Venato .*? \+₹1,600\.00 Alternative to item 1 .*? or Crema .*? −₹1,600\.00 Alternative to item 1/,
  );
});

test('an order prints each alternative as not ordered', async () => {
  expect(extractPdfText(await exportOrder())).toMatch(
    /or Venato .*? Alternative, not ordered .*? or Crema .*? Alternative, not ordered/,
  );
});

test('omits the load when a tile has no weight', async () => {
  const lines = [...LINES, buildLine('product-1')];

  expect(extractPdfText(await exportQuote({ lines }))).not.toContain('kg of tiles');
});

test('omits the saving when nothing is discounted', async () => {
  expect(extractPdfText(await exportQuote({ lines: LINES.slice(3) }))).not.toContain('You save');
});

test('prints all of a tax note and a note that are longer than a page', async () => {
  const company = { taxNote: 'Levy\n'.repeat(200) };

  const text = extractPdfText(await exportQuote({ company, note: 'Remark\n'.repeat(200) }));

  expect(text.match(/Levy|Remark/g)).toHaveLength(400);
});

test('a cancelled order states no amount payable', async () => {
  const { owner, orderId } = await confirmHomeOrder();
  await callFunction('cancelOrder', { orderId, expectedVersion: 1, reason: 'Postponed' }, owner);

  const text = extractPdfText(await downloadOrderPdf(orderId, owner));

  expect(text).toContain('Order value ₹77,337.00');
  expect(text).not.toContain('payable');
});
