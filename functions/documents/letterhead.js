import { joinDetails } from '../../domain/formatting.js';
import { formatPhoneNumber } from '../../domain/phoneNumbers.js';
import { addBackground, arrangeColumns, createRule, createSpacer, padBlock, stackBlocks } from './blocks.js';
import { appendBlock, appendGap, CONTENT_WIDTH, FOOTER_TOP, PAGE_MARGIN } from './page.js';
import { COLORS, TEXT_STYLES } from './styles.js';
import { createSingleLine, createText, createTextLines } from './text.js';

const GAP = 14;
const MAX_LOGO_SIZE = { width: 110, height: 52 };
const TITLE_WIDTH = 150;
const PAGE_NUMBER_WIDTH = 80;

function createLogo(pdf, logoBytes) {
  const image = pdf.openImage(logoBytes);
  const scale = Math.min(MAX_LOGO_SIZE.width / image.width, MAX_LOGO_SIZE.height / image.height);
  const size = { width: image.width * scale, height: image.height * scale };
  return { ...size, draw: (x, y) => pdf.image(image, x, y, size) };
}

function createCompanyDetails(pdf, { name, address, phone, email, taxId }, width) {
  const details = [
    address,
    joinDetails(phone && formatPhoneNumber(phone), email),
    taxId && `Tax ID ${taxId}`,
  ];
  return stackBlocks([
    createText(pdf, name, { ...TEXT_STYLES.heading, width }),
    ...details.map((detail) => createText(pdf, detail, { ...TEXT_STYLES.caption, width })),
  ]);
}

function createCompanyBlock(pdf, company, logoBytes, width) {
  if (!logoBytes) return createCompanyDetails(pdf, company, width);
  const logo = createLogo(pdf, logoBytes);
  const detailsWidth = width - logo.width - GAP;
  return arrangeColumns(
    [logo, createCompanyDetails(pdf, company, detailsWidth)],
    [logo.width, detailsWidth],
    GAP,
  );
}

function createTitleBlock(pdf, title, fields) {
  const widths = [48, TITLE_WIDTH - 48];
  const fieldRows = fields.map(({ label, value }) => {
    const labelText = createText(pdf, label, { ...TEXT_STYLES.secondary, width: widths[0] });
    const valueText = createText(pdf, value, { ...TEXT_STYLES.strong, width: widths[1], align: 'right' });
    return arrangeColumns([labelText, valueText], widths);
  });
  return stackBlocks([
    createSingleLine(pdf, title, { ...TEXT_STYLES.title, width: TITLE_WIDTH }),
    ...fieldRows,
  ]);
}

/** logo is PNG bytes or null. fields is a list of { label, value }. */
export function drawLetterhead(pdf, { company, logo, title, number, fields }) {
  const companyWidth = CONTENT_WIDTH - TITLE_WIDTH - 2 * GAP;
  const companyBlock = padBlock(createCompanyBlock(pdf, company, logo, companyWidth), 8);
  const titleBlock = createTitleBlock(pdf, title, [{ label: 'Number', value: number }, ...fields]);
  pdf.rect(0, 0, pdf.page.width, 6).fill(COLORS.accent);
  appendBlock(pdf, arrangeColumns([companyBlock, titleBlock], [companyWidth, TITLE_WIDTH], 2 * GAP));
  appendGap(pdf, 18);
}

export function drawBanner(pdf, text) {
  const style = { ...TEXT_STYLES.heading, color: COLORS.onAccent, width: CONTENT_WIDTH - 2 * GAP };
  const content = padBlock(createText(pdf, text, style), 8, GAP);
  appendBlock(pdf, addBackground(pdf, content, { width: CONTENT_WIDTH, color: COLORS.accent }));
  appendGap(pdf, GAP);
}

/** Draws a panel with a column for each { label, name, details } that has any text. */
export function drawParties(pdf, parties) {
  const visibleParties = parties.filter(({ name, details }) => name || details.some(Boolean));
  const width = (CONTENT_WIDTH - GAP) / visibleParties.length - GAP;
  const columns = visibleParties.map(({ label, name, details }) =>
    stackBlocks([
      createText(pdf, label, { ...TEXT_STYLES.label, width }),
      createSpacer(2),
      createText(pdf, name, { ...TEXT_STYLES.name, width }),
      ...details.map((detail) => createText(pdf, detail, { ...TEXT_STYLES.secondary, width })),
    ]),
  );
  const content = padBlock(arrangeColumns(columns, Array(columns.length).fill(width), GAP), 12, GAP);
  appendBlock(pdf, addBackground(pdf, content, { width: CONTENT_WIDTH, color: COLORS.panel }));
  appendGap(pdf, GAP);
}

/** Call it last, when the page count is known. Only the first line of a long caption is printed. */
export function drawPageFooters(pdf, caption) {
  const pageCount = pdf.bufferedPageRange().count;
  const captionWidth = CONTENT_WIDTH - PAGE_NUMBER_WIDTH;
  const [captionLine] = createTextLines(pdf, caption, { ...TEXT_STYLES.caption, width: captionWidth });
  const pageNumberStyle = { ...TEXT_STYLES.caption, width: PAGE_NUMBER_WIDTH, align: 'right' };
  const rule = createRule(pdf, { width: CONTENT_WIDTH, color: COLORS.border });

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    const pageNumber = createText(pdf, `Page ${pageIndex + 1} of ${pageCount}`, pageNumberStyle);
    const textRow = arrangeColumns([captionLine, pageNumber], [captionWidth, PAGE_NUMBER_WIDTH]);
    stackBlocks([rule, padBlock(textRow, 6)]).draw(PAGE_MARGIN, FOOTER_TOP);
  }
}
