import { seedCompanySettings, seedDocuments } from '../helpers/backend.js';
import { buildProduct } from '../helpers/builders.js';
import { buildDeckItem, downloadDeck, seedDeck, seedPricedDeck } from '../helpers/deckExport.js';
import { extractPdfPages, listOverlappingWords, listPdfFontNames } from '../helpers/pdfText.js';
import { extractSlideTexts, parsePptxParts } from '../helpers/pptxText.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';

let owner;

beforeEach(async () => {
  owner = await seedQuotePrerequisites();
  await seedDeck();
});

describe.each([
  ['exportDeckPdf', extractPdfPages],
  ['exportDeckPptx', extractSlideTexts],
])('%s', (functionName, extractTexts) => {
  const exportSlideTexts = async () => extractTexts(await downloadDeck(functionName, owner));

  test('has a cover, the products in position order, an overview and a contact slide', async () => {
    await seedDocuments('Product', [buildProduct({ id: 'product-2', name: 'Natural Oak' })]);
    await seedDeck({
      items: [buildDeckItem({ position: 1 }), buildDeckItem({ productId: 'product-2', note: 'Bedrooms' })],
    });

    expect(await exportSlideTexts()).toEqual([
      expect.stringMatching(/Lakeview villa selection.*Banyan Design Studio/),
      expect.stringMatching(/Natural Oak.*Bedrooms/),
      expect.stringMatching(/Aurelia Statuario Gold.*600 × 1200 mm.*Polished.*AU-1001.*Stone & Tile Company/),
      expect.stringMatching(/Overview.*Natural Oak.*Statuario Gold.*600 × 1200 mm · Polished/),
      expect.stringMatching(/Asha Mehta.*user-1@example.com/),
    ]);
  });

  test('shows no price without a price list', async () => {
    expect((await exportSlideTexts()).join(' ')).not.toMatch(/₹|price/i);
  });

  test.each([
    ['₹1,23,456.50 per box', { 'product-1': '123456.50' }],
    ['Price on request', {}],
  ])('shows "%s" for the prices %j', async (expected, prices) => {
    await seedPricedDeck({ prices });

    expect((await exportSlideTexts())[1]).toContain(expected);
  });

  test.each([
    ['No longer available', { active: false }],
    ['No image', { imageUrls: ['products/product-1/0123456789abcdef.jpg'] }],
  ])('shows "%s" for the product %j', async (expected, productOverrides) => {
    await seedDocuments('Product', [buildProduct(productOverrides)]);

    expect((await exportSlideTexts())[1]).toContain(expected);
  });

  test('continues a note of 5,000 characters without losing a word', async () => {
    const words = Array.from({ length: 500 }, (_, index) => `word${10000 + index}`);
    await seedDeck({ items: [buildDeckItem({ note: `${words.join(' ')}.` })] });

    const slideTexts = await exportSlideTexts();

    expect(slideTexts[2]).toContain('Note, continued');
    expect(slideTexts.join(' ').match(/word\d+/g)).toEqual(words);
  });
});

test('writes well-formed XML for markup and control characters', async () => {
  await seedCompanySettings({ name: 'Stone & Tile' });
  await seedDeck({
    title: '<A>\u0002\uFFFF',
    items: [buildDeckItem({ note: 'Hall\u000Band\u0002<b>रसोई</b>' })],
  });

  const pptxBytes = await downloadDeck('exportDeckPptx', owner);

  expect(parsePptxParts(pptxBytes)['docProps/app.xml']).toContainEqual({
    name: 'Company',
    attributes: {},
    text: 'Stone & Tile',
  });
  expect(extractSlideTexts(pptxBytes)[1]).toContain('Hall and <b>रसोई</b>');
});

test('marks only the Arabic paragraph of a note as right to left in the PPTX', async () => {
  await seedDeck({ items: [buildDeckItem({ note: 'Kitchen\nمطبخ Statuario' })] });

  const elements = parsePptxParts(await downloadDeck('exportDeckPptx', owner))['ppt/slides/slide2.xml'];

  expect(elements.filter(({ attributes }) => attributes.rtl === '1')).toHaveLength(1);
});

test('embeds a font for each script in the PDF', async () => {
  await seedDeck({ clientName: 'शर्मा પટેલ முருகன்' });

  expect(listPdfFontNames(await downloadDeck('exportDeckPdf', owner))).toEqual(
    expect.arrayContaining([
      'NotoSansDevanagari-Regular',
      'NotoSansGujarati-Regular',
      'NotoSansTamil-Regular',
    ]),
  );
});

test('fits names of 200 characters without overlap', async () => {
  const name = 'Long name '.repeat(20);
  await seedCompanySettings({ name, address: name });
  await seedDocuments('Product', [buildProduct({ name, brand: name, finish: name })]);
  await seedDeck({ title: name, clientName: name, items: [buildDeckItem({ note: name.repeat(5) })] });

  expect(listOverlappingWords(await downloadDeck('exportDeckPdf', owner))).toEqual([]);
});
