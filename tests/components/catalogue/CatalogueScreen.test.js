import { act } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { CatalogueScreen } from '../../../screens/catalogue/CatalogueScreen.js';
import { api } from '../../../store/api.js';
import { preferencesChanged } from '../../../store/preferencesSlice.js';
import {
  buildPriceList,
  buildProduct,
  chooseOption,
  fillFields,
  fireEvent,
  pressButton,
  pressElement,
  renderScreen,
  screen,
  waitFor,
} from '../../helpers/components/index.js';

const PRODUCTS = [
  buildProduct({ id: 'calacatta', code: 'A-1', name: 'Calacatta Oro', tags: ['Floor', 'Marble'] }),
  buildProduct({ id: 'metro', code: 'A-2', name: 'Metro Navy', tags: ['Wall', 'Pool'] }),
  buildProduct({ id: 'oak', code: 'A-3', name: 'Natural Oak', tags: ['Floor', 'Wood'] }),
];
const priceList = buildPriceList({ prices: { calacatta: '1480.00', oak: '720.00' } });

/** FlashList recycles its cells, so the order of the elements is not that of the products. */
const listProductIds = () => screen.UNSAFE_getByProps({ numColumns: 4 }).props.data.map(({ id }) => id);

let catalogue;
let store;

beforeEach(async () => {
  catalogue = { listProducts: async () => PRODUCTS, listPriceLists: async () => [priceList] };
  ({ store } = renderScreen(CatalogueScreen, { company: { areaUnit: 'sqft' }, services: { catalogue } }));
  await screen.findByRole('button', { name: 'Prices: Retail' });
});

test.each([
  ['Calacatta Oro', /₹95\.48 \/ sq ft₹1,480 \/ box/],
  ['Metro Navy', /No price/],
])('the card of %s shows %s', async (name, expectedText) => {
  expect(await screen.findByRole('button', { name })).toHaveTextContent(expectedText);
});

test('names the corrected word', async () => {
  await fillFields({ 'Search the catalogue': 'calcatta' });

  expect(await screen.findByText('Showing results for calacatta')).toBeOnTheScreen();
  expect(listProductIds()).toEqual(['calacatta']);
});

test.each([
  [['Floor', 'Wood'], ['oak']],
  [['Pool'], ['metro']],
])('the tags %j select %j', async (tags, expectedIds) => {
  await pressButton('Tags');

  for (const tag of tags) await pressElement('checkbox', new RegExp(`^${tag}, `));
  await pressButton('Show 1 product');

  expect(listProductIds()).toEqual(expectedIds);
});

test('filters by the rate in the user’s unit', async () => {
  await pressButton('Price');

  await fillFields({ 'Highest rate': '50' });
  await pressButton('Show 1 product');

  await screen.findByRole('button', { name: 'Up to ₹50 / sq ft' });
  expect(listProductIds()).toEqual(['oak']);
});

test('rejects a highest rate below the lowest', async () => {
  await pressButton('Price');

  await fillFields({ 'Lowest rate': '90', 'Highest rate': '50' });
  await pressButton('Show products');

  expect(await screen.findByText('Enter at least the lowest rate')).toBeOnTheScreen();
});

test('sorts by price, with unpriced products last', async () => {
  await chooseOption('Sort', 'Lowest price');

  await screen.findByRole('button', { name: 'Sort: Lowest price' });
  expect(listProductIds()).toEqual(['oak', 'calacatta', 'metro']);
});

test('scrolling hides the title and keeps the search field', async () => {
  const size = { width: 400, height: 900 };
  const nativeEvent = { contentOffset: { x: 0, y: 200 }, contentSize: size, layoutMeasurement: size };

  fireEvent.scroll(await screen.findByText('Natural Oak'), { nativeEvent });

  expect(screen.queryByRole('heading', { name: 'Catalogue' })).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Search the catalogue')).toBeOnTheScreen();
});

test('shows no filter chips for an empty catalogue', async () => {
  catalogue.listProducts = async () => [];

  store.dispatch(api.util.invalidateTags(['Product']));

  await screen.findByText('No products yet');
  expect(screen.queryByRole('button', { name: 'Brand' })).not.toBeOnTheScreen();
});

test('keeps the scroll offset when the prices reload', async () => {
  ScrollView.prototype.scrollTo.mockClear();
  catalogue.listPriceLists = async () => [buildPriceList({ prices: { oak: '800.00' } })];

  store.dispatch(api.util.invalidateTags(['PriceList']));

  await screen.findByText('₹800 / box');
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('scrolls to the top when the search changes', async () => {
  ScrollView.prototype.scrollTo.mockClear();

  await fillFields({ 'Search the catalogue': 'oak' });

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: 0, y: 0, animated: false }),
  );
});

test('uses the user’s default price list when the remembered one has ended', async () => {
  const priceLists = [
    buildPriceList({ id: 'dealer', name: 'Dealer' }),
    buildPriceList({ id: 'ended', name: 'Monsoon', validTo: '2020-12-31' }),
    priceList,
  ];
  catalogue.listPriceLists = async () => priceLists;
  screen.unmount();
  ({ store } = renderScreen(CatalogueScreen, { services: { catalogue } }));

  await act(async () => store.dispatch(preferencesChanged({ priceListId: 'ended' })));

  expect(await screen.findByRole('button', { name: 'Prices: Retail' })).toBeOnTheScreen();
});
