import { saveCompanyLogo } from '../../functions/company/saveCompanyLogo.js';
import { storeProducts } from '../../dev/seed/storeProducts.js';
import { firestore, mediaStore, seedCompanySettings, seedDocuments, seedQuote } from '../helpers/backend.js';
import { buildLead, buildProduct, buildQuoteLine } from '../helpers/builders.js';
import { createImage } from '../helpers/images.js';
import { countPdfImages, extractPdfPages, extractPdfText, listOverlappingWords } from '../helpers/pdfText.js';
import { downloadQuotePdf, seedQuotePrerequisites } from '../helpers/quoteExport.js';

const THREE_BOXES = { areaM2: '4.32', wastePct: '0', unitPrice: '840.05', discountPct: '10' };
const SQUARE_FEET = {
  areaM2: '14.3999712',
  wastePct: '0',
  measurement: { unit: 'sqft', area: '155', surfaces: [] },
};

function buildOneBoxLine(unitPrice) {
  return buildQuoteLine({ areaM2: '1', unitPrice });
}

describe('a one-line quote', () => {
  let text;

  beforeAll(async () => {
    const owner = await seedQuotePrerequisites();
    await seedQuote({ status: 'sent', number: 'Q-2627-0007', sentAt: new Date('2026-05-31T19:00Z') });
    text = extractPdfText(await downloadQuotePdf(owner));
  });

  test.each([
    'Stone & Tile Company',
    'Tax ID 24AAAAA0000A1Z5',
    'Number Q-2627-0007',
    'Date 1 Jun 2026',
    'Valid until 15 Jun 2099',
    'Banyan Design Studio',
    'Lake House',
    'Asha Mehta',
    '1 Statuario Gold 20 m² 16 boxes ₹1,000.00 ₹16,000.00',
    'Aurelia · AU-1001 + 10% waste 23.04 m²',
    '32 pieces',
    'Rate per box Amount',
    'Prices exclude GST.',
    'Half is payable with the order',
    'Account 000123456789',
    'Page 1 of 1',
  ])('prints %s', (expected) => {
    expect(text).toContain(expected);
  });
});

describe('a short quote', () => {
  let owner;

  beforeEach(async () => {
    owner = await seedQuotePrerequisites();
  });

  async function exportQuote(overrides) {
    await seedQuote(overrides);
    return downloadQuotePdf(owner);
  }

  test.each([
    [
      /₹2,268\.14 .* ₹2,268\.14 .* Total ₹4,536\.28/,
      { lines: [buildQuoteLine(THREE_BOXES), buildQuoteLine({ ...THREE_BOXES, id: 'line-2' })] },
    ],
    [
      /Subtotal ₹1,000\.05.* Overall discount 10% −₹100\.00.* Total ₹900\.05/,
      { lines: [buildOneBoxLine('1000.05')], discountPct: '10' },
    ],
    ['Total ₹1,23,456.50', { lines: [buildOneBoxLine('123456.50')] }],
    ['Total $14.00', { lines: [buildOneBoxLine('14.00')], currency: 'USD' }],
    ['21.6 m² 15 boxes', { lines: [buildQuoteLine({ areaM2: '21.6', wastePct: '0' })] }],
    ['48 m² 35 boxes', { lines: [buildQuoteLine({ areaM2: '48', wastePct: '5' })] }],
    ['155 sq ft 10 boxes', { lines: [buildQuoteLine(SQUARE_FEET)] }],
    [
      'Total ₹16,000.00 GST 18% ₹2,880.00 Amount payable ₹18,880.00',
      { status: 'sent', taxLabel: 'GST', taxRatePct: '18' },
    ],
    ['Date 1 Jun 2026', { updatedAt: new Date('2026-05-31T19:00Z') }],
    ['Lake View House', { siteName: 'Lake\u0002View\u000BHouse' }],
  ])('prints %s', async (expected, overrides) => {
    expect(extractPdfText(await exportQuote(overrides))).toMatch(expected);
  });

  test('embeds the logo and the thumbnail', async () => {
    const image = await createImage({ format: 'webp' });
    await seedCompanySettings({ logoUrl: await saveCompanyLogo({ mediaStore }, image) });
    await storeProducts({ firestore, mediaStore }, [{ product: buildProduct(), images: [image] }]);

    expect(countPdfImages(await exportQuote())).toBe(2);
  });

  test('prints a line whose image file is missing', async () => {
    const thumbnailUrl = 'products/product-1/0123456789abcdef-thumbnail.jpg';
    await seedDocuments('Product', [buildProduct({ thumbnailUrl })]);

    expect(extractPdfText(await exportQuote())).toContain('Statuario Gold');
  });

  test('shortens a site address that is longer than a page', async () => {
    await seedDocuments('Lead', [buildLead({ siteAddress: 'Lake Road\n'.repeat(500) })]);

    expect(extractPdfPages(await exportQuote())).toEqual([expect.stringContaining('Lake Road …')]);
  });
});

describe('60 lines with long names and long terms', () => {
  let pdfBytes;
  let pages;

  function countPerPage(text) {
    return pages.map((page) => page.split(text).length - 1);
  }

  beforeAll(async () => {
    const owner = await seedQuotePrerequisites();
    await seedCompanySettings({ quoteTerms: 'Shade varies between batches. '.repeat(160) });
    await seedDocuments('Product', [buildProduct({ name: `Statuario ${'rectified porcelain '.repeat(9)}` })]);
    const lines = Array.from({ length: 60 }, (_, index) =>
      buildQuoteLine({ id: `line-${index}`, roomName: 'Terrace' }),
    );
    await seedDocuments('Lead', [buildLead({ name: 'W'.repeat(150) })]);
    await seedQuote({ lines });
    pdfBytes = await downloadQuotePdf(owner);
    pages = extractPdfPages(pdfBytes);
  });

  test('states the amount payable on page 1', () => {
    expect(pages[0]).toContain('Amount payable ₹9,60,000.00');
  });

  test('prints the tax note on the page of the totals', () => {
    expect(countPerPage('Prices exclude GST.')).toEqual(countPerPage('Subtotal'));
  });

  test('prints every row', () => {
    expect(pages.join(' ').match(/Statuario/g)).toHaveLength(60);
  });

  test('prints all the terms', () => {
    expect(pages.join(' ').match(/Shade/g)).toHaveLength(160);
  });

  test('prints the total once', () => {
    expect(pages.join(' ').match(/Total ₹\S+/g)).toEqual(['Total ₹9,60,000.00']);
  });

  test('ends each row on the page where it starts', () => {
    expect(countPerPage('mm · Polished')).toEqual(countPerPage('Statuario'));
  });

  test('repeats the header on each page that has rows', () => {
    expect(countPerPage('Rate per box')).toEqual(countPerPage('Statuario').map(Math.sign));
  });

  test('numbers each page', () => {
    const patterns = pages.map((_, index) => ` Page ${index + 1} of ${pages.length}$`);

    expect(pages).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
  });

  test('leaves no page blank', () => {
    expect(pages).toEqual(pages.map(() => expect.stringMatching(/Statuario|Shade|Example Bank/)));
  });

  test('overlaps no words', () => {
    expect(listOverlappingWords(pdfBytes)).toEqual([]);
  });
});
