import { buildDefaultDesign } from '../../domain/rooms/designs.js';
import {
  buildDeck,
  buildProduct,
  COMMIT_URL_PATTERN,
  findDocument,
  listDocuments,
  openPhone,
  seedCompany,
  seedDocuments,
} from '../helpers/services/index.js';

const NOTED_ITEMS = [{ productId: 'product-1', note: 'Lobby floor', position: 0 }];
const MERGED_ITEMS = [...NOTED_ITEMS, { productId: 'product-2', note: '', position: 1 }];

let phone;
let otherPhone;
let deck;

beforeEach(async () => {
  const [user] = await Promise.all([seedCompany(), seedDocuments('Deck', [buildDeck()])]);
  [phone, otherPhone] = await Promise.all([openPhone(user), openPhone(user)]);
  deck = await phone.services.decks.getDeck('deck-1');
});

const saveValues = (values) => phone.runMutation('saveDeck', { id: deck.id, record: deck, values });
const addOnOtherPhone = () =>
  otherPhone.runMutation('addToDeck', { deck, product: { id: 'product-2' } }).unwrap();

test('a stale save of the title keeps a product that another phone added', async () => {
  await addOnOtherPhone();

  await saveValues({ title: 'Hotel lobby', items: deck.items }).unwrap();

  expect(await findDocument('Deck/deck-1')).toMatchObject({
    title: 'Hotel lobby',
    items: [{ productId: 'product-1' }, { productId: 'product-2' }],
  });
});

test('a stale save of a note keeps a product that another phone added', async () => {
  await addOnOtherPhone();

  await saveValues({ items: NOTED_ITEMS }).unwrap();

  expect((await findDocument('Deck/deck-1')).items).toEqual(MERGED_ITEMS);
});

test('an addition from a cached list keeps a newer note', async () => {
  await saveValues({ items: NOTED_ITEMS }).unwrap();

  await addOnOtherPhone();

  expect((await findDocument('Deck/deck-1')).items).toEqual(MERGED_ITEMS);
});

test('the retry of a merged save whose response was lost keeps the other phone’s product', async () => {
  await addOnOtherPhone();
  const savePromise = saveValues({ items: NOTED_ITEMS });
  await (await phone.proxy.interceptRequest(COMMIT_URL_PATTERN)).deliverResponse();
  await phone.dropResponseInOutage(COMMIT_URL_PATTERN, savePromise);

  await saveValues({ items: NOTED_ITEMS }).unwrap();

  expect((await findDocument('Deck/deck-1')).items).toEqual(MERGED_ITEMS);
});

test('a stale save does not restore a deleted deck', async () => {
  await otherPhone.runMutation('deleteDeck', deck).unwrap();

  const { error } = await saveValues({ title: 'Hotel lobby' });

  expect(error.code).toBe('not-found');
  expect(await listDocuments('Deck')).toEqual([]);
});

test('a late deletion does not delete a newer save', async () => {
  const exchange = await phone.proxy.hangRequest(COMMIT_URL_PATTERN, () =>
    phone.runMutation('deleteDeck', deck),
  );
  await saveValues({ title: 'Hotel lobby' }).unwrap();

  await exchange.deliverResponse();

  expect(await listDocuments('Deck')).toMatchObject([{ title: 'Hotel lobby' }]);
});

test('an export of a version that is no longer stored is refused', async () => {
  await saveValues({ title: 'Hotel lobby' }).unwrap();

  const { error } = await otherPhone.runMutation('exportDeck', { deck, format: 'pdf' });

  expect(error.code).toBe('stale-version');
});

test('adding a listed product in a room stores the room and keeps a newer note', async () => {
  const product = buildProduct();
  const room = buildDefaultDesign(product);
  await saveValues({ items: NOTED_ITEMS }).unwrap();

  await otherPhone.runMutation('addToDeck', { deck, product, room }).unwrap();

  expect((await phone.services.decks.getDeck('deck-1')).items).toEqual([{ ...NOTED_ITEMS[0], room }]);
});

test.each([
  ['a null item', null],
  ['an invalid room', { ...NOTED_ITEMS[0], room: { sceneId: 'garage' } }],
])('a deck with %s is listed as unreadable', async (description, item) => {
  await seedDocuments('Deck', [buildDeck({ id: 'deck-2', items: [item], updatedAt: new Date(0) })]);

  const { items } = await phone.services.decks.listDecks({ ownerId: 'user-1' });

  expect(items).toMatchObject([{ title: 'Lakeview villa selection' }, { id: 'deck-2', isUnreadable: true }]);
});
