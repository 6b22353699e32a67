import { RoomSheet } from '../../../components/quotes/rooms/RoomSheet.js';
import { TilePickerSheet } from '../../../components/quotes/TilePickerSheet.js';
import { upsertRoom } from '../../../domain/quotes/roomEdits.js';
import {
  buildPriceList,
  buildProduct,
  fillFields,
  pressButton,
  pressElement,
  pressTab,
  renderSheet,
  screen,
  waitFor,
  waitForTextRemoval,
} from '../../helpers/components/index.js';
import { buildBand, buildDimension, buildMeasuredRoom, buildRoomDraft } from '../../helpers/rooms.js';

const PRODUCTS = [
  buildProduct(),
  buildProduct({ id: 'navy', code: 'ME-1', name: 'Metro Navy' }),
  buildProduct({ id: 'milk', code: 'ME-2', name: 'Metro Milk' }),
];
const priceList = buildPriceList({ prices: { 'product-1': '1000.00', navy: '300.00', milk: '200.00' } });
const OPTIONS = {
  company: { areaUnit: 'sqft' },
  services: { catalogue: { listProducts: async () => PRODUCTS } },
};
const EMPTY_DRAFT = buildRoomDraft([], []);
const BATHROOM_DRAFT = buildRoomDraft(
  [buildMeasuredRoom()],
  [{}, { productId: 'navy', surface: buildBand(0, 3) }, { productId: 'milk', surface: buildBand(3, null) }],
);

/** Returns submitRoom(), which resolves with the draft's new rooms and lines. */
async function openRoomSheet(draft, roomId) {
  const { onClose } = renderSheet(RoomSheet, { draft, roomId, priceList }, OPTIONS);
  await screen.findByLabelText('Length');

  return async function submitRoom() {
    await pressButton(/^(Add|Update) room/);
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    return upsertRoom(draft, onClose.mock.lastCall[0]);
  };
}

async function chooseTile(buttonName, productName) {
  await pressButton(buttonName);
  await screen.findByLabelText('Search products');
  await pressButton(productName);
  await screen.findByLabelText('Length');
}

const listAreas = ({ lines }) => lines.map(({ measurement }) => measurement.area);

test('adds two bathrooms with a door, a floor and two wall bands', async () => {
  const submitRoom = await openRoomSheet(EMPTY_DRAFT);
  await pressButton('Bathroom');
  await fillFields({ Length: '8', Width: '5', Height: '8', 'Rooms like this': '2' });
  await pressButton('Add door');
  await chooseTile(/^Floor/, 'Statuario Gold');
  await chooseTile('Add wall band', 'Metro Navy');
  await fillFields({ 'Wall band 1 top': '3' });
  await chooseTile('Add wall band', 'Metro Milk');
  await screen.findByText('Add room · ₹12,900.00');

  expect(listAreas(await submitRoom())).toEqual(['80', '141', '240']);
});

test('skirting takes the floor’s tile and a height of 4 inches', async () => {
  const submitRoom = await openRoomSheet(BATHROOM_DRAFT, 'room-1');
  await screen.findByText('Statuario Gold');

  await pressButton('Add skirting');

  expect((await submitRoom()).lines[3]).toMatchObject({
    productId: 'product-1',
    measurement: { area: '8.6667' },
  });
});

test('a second room of a kind is numbered and takes the first one’s floor tile', async () => {
  const submitRoom = await openRoomSheet(BATHROOM_DRAFT);
  await fillFields({ Length: '6', Width: '5' });

  await pressButton('Bathroom');

  expect((await submitRoom()).lines[3]).toMatchObject({ roomName: 'Bathroom 2', productId: 'product-1' });
});

test('raising a band moves the start of the next', async () => {
  const submitRoom = await openRoomSheet(BATHROOM_DRAFT, 'room-1');

  await fillFields({ 'Wall band 1 top': '5' });

  expect(listAreas(await submitRoom())).toEqual(['40', '130', '78']);
});

test('removing a band leaves the next where it was', async () => {
  const submitRoom = await openRoomSheet(BATHROOM_DRAFT, 'room-1');

  await pressButton('Remove Wall band 1');

  expect(listAreas(await submitRoom())).toEqual(['40', '130']);
});

