import { COLORS } from '../../documents/styles.js';
import {
  describeImage,
  describeRectangle,
  describeRule,
  fitImageBox,
  getBottom,
  HAIRLINE_WIDTH,
  insetBox,
} from './elements.js';
import { describeAttributes, describeHeading, describePrice } from './productDetails.js';
import { CONTENT_BOTTOM, FOOTER_TOP, MARGIN, SLIDE_SIZE, SLIDE_TEXT_STYLES } from './styles.js';
import { countFittingLines, describeLines, describeText, wrapSlideText } from './textElements.js';

const { body, caption, secondary } = SLIDE_TEXT_STYLES;
const SECTION_GAP = 16;
const SLIDE_NUMBER_WIDTH = 32;
const IMAGE_PANEL = { x: 0, y: 0, width: SLIDE_SIZE.height, height: SLIDE_SIZE.height };
const IMAGE_BOUNDS = insetBox(IMAGE_PANEL, 28);
const CONTINUATION_PANEL = { ...IMAGE_PANEL, width: 320 };

function getColumnBeside(panel) {
  return { x: panel.width + MARGIN, y: MARGIN, width: SLIDE_SIZE.width - panel.width - 2 * MARGIN };
}

function describeFooter(company, slideNumber, { x, width }) {
  const nameWidth = width - SLIDE_NUMBER_WIDTH;
  const numberBox = { x: x + nameWidth, y: FOOTER_TOP, width: SLIDE_NUMBER_WIDTH };
  return [
    describeText(company.name, caption, { x, y: FOOTER_TOP, width: nameWidth, maxHeight: 28 }),
    describeLines([String(slideNumber)], { ...caption, align: 'right' }, numberBox),
  ];
}

function describeProductImage({ product, image }) {
  const box = fitImageBox(image ?? { width: product.sizeMm.w, height: product.sizeMm.h }, IMAGE_BOUNDS);
  // The outline keeps a near-white tile visible. Without an image, it shows the tile's proportions.
  const outline = describeRectangle(COLORS.border, insetBox(box, -HAIRLINE_WIDTH));
  if (image) return [outline, describeImage(image, product.name, box)];
  const captionBox = { ...IMAGE_BOUNDS, y: (IMAGE_PANEL.height - secondary.size) / 2 };
  return [outline, describeLines(['No image'], { ...secondary, align: 'center' }, captionBox)];
}

function describeDetails(product, content, column) {
  const elements = describeHeading(product, column);
  const getRemainingColumn = () => ({ ...column, y: getBottom(elements.at(-1)) + SECTION_GAP });
  elements.push(...describeAttributes(product, content.company, getRemainingColumn()));
  if (content.priceList) elements.push(...describePrice(product, content, getRemainingColumn()));
  return elements;
}

/** Returns the elements for the part of note that fits in column, and the remainingNote. */
function fitNote(note, column) {
  const lines = wrapSlideText(note, body, column.width);
  if (lines.length === 0) return { elements: [], remainingNote: '' };
  const y = column.y + SECTION_GAP;
  const lineCount = countFittingLines(body, CONTENT_BOTTOM - y);
  return {
    elements: [
      describeRule(column, column.y),
      describeLines(lines.slice(0, lineCount), body, { ...column, y }),
    ],
    remainingNote: lines.slice(lineCount).join(''),
  };
}

// These slides have no image, because a PPTX stores each use of an image again.
function describeContinuationSlides({ product, note }, content, slideNumber) {
  if (!note) return [];
  const column = getColumnBeside(CONTINUATION_PANEL);
  const headingColumn = insetBox(CONTINUATION_PANEL, MARGIN);
  const heading = describeHeading(product, headingColumn);
  const { elements, remainingNote } = fitNote(note, column);
  const slide = [
    describeRectangle(COLORS.panel, CONTINUATION_PANEL),
    ...heading,
    describeLines(['Note, continued'], secondary, { ...headingColumn, y: getBottom(heading.at(-1)) + 4 }),
    ...elements,
    ...describeFooter(content.company, slideNumber, column),
  ];
  return [slide, ...describeContinuationSlides({ product, note: remainingNote }, content, slideNumber + 1)];
}

/** Returns the slide of item, followed by as many slides as the rest of its note needs. */
export function describeProductSlides(item, content, slideNumber) {
  const { product, note } = item;
  const column = getColumnBeside(IMAGE_PANEL);
  const details = describeDetails(product, content, column);
  const { elements, remainingNote } = fitNote(note, {
    ...column,
    y: getBottom(details.at(-1)) + SECTION_GAP,
  });
  const slide = [
    describeRectangle(COLORS.panel, IMAGE_PANEL),
    ...details,
    ...elements,
    ...describeProductImage(item),
    ...describeFooter(content.company, slideNumber, column),
  ];
  return [slide, ...describeContinuationSlides({ product, note: remainingNote }, content, slideNumber + 1)];
}
