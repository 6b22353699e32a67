import {
  buildLeadSearchTokens,
  buildQueryTokens,
  buildQuoteSearchTokens,
  buildSearchTokens,
  normalizeLeadSearchText,
  splitSearchWords,
} from '../../domain/common/searchTokens.js';

test.each([
  ['  Crème  BRÛLÉE ', ['creme', 'brulee']],
  ['D’Souza & Sons (Pvt.)', ['dsouza', 'sons', 'pvt']],
  ['Q-2627/0001', ['q', '2627', '0001']],
  ['शर्मा निवास', ['शर्मा', 'निवास']],
  [' - ', []],
])('splits %j into %j', (text, expectedWords) => {
  expect(splitSearchWords(text)).toEqual(expectedWords);
});

test('stores each word prefix once', () => {
  expect(buildSearchTokens(['Oak', 'Oat'])).toEqual(['o', 'oa', 'oak', 'oat']);
});

test('skips empty fields', () => {
  expect(buildSearchTokens(['Oak', null, '', 'Oat'])).toEqual(['o', 'oa', 'oak', 'oat']);
});

test('never splits a surrogate pair', () => {
  expect(buildSearchTokens(['🏠a'])).toEqual(['🏠', '🏠a']);
});

test('stores at most 400 tokens', () => {
  const words = Array.from({ length: 500 }, (_, index) => `word${index}`);

  expect(buildSearchTokens(words)).toHaveLength(400);
});

test.each([
  ['lake Banyan', ['banyan', 'lake']],
  ['Q-2627-0142', ['0142', '2627', 'q']],
  ['', []],
])('orders the query tokens of %j with the most selective first', (searchText, expectedTokens) => {
  expect(buildQueryTokens(searchText)).toEqual(expectedTokens);
});

test.each(['Q-2627-0142', '142', 'CAFE', 'thiruvananthapuram café'])('finds a quote by %j', (searchText) => {
  const quote = { number: 'Q-2627-0142', clientName: 'Café Verde', siteName: 'Thiruvananthapuram' };

  expect(buildQuoteSearchTokens(quote)).toEqual(expect.arrayContaining(buildQueryTokens(searchText)));
});

test('indexes a quote that has no number', () => {
  expect(buildQuoteSearchTokens({ number: null, clientName: 'Om', siteName: '' })).toEqual(['o', 'om']);
});

test.each(['meh', 'studio asha', '90000 00001'])('finds a lead by %j', (searchText) => {
  const lead = { name: 'Asha Mehta', company: 'Banyan Studio', phone: '+91 90000-00001' };

  expect(buildLeadSearchTokens(lead)).toEqual(expect.arrayContaining(buildQueryTokens(searchText)));
});

test.each(['098765 43210', '+91 98765-43210', '9876543210', '43210'])(
  'finds a lead after each keystroke of %j',
  (text) => {
    const tokens = buildLeadSearchTokens({ name: 'Asha', company: null, phone: '+919876543210' });
    const prefixes = [...text].map((_, index) => text.slice(0, index + 1).trim());

    const queryTokens = prefixes.map(normalizeLeadSearchText).flatMap(buildQueryTokens);

    expect(queryTokens.filter((token) => !tokens.includes(token))).toEqual([]);
  },
);
