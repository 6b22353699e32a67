import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { MatchResults } from '../../../components/search/MatchResults.js';
import { RoomPreviewScreen } from '../../../screens/rooms/RoomPreviewScreen.js';
import { ServiceError } from '../../../services/ServiceError.js';
import {
  buildDeck,
  buildPriceList,
  buildProduct,
  chooseOption,
  createDeferred,
  pressButton,
  pressElement,
  pressTab,
  renderComponent,
  renderScreen,
  screen,
  waitFor,
} from '../../helpers/components/index.js';

const PRODUCTS = [
  buildProduct({ id: 'oak', name: 'Natural Oak', sizeMm: { w: 200, h: 1200 }, thumbnailUrl: 'oak.jpg' }),
  buildProduct({ id: 'kota', name: 'Kota Classic', sizeMm: { w: 600, h: 600 }, thumbnailUrl: 'kota.jpg' }),
  buildProduct({ id: 'metro', name: 'Metro Navy', thumbnailUrl: 'metro.jpg' }),
];
const OAK_FLOOR = {
  productId: 'oak',
  layout: 'straight',
  isTurned: false,
  jointWidthMm: 2,
  jointColour: 'grey',
};
const catalogue = {
  listProducts: async () => PRODUCTS,
  listPriceLists: async () => [buildPriceList()],
  findSimilarProducts: async () => ['metro'],
};

const buildPicture = (uri, missingImageProductIds = []) => ({ uri, missingImageProductIds });
const getPictureUri = () => screen.getByLabelText(/^Bathroom with/).props.source.uri;
const listTileNames = () =>
  screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel.split(',')[0]);

let renderRoom;

function renderPreview(params = { design: { sceneId: 'bathroom', surfaces: { floor: OAK_FLOOR } } }) {
  return renderScreen(RoomPreviewScreen, { params, services: { catalogue, rooms: { renderRoom } } });
}

async function openPreview() {
  renderPreview();
  await screen.findByLabelText('Bathroom with Natural Oak');
}

function expectRenderedDesign(design) {
  return waitFor(() => expect(renderRoom.mock.lastCall[0].design).toMatchObject(design));
}

beforeEach(() => {
  renderRoom = jest.fn(async ({ design }) => buildPicture(design.surfaces.floor?.productId));
});

test('lays the product of productId on its default surface', async () => {
  renderPreview({ productId: 'oak' });

  await expectRenderedDesign({ sceneId: 'livingRoom', surfaces: { floor: { productId: 'oak' } } });
});

test('a tap in the picture selects the surface that the next tile is laid on', async () => {
  await openPreview();

  act(() => fireGestureHandler(getByGestureTestId('room-tap'), [{ state: State.ACTIVE, x: 525, y: 120 }]));
  await pressElement('radio', /^Metro Navy/);

  await expectRenderedDesign({ surfaces: { floor: OAK_FLOOR, feature: { productId: 'metro' } } });
});

test('a change of tile makes one request and keeps the order of the strip, similar tiles first', async () => {
  await openPreview();
  await waitFor(() => expect(listTileNames()).toEqual(['Natural Oak', 'Metro Navy', 'Kota Classic']));

  await pressElement('radio', /^Kota Classic/);

  await waitFor(() => expect(getPictureUri()).toBe('kota'));
  expect(renderRoom).toHaveBeenCalledTimes(2);
  expect(listTileNames()).toEqual(['Natural Oak', 'Metro Navy', 'Kota Classic']);
});

describe('with a slow reply', () => {
  let slowReply;

  beforeEach(async () => {
    await openPreview();
    slowReply = createDeferred();
    renderRoom.mockReturnValueOnce(slowReply.promise);
    await pressElement('radio', /^Kota Classic/);
    await screen.findByText('Laying tiles…');
  });

  test('keeps the last picture meanwhile', () => {
    expect(getPictureUri()).toBe('oak');
  });

  test('keeps the picture of a newer choice', async () => {
    await pressElement('radio', /^Metro Navy/);
    await waitFor(() => expect(getPictureUri()).toBe('metro'));

    await act(async () => slowReply.resolve(buildPicture('kota')));
    await pressTab('Walls');

    expect(getPictureUri()).toBe('metro');
  });
});

test('applies the layout, the turn and the joint', async () => {
  await openPreview();

  await chooseOption('Layout', 'Herringbone');
  await pressButton('Turn');
  await pressButton('2 mm joint');
  await pressTab('5');
  await pressElement('radio', 'Charcoal');

  await expectRenderedDesign({
    surfaces: { floor: { layout: 'herringbone', isTurned: true, jointWidthMm: 5, jointColour: 'charcoal' } },
  });
});

test('disables herringbone for a square tile', async () => {
  await openPreview();
  await pressElement('radio', /^Kota Classic/);

  await pressButton('Layout: Straight');

  expect(await screen.findByRole('radio', { name: 'Herringbone' })).toBeDisabled();
});

test('keeps the tile when the scene changes', async () => {
  await openPreview();

  await chooseOption('Room', 'Kitchen');

  await expectRenderedDesign({ sceneId: 'kitchen', surfaces: { floor: OAK_FLOOR } });
});

test('passes the source deck to Compare', async () => {
  const { onNavigate } = renderPreview({ productId: 'oak', deckId: 'deck-1' });

  await pressButton('Compare');

  expect(onNavigate).toHaveBeenCalledWith(
    'Compare',
    expect.objectContaining({ productId: 'oak', deckId: 'deck-1' }),
  );
});

test('Save to deck stores the room and returns to the deck’s editor', async () => {
  const decks = { getDeck: async () => buildDeck(), addProduct: jest.fn().mockResolvedValue(buildDeck()) };
  const { onNavigate } = renderScreen(RoomPreviewScreen, {
    params: { productId: 'oak', deckId: 'deck-1' },
    services: { catalogue, decks, rooms: { renderRoom } },
  });

  await pressButton('Save to deck');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('DeckEditor', { deckId: 'deck-1' }));
  expect(decks.addProduct.mock.lastCall[0].room).toMatchObject({ surfaces: { floor: { productId: 'oak' } } });
});

test('Retry repeats a failed render', async () => {
  renderRoom.mockRejectedValueOnce(new ServiceError('unconfirmed', 'renderRoom timed out'));
  renderPreview();

  await pressButton('Retry');

  await waitFor(() => expect(getPictureUri()).toBe('oak'));
});

test('names a product that has no image', async () => {
  renderRoom.mockResolvedValue(buildPicture('plain', ['oak']));

  renderPreview();

  expect(await screen.findByText(/^Natural Oak has no image/)).toBeOnTheScreen();
});

test('photo results open the best match in a room', async () => {
  const matches = [
    { productId: 'kota', score: 0.9 },
    { productId: 'oak', score: 0.2 },
  ];
  const { onNavigate } = renderComponent(
    <MatchResults matchRequest={{ data: { matches, photoIssue: null } }} />,
    {
      services: { catalogue },
    },
  );

  await pressButton('See it in a room');

  expect(onNavigate).toHaveBeenCalledWith('RoomPreview', { productId: 'kota' });
});
