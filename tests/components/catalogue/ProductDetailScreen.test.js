import { ProductDetailScreen } from '../../../screens/catalogue/ProductDetailScreen.js';
import {
  buildPriceList,
  buildProduct,
  fireEvent,
  renderScreen,
  screen,
} from '../../helpers/components/index.js';

test('scrolling replaces the floating Back button with a header that names the product', async () => {
  const catalogue = {
    getProduct: async () => buildProduct(),
    listProducts: async () => [buildProduct()],
    listPriceLists: async () => [buildPriceList()],
    findSimilarProducts: async () => [],
  };
  renderScreen(ProductDetailScreen, { params: { productId: 'product-1' }, services: { catalogue } });

  fireEvent.scroll(await screen.findByText('₹1,000'), { nativeEvent: { contentOffset: { y: 300 } } });

  expect(screen.getAllByRole('heading', { name: 'Statuario Gold' })).toHaveLength(2);
  expect(screen.getAllByRole('button', { name: 'Back' })).toHaveLength(1);
});
