import { QuoteLineSheet } from '../../components/quotes/QuoteLineSheet.js';
import { buildLine } from '../../domain/quotes/quoteDrafts.js';
import {
  buildPriceList,
  buildProduct,
  buildQuoteLine,
  chooseOption,
  fillFields,
  pressButton,
  pressElement,
  pressTab,
  renderSheet,
  screen,
  waitFor,
} from '../helpers/components/index.js';

const PRODUCTS = [
  buildProduct(),
  buildProduct({ id: 'product-2', code: 'AU-2', name: 'Natural Oak', boxCoverageM2: '1.2', piecesPerBox: 5 }),
];
const PRICE_LIST = buildPriceList({ prices: { 'product-1': '1000.00', 'product-2': '1500.00' } });

const buildFloor = (length, lengthInches, width, widthInches) => ({
  kind: 'floor',
  length,
  lengthInches,
  width,
  widthInches,
  count: '1',
});
const MEASURED_LINE = buildQuoteLine({
  areaM2: '10.35868896',
  measurement: {
    unit: 'sqft',
    area: '111.5',
    surfaces: [buildFloor('12', '6', '10', '0'), { ...buildFloor('4', '6', '3', '0'), kind: 'opening' }],
  },
});

async function renderLineSheet(line = buildQuoteLine(), props) {
  const sheet = renderSheet(
    QuoteLineSheet,
    { line, lines: [line], priceList: PRICE_LIST, currency: 'INR', isExistingLine: true, ...props },
    {
      services: {
        catalogue: { listProducts: async () => PRODUCTS, listPriceLists: async () => [PRICE_LIST] },
      },
    },
  );
  await screen.findByText('Statuario Gold');
  return sheet;
}

async function findResult({ onClose }) {
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  return onClose.mock.lastCall[0];
}

async function submitLine(sheet) {
  await pressButton(/^(Update line|Add to quote)/);
  return (await findResult(sheet)).line;
}

describe('a change of unit', () => {
  test('shows a measured 111.5 sq ft again after m², and keeps its measurements', async () => {
    const sheet = await renderLineSheet(MEASURED_LINE);
    await pressTab('m²');
    await screen.findByDisplayValue('10.36');

    await pressTab('sq ft');

    expect(await screen.findByDisplayValue('111.5')).toBeOnTheScreen();
    expect(await submitLine(sheet)).toEqual(MEASURED_LINE);
  });

  test('converts feet and inches to metres', async () => {
    await renderLineSheet(MEASURED_LINE);
    await fillFields({ 'Floor 1 width': '20' });

    await pressElement('radio', 'Metres');

    expect(await screen.findByText('21.97 m²')).toBeOnTheScreen();
    expect(screen.getByLabelText('Floor 1 length')).toHaveDisplayValue('3.81');
    expect(screen.getByLabelText('Floor 1 width')).toHaveDisplayValue('6.096');
  });

  test('restores the typed feet and inches after metres', async () => {
    const sheet = await renderLineSheet(MEASURED_LINE);
    await pressElement('radio', 'Metres');

    await pressElement('radio', 'Feet and inches');

    expect(await screen.findByLabelText('Door or window 2 width inches')).toHaveDisplayValue('6');
    expect(await submitLine(sheet)).toEqual(MEASURED_LINE);
  });

  test('stores converted measurements once one is edited', async () => {
    const sheet = await renderLineSheet(MEASURED_LINE);
    await pressElement('radio', 'Metres');

    await fillFields({ 'Floor 1 length': '4' });

    expect((await submitLine(sheet)).measurement).toMatchObject({ unit: 'm2', area: '10.938' });
  });

  test('keeps a number that was just typed, and remembers the unit', async () => {
    const sheet = await renderLineSheet(buildLine(PRODUCTS[0], PRICE_LIST), { isExistingLine: false });
    await fillFields({ Area: '155' });

    await pressTab('sq ft');

    expect((await submitLine(sheet)).measurement).toEqual({ unit: 'sqft', area: '155', surfaces: [] });
    expect(sheet.services.preferences.saveUserPreferences).toHaveBeenCalledWith(
      'user-1',
      expect.objectContaining({ areaUnit: 'sqft' }),
    );
  });
});

test('the error of an oversized door clears when the door is corrected', async () => {
  await renderLineSheet(MEASURED_LINE);
  await fillFields({ 'Door or window 2 width': '90' });
  await pressButton(/^Update line/);
  await screen.findByText('Doors and windows are larger than the surfaces');

  await fillFields({ 'Door or window 2 width': '3' });

  await waitFor(() => expect(screen.queryByText(/^Doors and windows/)).not.toBeOnTheScreen());
});

describe('boxes', () => {
  test('set the area to their coverage, with no waste', async () => {
    const sheet = await renderLineSheet();
    await pressTab('Boxes');

    await fillFields({ Boxes: '25' });

    expect(await submitLine(sheet)).toMatchObject({ enteredBoxes: 25, areaM2: '36', wastePct: '0' });
  });

  test.each([
    ['2.5', 'Enter a whole number'],
    ['69445', 'The limit is 69,444'],
  ])('reject %s with "%s"', async (boxes, expectedMessage) => {
    await renderLineSheet();
    await pressTab('Boxes');

    await fillFields({ Boxes: boxes });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('a net rate', () => {
  test('sets the discount', async () => {
    const sheet = await renderLineSheet();

    await fillFields({ 'Net rate': '625' });

    await waitFor(() => expect(screen.getByLabelText('Discount')).toHaveDisplayValue('10'));
    expect(await submitLine(sheet)).toMatchObject({
      netRate: { amount: '625.00', unit: 'm2' },
      discountPct: '10',
    });
  });

  test('follows a typed discount, and is no longer stored', async () => {
    const sheet = await renderLineSheet(
      buildQuoteLine({ netRate: { amount: '900.00', unit: 'box' }, discountPct: '10' }),
    );

    await fillFields({ Discount: '20' });

    await screen.findByDisplayValue('800');
    expect(await submitLine(sheet)).toMatchObject({ netRate: null, discountPct: '20' });
  });

  test.each([
    ['past the limit names the lowest rate', '800', /lowest.*₹875/i],
    ['above the list names the list rate', '1200', /list.*₹1,000/i],
  ])('%s', async (description, rate, expectedMessage) => {
    await renderLineSheet(buildQuoteLine(), { overallDiscountPct: '20' });
    await chooseOption('Per', 'box');

    await fillFields({ 'Net rate': rate });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

test('Change tile keeps the measurements and drops the agreed rate', async () => {
  const sheet = await renderLineSheet({
    ...MEASURED_LINE,
    netRate: { amount: '900.00', unit: 'box' },
    discountPct: '10',
  });

  await pressButton('Change tile');
  await pressButton(/Natural Oak/);

  await screen.findByText('₹1,500 / box of 1.2 m²');
  expect(await submitLine(sheet)).toMatchObject({
    productId: 'product-2',
    unitPrice: '1500.00',
    measurement: MEASURED_LINE.measurement,
    netRate: null,
    discountPct: '0',
  });
});

test('Offer an alternative submits the edits with a second line of the same area', async () => {
  const sheet = await renderLineSheet();
  await fillFields({ Area: '30' });

  await pressButton('Offer an alternative');
  await pressButton(/Natural Oak/);

  expect(await findResult(sheet)).toMatchObject({
    line: { productId: 'product-1', areaM2: '30' },
    alternative: { productId: 'product-2', areaM2: '30', alternativeToLineId: 'line-1' },
  });
});
