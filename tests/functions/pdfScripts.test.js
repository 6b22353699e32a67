import { seedDocuments, seedQuote } from '../helpers/backend.js';
import { buildLead } from '../helpers/builders.js';
import { extractPdfText, listPdfFontNames, listWordsOnLine } from '../helpers/pdfText.js';
import { downloadQuotePdf, seedQuotePrerequisites } from '../helpers/quoteExport.js';

let owner;

beforeAll(async () => {
  owner = await seedQuotePrerequisites();
});

async function exportWithClientName(clientName) {
  await seedDocuments('Lead', [buildLead({ name: clientName })]);
  await seedQuote({ clientName, number: 'Q-2627-0001' });
  return downloadQuotePdf(owner);
}

// A character with no glyph is not extracted. These names have no vowel sign that shaping would reorder.
describe.each([
  ['Arabic', 'عمر'],
  ['Bengali', 'কমল'],
  ['Devanagari', 'कमल'],
  ['Gujarati', 'કમલ'],
  ['Gurmukhi', 'ਕਮਲ'],
  ['Kannada', 'ಕಮಲ'],
  ['Malayalam', 'കമല'],
  ['Oriya', 'କମଲ'],
  ['SC', '田中さくら'],
  ['Tamil', 'கமலா'],
  ['Telugu', 'కమల'],
])('a client name in Noto Sans %s', (familySuffix, name) => {
  let pdfBytes;

  beforeAll(async () => {
    pdfBytes = await exportWithClientName(`M/s ${name}`);
  });

  test('is printed', () => {
    expect(extractPdfText(pdfBytes)).toContain(`M/s ${name}`);
  });

  test('embeds only that extra font', () => {
    expect(listPdfFontNames(pdfBytes).sort()).toEqual([
      'NotoSans-Regular',
      'NotoSans-SemiBold',
      `NotoSans${familySuffix}-SemiBold`,
    ]);
  });
});

test.each([
  ['accented letters, which the font subset lacks', 'Café Łódź', 'Café Łódź'],
  ['a script with no font in Latin letters', '김민준 Studio', 'GimMinJun Studio'],
  ['a symbol with no glyph as its plain form', '≥ 10 ㎡, ⌀ 6', '>= 10 m2, Ø 6'],
  ['no emoji', 'Oak❤️👍🏽👨‍👩‍👧🇮🇳✔wood', 'Oakwood'],
])('prints %s', async (_, clientName, expectedText) => {
  expect(extractPdfText(await exportWithClientName(clientName))).toContain(expectedText);
});

// Each Arabic word is one letter here, because poppler reports the letters of a word in visual order.
test.each([
  ['an Arabic name from right to left', 'ع Alpha م 12', ['12', 'م', 'Alpha', 'ع']],
  ['the Arabic words of a Latin name from right to left', 'Alpha ع م Tiles', ['Alpha', 'م', 'ع', 'Tiles']],
  ['a wrapped line in the direction of its paragraph', `ع ${'W'.repeat(14)} Alpha م`, ['م', 'Alpha']],
])('orders %s', async (_, clientName, expectedWords) => {
  const words = listWordsOnLine(await exportWithClientName(clientName), 'Alpha');

  expect(words.slice(0, expectedWords.length)).toEqual(expectedWords);
});
