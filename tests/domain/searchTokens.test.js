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

describe('lead search', () => {
  function isLeadFound(fields, searchText) {
    const tokens = buildLeadSearchTokens({ name: 'Asha', ...fields });
    return buildQueryTokens(normalizeLeadSearchText(searchText)).every((token) => tokens.includes(token));
  }

  test.each([
    ['souza', { name: "D'Souza" }],
    ['D’Souza', { name: 'D Souza' }],
    ['AK Sharma', { name: 'A.K. Sharma' }],
    ['AK Sharma', { name: 'A. K. Sharma' }],
    ['A.K. Sharma', { name: 'AK Sharma' }],
    ['hitech', { company: 'Hi-Tech Builders' }],
    ['\u202a+91 98765\u201143210\u202c', { phone: '+919876543210' }],
    ['0091 98765 43210', { phone: '+919876543210' }],
    ['४३२१०', { phone: '+919876543210' }],
    ['6789', { phone: '+912223456789 ext. 12' }],
    ['bandra', { siteAddress: '4 Hill Road, Bandra West' }],
  ])('%j finds %j', (searchText, fields) => {
    expect(isLeadFound(fields, searchText)).toBe(true);
  });

  test.each([3, 4, 5, 6, 7, 8, 9, 10])('finds a number by its last %i digits', (digitCount) => {
    const phone = '+919000000001';

    expect(isLeadFound({ phone }, phone.slice(-digitCount))).toBe(true);
  });

  test('does not ignore the leading zeros of an ending', () => {
    expect(isLeadFound({ phone: '+919876543210' }, '0000210')).toBe(false);
  });
});
