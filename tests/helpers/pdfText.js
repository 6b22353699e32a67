// Reads PDFs back with poppler-utils, which shares no code with the library that wrote them.
import { execFileSync } from 'node:child_process';

const WORD_BOX_PATTERN = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)<\/word>/g;

function runPoppler(command, commandArguments, pdfBytes) {
  return execFileSync(command, commandArguments, { input: pdfBytes, encoding: 'utf8', maxBuffer: Infinity });
}

function listTableRows(output) {
  return output.trim().split('\n').slice(2);
}

/** Returns the text of each page, with each run of white space as one space. */
export function extractPdfPages(pdfBytes) {
  const pages = runPoppler('pdftotext', ['-layout', '-', '-'], pdfBytes).split('\f').slice(0, -1);
  return pages.map((page) =>
    page
      .replace(/\p{Bidi_Control}/gu, '')
      .replace(/\s+/g, ' ')
      .trim(),
  );
}

export function extractPdfText(pdfBytes) {
  return extractPdfPages(pdfBytes).join(' ');
}

export function listPdfFontNames(pdfBytes) {
  const rows = listTableRows(runPoppler('pdffonts', ['-'], pdfBytes));
  return [...new Set(rows.map((row) => row.split(/[+ ]/)[1]))];
}

export function countPdfImages(pdfBytes) {
  const rows = listTableRows(runPoppler('pdfimages', ['-list', '-'], pdfBytes));
  return rows.filter((row) => row.includes(' image ')).length;
}

/** Counts the pixels that are darker than mid-grey, on all pages at 150 dpi. */
export function countDarkPixels(pdfBytes) {
  const levels = execFileSync('pdftoppm', ['-gray', '-'], { input: pdfBytes, maxBuffer: Infinity });
  return levels.filter((level) => level < 128).length;
}

function listWordsByPage(pdfBytes) {
  const pages = runPoppler('pdftotext', ['-bbox', '-', '-'], pdfBytes).split('<page ').slice(1);
  return pages.map((page) =>
    Array.from(page.matchAll(WORD_BOX_PATTERN), (match) => {
      const [xMin, yMin, xMax, yMax] = match.slice(1, 5).map(Number);
      return { xMin, yMin, xMax, yMax, text: match[5] };
    }),
  );
}

/** Returns, from left to right, the words of the first page that are level with wordText. */
export function listWordsOnLine(pdfBytes, wordText) {
  const [words] = listWordsByPage(pdfBytes);
  const word = words.find(({ text }) => text === wordText);
  const centreY = (word.yMin + word.yMax) / 2;
  return words
    .filter(({ yMin, yMax }) => yMin < centreY && centreY < yMax)
    .sort((first, second) => first.xMin - second.xMin)
    .map(({ text }) => text);
}

function areOverlapping(first, second) {
  return (
    first.xMin < second.xMax &&
    second.xMin < first.xMax &&
    first.yMin < second.yMax &&
    second.yMin < first.yMax
  );
}

export function listOverlappingWords(pdfBytes) {
  return listWordsByPage(pdfBytes).flatMap((words) =>
    words.filter((word) => words.some((other) => other !== word && areOverlapping(word, other))),
  );
}
