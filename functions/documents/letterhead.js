import { joinDetails } from '../../domain/common/formatting.js';
import { formatPhoneNumber } from '../../domain/common/phoneNumbers.js';
import { addBackground, arrangeColumns, padBlock, stackBlocks } from './blocks.js';
import { appendBlock, appendGap, CONTENT_WIDTH } from './page.js';
import { COLORS, GAP, TEXT_STYLES } from './styles.js';
import { createSingleLine, createText } from './text.js';

const MAX_LOGO_SIZE = { width: 110, height: 52 };
const TITLE_WIDTH = 150;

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
