import { fireEvent } from '@testing-library/react-native';
import { DEMO_PRODUCTS } from '../../dev/seed/demoProducts.js';
import { omitFields } from '../../domain/common/changes.js';
import { extractPdfText } from '../helpers/pdfText.js';
import {
  buildLead,
  buildPriceList,
  buildProduct,
  fillFields,
  findSharedFile,
  listDocuments,
  pressButton,
  pressMenuAction,
  pressTab,
  renderApp,
  screen,
  seedDocuments,
} from '../helpers/phone/index.js';

const PRESET = { currency: 'INR', coverage: null };
const DEMO_OPTIONS = {
  products: DEMO_PRODUCTS.map((product) => buildProduct(omitFields(product, ['retailPrice', 'imageSpecs']))),
  priceLists: [
    buildPriceList({
      prices: Object.fromEntries(DEMO_PRODUCTS.map(({ id, retailPrice }) => [id, retailPrice])),
    }),
  ],
  company: {
    taxLabel: 'GST',
    taxRatePct: '18',
    isRoundOffEnabled: true,
    extraPresets: [
      {
        ...PRESET,
        id: 'adhesive',
        name: 'Tile adhesive',
        unit: 'bags',
        rate: '420.00',
        coverage: { area: '4.5', unit: 'm2' },
      },
      { ...PRESET, id: 'freight', name: 'Freight', unit: '', rate: '3500.00' },
    ],
  },
};

/** Returns getTapCount(). Filling a field counts as the tap that focuses it. */
function startTapCounter() {
  const spies = [jest.spyOn(fireEvent, 'press'), jest.spyOn(fireEvent, 'changeText')];
  return () => spies.reduce((tapCount, spy) => tapCount + spy.mock.calls.length, 0);
}

async function pickTile(buttonName, productName) {
  await pressButton(buttonName);
  await fillFields({ 'Search products': productName });
  await pressButton(productName);
}

async function addRoom(name, dimensions, addSurfaces) {
  await pressButton('Add a room');
  await pressButton(name);
  await fillFields(dimensions);
  await addSurfaces?.();
  await pressButton(/^Add room · /);
}

async function addLivingRoom() {
  await pressButton('Add a room');
  await pressButton('Living');
  await pressTab('Feet');
  await fillFields({ Length: '22', Width: '16' });
  await pickTile(/^Floor/, 'Calacatta Oro');
  await pressButton('Add skirting');
  await pressButton('Add door');
  await fillFields({ 'Door 1 width': '7' });
  await pressButton(/^Add room · /);

  await pressButton('Floor · 25 boxes');
  await fillFields({ 'Net rate': '82' });
  await pickTile('Offer an alternative', 'Statuario Venato');
}

async function addBathroomSurfaces() {
  await pressButton('Add door');
  await pickTile(/^Floor/, 'Graniglia Pearl');
  await pickTile('Add wall band', 'Metro Navy');
  await fillFields({ 'Wall band 1 top': '3' });
  await pickTile('Add wall band', 'Zellige Lagoon');
  await fillFields({ 'Wall band 2 top': '4' });
  await pickTile('Add wall band', 'Metro Milk');
}

async function addKitchenSurfaces() {
  await pickTile(/^Floor/, 'Kota Classic');
  await pickTile('Add other area', 'Kyoto Celadon');
  await fillFields({ 'Other area 1 area': '38' });
}

async function addPreset(name) {
  await pressButton('Add an item');
  await pressButton(name);
  await pressButton(/^Add item/);
}

async function quoteFlat() {
  await pressTab('Quotes');
  await pressButton('New');
  await pressButton('Choose a client');
  await pressButton('Banyan Design Studio');
  await addLivingRoom();
  await addRoom('Bedroom', { Length: '14', Width: '12' }, () => pickTile(/^Floor/, 'Natural Oak'));
  await addRoom('Bedroom', { Length: '12', Width: '11' });
  await addRoom('Bedroom', { Length: '11', Width: '10' });
  await addRoom(
    'Bathroom',
    { Length: '8', Width: '5', Height: '8', 'Rooms like this': '2' },
    addBathroomSurfaces,
  );
  await addRoom('Kitchen', { Length: '11', Width: '8' }, addKitchenSurfaces);
  await addRoom('Balcony', { Length: '12', Width: '5' }, () => pickTile(/^Floor/, 'Cotto Toscano'));
  await addPreset('Tile adhesive');
  await addPreset('Freight');
  await pressButton(/^Amount payable ₹/);
  await fillFields({ 'Client pays': '1.5 lakh' });
  await pressButton('Use this price');
  await screen.findByLabelText('Amount payable ₹1,50,000.00');
}

test('a flat is quoted within 100 taps, and 40 such flats within 5 more', async () => {
  await Promise.all([seedDocuments('Lead', [buildLead()]), renderApp(DEMO_OPTIONS)]);
  const getTapCount = startTapCounter();

  await quoteFlat();
  await pressButton('Generate PDF');

  expect(getTapCount()).toBe(91);
  expect(await extractPdfText((await findSharedFile()).bytes)).toMatch(/1,50,000\.00[^]*31,775\.06/);
  const bathroomLines = (await listDocuments('QuoteLine')).filter(({ roomName }) => roomName === 'Bathroom');
  const boxesByArea = Object.fromEntries(
    bathroomLines.map(({ measurement, boxes }) => [measurement.area, boxes]),
  );
  expect(boxesByArea).toEqual({ 80: 6, 141: 18, 47: 6, 193: 25 });

  await pressButton('Keep as draft');
  const flatTapCount = getTapCount();
  await pressMenuAction('Repeat for more homes');
  await fillFields({ 'Homes like this': '40' });
  await pressButton('Done');

  expect(await screen.findByText('× 80')).toBeOnTheScreen();
  expect(getTapCount() - flatTapCount).toBe(4);
});