test('an unedited room is unchanged', async () => {
  const submitRoom = await openRoomSheet(BATHROOM_DRAFT, 'room-1');

  expect(await submitRoom()).toEqual({ rooms: BATHROOM_DRAFT.rooms, lines: BATHROOM_DRAFT.lines });
});

test('an alternative follows its line through a change of tile', async () => {
  const draft = buildRoomDraft(
    [buildMeasuredRoom()],
    [{}, { productId: 'milk', alternativeToLineId: 'line-1' }],
  );
  const submitRoom = await openRoomSheet(draft, 'room-1');

  await chooseTile(/^Floor/, 'Metro Navy');

  const [mainLine, alternative] = (await submitRoom()).lines;
  expect(mainLine).toMatchObject({ id: alternative.alternativeToLineId, productId: 'navy' });
});

test('the error of a band above the ceiling clears when the ceiling is raised', async () => {
  await openRoomSheet(BATHROOM_DRAFT, 'room-1');
  await fillFields({ 'Wall band 2 top': '9' });
  await pressButton(/^Update room/);
  await screen.findByText('This is above the ceiling');

  await fillFields({ Height: '10' });

  await waitForTextRemoval('This is above the ceiling');
  expect(screen.getByLabelText('Wall band 2 top')).toHaveDisplayValue('9');
});

test.each([
  [{ Length: '', Width: '' }, 'Required'],
  [{ 'Door 1 height': '9' }, 'This is above the ceiling'],
])('the input %j shows "%s" once, below its row', async (textByLabel, message) => {
  await openRoomSheet(BATHROOM_DRAFT, 'room-1');
  await pressButton('Add door');
  await fillFields(textByLabel);

  await pressButton(/^Update room/);

  expect(await screen.findAllByText(message)).toHaveLength(1);
});

test('a room without a tile is not added', async () => {
  await openRoomSheet(EMPTY_DRAFT);
  await pressButton('Kitchen');

  await pressButton('Add room');

  expect(await screen.findByText('Choose a tile for the floor or another surface')).toBeOnTheScreen();
});

describe('switching the unit', () => {
  const draft = buildRoomDraft([buildMeasuredRoom({ length: buildDimension(10, 4) })], [{}]);

  test('converts the dimensions', async () => {
    await openRoomSheet(draft, 'room-1');

    await pressTab('Metres');

    expect(await screen.findByText('Floor · 4.8 m²')).toBeOnTheScreen();
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('3.1496');
  });

  test('and back restores what was typed', async () => {
    const submitRoom = await openRoomSheet(draft, 'room-1');

    for (const tabName of ['Metres', 'Feet', 'Ft and in']) await pressTab(tabName);

    expect((await submitRoom()).rooms).toEqual(draft.rooms);
  });
});

describe('the tile picker', () => {
  const props = { priceList, lines: [{ productId: 'product-1' }] };

  test('lists the quote’s tiles first, with prices', async () => {
    renderSheet(TilePickerSheet, props, OPTIONS);

    await screen.findByText('Metro Milk');
    expect(screen.root).toHaveTextContent(/In this quote.*Statuario Gold.*₹1,000 \/ box.*Catalogue.*Metro/);
  });

  test('closes with several tiles after Select several', async () => {
    const { onClose } = renderSheet(TilePickerSheet, { ...props, maxCount: 5 }, OPTIONS);
    await pressButton('Select several');
    await pressElement('checkbox', 'Metro Navy');
    await pressElement('checkbox', 'Metro Milk');

    await pressButton('Add 2 products');

    await waitFor(() => expect(onClose).toHaveBeenCalledWith(PRODUCTS.slice(1)));
  });
});

test('offers no tile from a list whose currency is no longer the draft’s', async () => {
  await openRoomSheet({ ...BATHROOM_DRAFT, currency: 'AED' }, BATHROOM_DRAFT.rooms[0].id);

  await pressButton('Add skirting');

  expect(await screen.findByText(/^Retail is now in INR, and this quote is in AED/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Skirting height')).not.toBeOnTheScreen();
});
