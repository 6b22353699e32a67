import { COLORS } from '../../documents/styles.js';
import {
  buildOutline,
  buildOutlinedImage,
  buildRectangle,
  buildRule,
  fitImageBox,
  getBottom,
  insetBox,
} from './elements.js';
import { buildAttributes, buildHeading, buildPrice } from './productDetails.js';
import { buildFaces, buildRoomPicture, MIN_FACES_HEIGHT } from './roomElements.js';
import { CONTENT_BOTTOM, FOOTER_TOP, MARGIN, SLIDE_SIZE, SLIDE_TEXT_STYLES } from './styles.js';
import { countFittingLines, buildLines, buildText, wrapSlideText } from './textElements.js';

const { body, caption, secondary } = SLIDE_TEXT_STYLES;
const SECTION_GAP = 16;
const SLIDE_NUMBER_WIDTH = 32;
const IMAGE_PANEL = { x: 0, y: 0, width: SLIDE_SIZE.height, height: SLIDE_SIZE.height };
const IMAGE_BOUNDS = insetBox(IMAGE_PANEL, 28);
const CONTINUATION_PANEL = { ...IMAGE_PANEL, width: 320 };

function getColumnBeside(panel) {
  return { x: panel.width + MARGIN, y: MARGIN, width: SLIDE_SIZE.width - panel.width - 2 * MARGIN };
}

export function buildFooter(company, slideNumber, { x, width }) {
  const nameWidth = width - SLIDE_NUMBER_WIDTH;
  const numberBox = { x: x + nameWidth, y: FOOTER_TOP, width: SLIDE_NUMBER_WIDTH };
  return [
    buildText(company.name, caption, { x, y: FOOTER_TOP, width: nameWidth, maxHeight: 28 }),
    buildLines([String(slideNumber)], { ...caption, align: 'right' }, numberBox),
  ];
}

function buildProductImage({ product, image }) {
  const box = fitImageBox(image ?? { width: product.sizeMm.w, height: product.sizeMm.h }, IMAGE_BOUNDS);
  if (image) return buildOutlinedImage(image, product.name, box);
  const captionBox = { ...IMAGE_BOUNDS, y: (IMAGE_PANEL.height - secondary.size) / 2 };
  return [buildOutline(box), buildLines(['No image'], { ...secondary, align: 'center' }, captionBox)];
}

function buildDetails({ product, room }, content, column) {
  const elements = buildHeading(product, column);
  const getRemainingColumn = () => ({ ...column, y: getBottom(elements.at(-1)) + SECTION_GAP });
  elements.push(...buildAttributes({ product, room }, content.company, getRemainingColumn()));
  if (content.priceList) elements.push(...buildPrice(product, content, getRemainingColumn()));
  return elements;
}

/** Returns the elements for the lines of a note that fit in column above bottom, and its remainingLines. */
function fitNote(noteLines, column, bottom = CONTENT_BOTTOM) {
  const firstTextIndex = noteLines.findIndex((line) => line.trim());
  if (firstTextIndex === -1) return { elements: [], remainingLines: [] };
  const lines = noteLines.slice(firstTextIndex);
  const y = column.y + SECTION_GAP;
  const lineCount = countFittingLines(body, bottom - y);
  return {
    elements: [buildRule(column, column.y), buildLines(lines.slice(0, lineCount), body, { ...column, y })],
    remainingLines: lines.slice(lineCount),
  };
}

// These slides have no image, because a PPTX stores each use of an image again.
function buildContinuationSlides({ product, noteLines }, content, slideNumber) {
  if (noteLines.length === 0) return [];
  const column = getColumnBeside(CONTINUATION_PANEL);
  const headingColumn = insetBox(CONTINUATION_PANEL, MARGIN);
  const heading = buildHeading(product, headingColumn);
  const { elements, remainingLines } = fitNote(noteLines, column);
  const slide = [
    buildRectangle(COLORS.panel, CONTINUATION_PANEL),
    ...heading,
    buildLines(['Note, continued'], secondary, { ...headingColumn, y: getBottom(heading.at(-1)) + 4 }),
    ...elements,
    ...buildFooter(content.company, slideNumber, column),
  ];
  return [
    slide,
    ...buildContinuationSlides({ product, noteLines: remainingLines }, content, slideNumber + 1),
  ];
}

/** Returns the slide of item, followed by as many slides as the rest of its note needs. */
export function buildProductSlides(item, content, slideNumber) {
  const { product, note, room } = item;
  const column = getColumnBeside(IMAGE_PANEL);
  const details = buildDetails(item, content, column);
  const { elements, remainingLines } = fitNote(
    wrapSlideText(note, body, column.width),
    { ...column, y: getBottom(details.at(-1)) + SECTION_GAP },
    room ? CONTENT_BOTTOM - MIN_FACES_HEIGHT - SECTION_GAP : CONTENT_BOTTOM,
  );
  const facesColumn = { ...column, y: getBottom([...details, ...elements].at(-1)) + SECTION_GAP };
  const slide = [
    buildRectangle(COLORS.panel, IMAGE_PANEL),
    ...details,
    ...elements,
    ...(room
      ? [...buildRoomPicture(item, IMAGE_PANEL), ...buildFaces(item, facesColumn)]
      : buildProductImage(item)),
    ...buildFooter(content.company, slideNumber, column),
  ];
  const noteLines = wrapSlideText(remainingLines.join(''), body, getColumnBeside(CONTINUATION_PANEL).width);
  return [slide, ...buildContinuationSlides({ product, noteLines }, content, slideNumber + 1)];
}
