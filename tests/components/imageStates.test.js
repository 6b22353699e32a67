import { ProductDetailScreen } from '../../screens/catalogue/ProductDetailScreen.js';
import { ImageViewerScreen } from '../../screens/media/ImageViewerScreen.js';
import { ServiceError } from '../../services/ServiceError.js';
import {
  buildProduct,
  fireEvent,
  pressButton,
  renderScreen,
  screen,
  waitFor,
} from '../helpers/components/index.js';

describe('the viewer', () => {
  beforeEach(() => {
    renderScreen(ImageViewerScreen, {
      params: { title: 'Lobby.jpg', urls: ['lobby'], initialIndex: 0 },
      services: { mediaStore: { renewImageSource: async () => ({ uri: 'renewed' }) } },
    });
  });

  const emitImageEvent = async (eventName) =>
    fireEvent(await screen.findByLabelText('Lobby.jpg'), eventName, { nativeEvent: {} });

  test('shows a spinner until the image loads', async () => {
    await screen.findByLabelText('Loading');

    await emitImageEvent('load');

    expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
  });

  test('offers Retry when the image also fails with a renewed token', async () => {
    await emitImageEvent('error');
    await waitFor(() => expect(screen.getByLabelText('Lobby.jpg').props.source).toEqual({ uri: 'renewed' }));
    await emitImageEvent('error');
    await screen.findByText('This image didn’t load.');

    await pressButton('Retry');

    expect(await screen.findByLabelText('Lobby.jpg')).toBeOnTheScreen();
  });
});

test('Retry loads the gallery of a product whose read failed', async () => {
  const { imageUrls, ...catalogueEntry } = buildProduct({ imageUrls: ['face-1'] });
  const catalogue = {
    listProducts: async () => [catalogueEntry],
    listPriceLists: async () => [],
    findSimilarProducts: async () => [],
    getProduct: jest
      .fn()
      .mockRejectedValueOnce(new ServiceError('unconfirmed', 'Timed out'))
      .mockResolvedValue({ ...catalogueEntry, imageUrls }),
  };
  renderScreen(ProductDetailScreen, { params: { productId: 'product-1' }, services: { catalogue } });
  await screen.findByText('The pictures didn’t load.');

  await pressButton('Retry');

  expect(await screen.findByLabelText('Statuario Gold, image 1 of 1')).toBeOnTheScreen();
});
