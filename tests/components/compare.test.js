import { MatchResults } from '../../components/search/MatchResults.js';
import { placeTile } from '../../domain/rooms/designs.js';
import { CompareScreen } from '../../screens/rooms/CompareScreen.js';
import { ServiceError } from '../../services/ServiceError.js';
import { api } from '../../store/api.js';
import {
  buildPriceList,
  buildProduct,
  pressButton,
  pressElement,
  renderComponent,
  renderScreen,
  screen,
  waitFor,
} from '../helpers/components/index.js';

const buildTile = (id, overrides) => buildProduct({ id, code: id, thumbnailUrl: `${id}.jpg`, ...overrides });
const PRODUCTS = [
  buildTile('product-1'),
  buildTile('product-2', { finish: 'Matt' }),
  buildTile('product-3', { name: 'Natural Oak' }),
  buildTile('product-4', { name: 'Kota Blue', thumbnailUrl: null }),
];
const DESIGN = placeTile({ sceneId: 'livingRoom', surfaces: {} }, 'floor', PRODUCTS[0]);
const IMAGE = { uri: 'data:image/jpeg;base64,AAAA', missingImageProductIds: [] };

const catalogue = {
  listProducts: async () => PRODUCTS,
  listPriceLists: async () => [buildPriceList()],
  findSimilarProducts: async () => ['product-2'],
};

function renderCompare(renderRoom = jest.fn().mockResolvedValue(IMAGE), sourceParams = {}) {
  return renderScreen(CompareScreen, {
    params: { design: DESIGN, surfaceId: 'floor', ...sourceParams },
    services: {
      catalogue: { ...catalogue },
      rooms: {
        renderRoom,
        exportImage: jest.fn().mockResolvedValue({ url: 'room.jpg', fileName: 'Room.jpg' }),
      },
      mediaStore: { get: async (url, fileName) => ({ fileName }) },
      device: { files: { shareFile: jest.fn() } },
    },
  });
}

test('shows the tile in its room, with its rate', async () => {
  renderCompare();

  expect(
    await screen.findByRole('button', { name: 'See Statuario Gold in the whole room' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/₹694\.44/)).toBeOnTheScreen();
});

test('opens the whole room with the source deck', async () => {
  const sourceParams = { deckId: 'deck-1', productId: 'product-1' };
  const { onNavigate } = renderCompare(async () => IMAGE, sourceParams);

  await pressButton(/in the whole room/);

  expect(onNavigate).toHaveBeenCalledWith('RoomPreview', {
    design: DESIGN,
    surfaceId: 'floor',
    ...sourceParams,
  });
});

test('adds a tile to the source quote’s room without a draft picker', async () => {
  const { navigationRef } = renderCompare(async () => IMAGE, {
    quoteRoom: { routeName: 'Previous', roomId: 'room-1' },
  });

  await pressButton('Add Statuario Gold to quote');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Previous',
    params: { roomPreview: { design: DESIGN, roomId: 'room-1' } },
  });
});

test('offers no fourth tile until one is removed', async () => {
  renderCompare();
  await pressButton('Compare with Statuario Gold, 600 × 1200 · Matt');
  await pressButton('Add a tile');
  await pressButton(/^Natural Oak/);
  await screen.findByRole('button', { name: 'Remove Natural Oak' });
  expect(screen.queryByRole('button', { name: 'Add a tile' })).not.toBeOnTheScreen();

  await pressButton('Remove Natural Oak');

  expect(await screen.findByRole('button', { name: /^Compare with Natural Oak/ })).toBeOnTheScreen();
});

test('the picker names each finish, and marks the tile with no image', async () => {
  renderCompare();

  await pressButton('Add a tile');

  expect(await screen.findByRole('button', { name: '600 × 1200 · Matt' })).toBeOnTheScreen();
  expect(screen.getAllByText('600 × 1200 · Polished · Aurelia')).toHaveLength(2);
  expect(screen.getByText('No image')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Kota Blue' })).not.toBeOnTheScreen();
});

test('photo results name each finish, also at low confidence', async () => {
  const data = [
    { productId: 'product-1', score: 0.9 },
    { productId: 'product-2', score: 0.3 },
  ];

  renderComponent(<MatchResults matchRequest={{ data: { matches: data, photoIssue: null } }} />, {
    services: { catalogue },
  });

  expect(await screen.findByText(/600 × 1200 · Polished/)).toBeOnTheScreen();
  expect(screen.getByText(/600 × 1200 · Matt/)).toBeOnTheScreen();
});

test('Retry loads a picture that failed', async () => {
  renderCompare(
    jest.fn().mockRejectedValueOnce(new ServiceError('unconfirmed', 'Timed out')).mockResolvedValue(IMAGE),
  );

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: /in the whole room/ })).toBeOnTheScreen();
});

test('shows a notice when the tile has no image', async () => {
  renderCompare(async () => ({ ...IMAGE, missingImageProductIds: ['product-1'] }));

  expect(await screen.findByText(/has no image yet/)).toBeOnTheScreen();
});

test('renders again when the product changes', async () => {
  const { services, store } = renderCompare();
  await screen.findByRole('button', { name: /in the whole room/ });
  services.catalogue.listProducts = async () => [{ ...PRODUCTS[0], version: 2 }];

  store.dispatch(api.util.invalidateTags(['Product']));

  await waitFor(() => expect(services.rooms.renderRoom).toHaveBeenCalledTimes(2));
});

describe('sharing', () => {
  let services;

  beforeEach(async () => {
    ({ services } = renderCompare());
    await pressButton(/^Compare with/);
    await pressButton('Share');
  });

  async function shareImage() {
    await pressButton('Share image');
    await waitFor(() =>
      expect(services.device.files.shareFile).toHaveBeenCalledWith({ fileName: 'Room.jpg' }),
    );
    return services.rooms.exportImage.mock.lastCall[0];
  }

  test('sends each design, and no prices by default', async () => {
    expect(await shareImage()).toMatchObject({
      designs: [DESIGN, { surfaces: { floor: { productId: 'product-2' } } }],
      priceListId: null,
    });
  });

  test('includes prices when chosen', async () => {
    await pressElement('checkbox', 'Include prices');

    expect(await shareImage()).toMatchObject({ priceListId: 'price-list-1', areaUnit: 'm2' });
  });
});
