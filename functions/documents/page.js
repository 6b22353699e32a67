import { buffer } from 'node:stream/consumers';
import { PDFDocument } from 'pdfkit';

const A4_SIZE = { width: 595.28, height: 841.89 };
export const PAGE_MARGIN = 44;
export const CONTENT_WIDTH = A4_SIZE.width - 2 * PAGE_MARGIN;
export const FOOTER_TOP = A4_SIZE.height - 48;
const CONTENT_BOTTOM = FOOTER_TOP - 12;

/** Calls drawContent(pdf) on a new document, and resolves to the document's bytes. */
export async function renderPdf({ title, author, size = 'A4' }, drawContent) {
  const pdf = new PDFDocument({
    size,
    margin: PAGE_MARGIN,
    bufferPages: true,
    font: null,
    info: { Title: title, Author: author, Creator: author },
  });
  drawContent(pdf);
  pdf.end();
  return buffer(pdf);
}

export function fitsOnPage(pdf, height) {
  return pdf.y + height <= CONTENT_BOTTOM;
}

/** Draws block below the previous one, or on a new page if it does not fit. */
export function appendBlock(pdf, block) {
  if (!fitsOnPage(pdf, block.height)) pdf.addPage();
  const top = pdf.y;
  block.draw(PAGE_MARGIN, top);
  pdf.y = top + block.height;
}

/** Adds vertical space. It never starts a page, so a document cannot end with a blank one. */
export function appendGap(pdf, height) {
  pdf.y += height;
}
