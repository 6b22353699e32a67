import path from 'node:path';
import { buildDeckItem, downloadDeck, seedDeck } from '../helpers/deckExport.js';
import { extractPdfPages } from '../helpers/pdfText.js';
import { parsePptxParts } from '../helpers/pptxText.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';

// Each of these notes takes three slides. The cover, the overview and the closing slide add three.
const NOTES_OF_300_SLIDES = Array(99).fill('a\n'.repeat(40));
let owner;

beforeAll(async () => {
  owner = await seedQuotePrerequisites();
});

async function exportNotes(functionName, notes) {
  await seedDeck({ items: notes.map((note, position) => buildDeckItem({ note, position })) });
  return downloadDeck(functionName, owner);
}

describe('a PPTX of five slides', () => {
  let parts;

  beforeAll(async () => {
    parts = parsePptxParts(await exportNotes('exportDeckPptx', ['', '']));
  });

  function listAttributeValues(partPath, attributeName) {
    return parts[partPath].flatMap(({ attributes }) => attributes[attributeName] ?? []);
  }

  test('declares a content type for exactly the parts that it has', () => {
    const partNames = Object.keys(parts)
      .filter((partPath) => /^\w.*\.xml$/.test(partPath))
      .map((partPath) => `/${partPath}`);

    expect(listAttributeValues('[Content_Types].xml', 'PartName').sort()).toEqual(partNames.sort());
  });

  test('has the target of every relationship', () => {
    const targetPaths = Object.keys(parts).flatMap((partPath) =>
      listAttributeValues(partPath, 'Target').map((target) => path.posix.join(partPath, '../..', target)),
    );

    expect(targetPaths).toContain('ppt/slides/slide4.xml');
    expect(Object.keys(parts)).toEqual(expect.arrayContaining(targetPaths));
  });
});

test('exports a deck of 300 slides', async () => {
  expect(extractPdfPages(await exportNotes('exportDeckPdf', NOTES_OF_300_SLIDES))).toHaveLength(300);
});

test('rejects a deck of 301 slides', async () => {
  const notes = [...NOTES_OF_300_SLIDES, ''];

  await expect(exportNotes('exportDeckPdf', notes)).rejects.toThrow('slideCount 301 exceeds');
});

test('stops the layout of 100 notes of 2,500 lines at the third note', async () => {
  await expect(exportNotes('exportDeckPptx', Array(100).fill('a\n'.repeat(2500)))).rejects.toMatchObject({
    message: expect.stringMatching(/^slideCount 3\d\d /),
    details: { userMessage: 'This deck needs more than 300 slides. Shorten its notes or split it in two.' },
  });
});
