import { DeckCard } from '../../../components/decks/DeckCard.js';
import { useProductsById } from '../../../hooks/useCatalogue.js';
import { usePriceLists } from '../../../hooks/usePriceLists.js';
import {
  buildDeck,
  buildPriceList,
  buildProduct,
  pressButton,
  renderComponent,
  screen,
} from '../../helpers/components/index.js';

function LoadedDeckCard({ deck }) {
  const hasProducts = useProductsById().size > 0;
  return usePriceLists().selectedPriceList && hasProducts && <DeckCard deck={deck} />;
}

test('Create quote includes a product that is newer than the cached catalogue', async () => {
  const products = [buildProduct(), buildProduct({ id: 'product-2', name: 'Travertino' })];
  const items = products.map(({ id }, position) => ({ productId: id, note: '', position }));
  const catalogue = {
    listProducts: jest.fn().mockResolvedValueOnce([products[0]]).mockResolvedValue(products),
    listPriceLists: async () => [
      buildPriceList({ prices: { 'product-1': '1000.00', 'product-2': '500.00' } }),
    ],
  };
  renderComponent(<LoadedDeckCard deck={buildDeck({ items, leadId: null })} />, { services: { catalogue } });
  await pressButton(/^Actions for/);

  await pressButton('Create quote');

  expect(await screen.findByText('Product 1 of 2')).toBeOnTheScreen();
});
