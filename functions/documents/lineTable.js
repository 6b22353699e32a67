import { AREA_UNIT_LABELS } from '../../domain/quotes/area.js';
import { sumDecimals } from '../../domain/common/decimal.js';
import {
  formatArea,
  formatCount,
  formatCurrency,
  formatNumber,
  formatPercent,
  formatTileSize,
  joinDetails,
} from '../../domain/common/formatting.js';
import { calculateAreaRate, calculateSuppliedQuantity } from '../../domain/quotes/pricing.js';
import { arrangeColumns, createSpacer, stackBlocks } from './blocks.js';
import { groupLinesByRoom } from './groupLinesByRoom.js';
import { CONTENT_WIDTH } from './page.js';
import { COLORS, TEXT_STYLES } from './styles.js';
import { COLUMN_GAP, drawTable } from './table.js';
import { createSingleLine, createText } from './text.js';
import { createThumbnailBlock } from './thumbnail.js';

const THUMBNAIL_SIZE = 40;
const MAX_TYPED_FRACTION_DIGITS = 12;
const MEASURED_FRACTION_DIGITS = 2;
const ROOM_SUBTOTAL_WIDTH = 160;
// pdfkit caches shaping by word, and nearly every figure and code is a new word that gains nothing from kerning.
const UNKERNED = { isKerned: false };
const CAPTION_STYLE = { ...TEXT_STYLES.caption, ...UNKERNED };

function createProductCell(pdf, { line: { product }, thumbnail }, layout) {
  const width = layout.width - THUMBNAIL_SIZE - COLUMN_GAP;
  const captionStyle = { ...CAPTION_STYLE, width };
  const description = stackBlocks([
    createText(pdf, product.name, { ...TEXT_STYLES.strong, width }),
    createText(pdf, joinDetails(product.brand, product.code), captionStyle),
    createText(pdf, joinDetails(formatTileSize(product.sizeMm), product.finish), captionStyle),
  ]);
  const image = createThumbnailBlock(pdf, thumbnail, THUMBNAIL_SIZE);
  return arrangeColumns([image, description], [THUMBNAIL_SIZE, width], COLUMN_GAP);
}

function formatMeasured({ line: { measurement, wastePct }, locale }) {
  const fractionDigits =
    measurement.surfaces.length > 0 ? MEASURED_FRACTION_DIGITS : MAX_TYPED_FRACTION_DIGITS;
  const area = formatNumber(measurement.area, locale, fractionDigits);
  return [`${area} ${AREA_UNIT_LABELS[measurement.unit]}`, `+ ${formatPercent(wastePct, locale)} waste`];
}

function formatSupplied({ line, locale }) {
  const { pieceCount, suppliedAreaM2 } = calculateSuppliedQuantity(line);
  return [
    formatCount(line.boxes, 'box', 'boxes'),
    formatArea(suppliedAreaM2, line.measurement.unit, locale),
    formatCount(pieceCount, 'piece'),
  ];
}

function formatRate({ line, currency, locale }) {
  const { unit } = line.measurement;
  const areaRate = formatCurrency(calculateAreaRate(line, unit), currency, locale);
  return [formatCurrency(line.unitPrice, currency, locale), `${areaRate}/${AREA_UNIT_LABELS[unit]}`];
}

function formatDiscount({ line, locale }) {
  return [line.discountPct === '0' ? '–' : formatPercent(line.discountPct, locale)];
}

function formatAmount({ line, currency, locale }) {
  return [formatCurrency(line.lineTotal, currency, locale)];
}

/** formatTexts(record) returns the cell's figure, followed by the captions below it. */
function createFigureColumn(title, width, formatTexts, figureStyle = TEXT_STYLES.body) {
  function createCell(pdf, record, layout) {
    const [figure, ...captions] = formatTexts(record);
    return stackBlocks([
      createSingleLine(pdf, figure, { ...figureStyle, ...UNKERNED, ...layout }),
      ...captions.map((caption) => createSingleLine(pdf, caption, { ...CAPTION_STYLE, ...layout })),
    ]);
  }
  return { title, width, align: 'right', formatTexts, createCell };
}

export const FIGURE_COLUMNS = [
  createFigureColumn('Measured', 54, formatMeasured),
  createFigureColumn('Supplied', 56, formatSupplied),
  createFigureColumn('Rate per box', 62, formatRate),
  createFigureColumn('Discount', 42, formatDiscount),
  createFigureColumn('Amount', 66, formatAmount, TEXT_STYLES.strong),
];
const PRODUCT_COLUMN = {
  title: 'Product',
  width: FIGURE_COLUMNS.reduce((width, column) => width - column.width - COLUMN_GAP, CONTENT_WIDTH),
  createCell: createProductCell,
};

function createRoomHeading(pdf, { roomName, lines }, { currency, locale }) {
  const subtotal = sumDecimals(lines.map((line) => line.lineTotal)).toFixed(2);
  const subtotalText = `Room subtotal ${formatCurrency(subtotal, currency, locale)}`;
  const nameWidth = CONTENT_WIDTH - ROOM_SUBTOTAL_WIDTH;
  const cells = [
    createText(pdf, roomName || 'Other areas', {
      ...TEXT_STYLES.strong,
      color: COLORS.accent,
      width: nameWidth,
    }),
    createSingleLine(pdf, subtotalText, {
      ...TEXT_STYLES.secondary,
      width: ROOM_SUBTOTAL_WIDTH,
      align: 'right',
    }),
  ];
  return stackBlocks([createSpacer(8), arrangeColumns(cells, [nameWidth, ROOM_SUBTOTAL_WIDTH])]);
}

export function drawLineTable(pdf, { lines, thumbnails, totalsBlock, currency, locale }) {
  const rooms = groupLinesByRoom(lines);
  const hasNamedRoom = rooms.some((room) => room.roomName);
  const sections = rooms.map((room) => ({
    headingBlock: hasNamedRoom ? createRoomHeading(pdf, room, { currency, locale }) : null,
    records: room.lines.map((line) => ({
      line,
      thumbnail: thumbnails.get(line.productId),
      currency,
      locale,
    })),
  }));
  drawTable(pdf, { columns: [PRODUCT_COLUMN, ...FIGURE_COLUMNS], sections, footerBlock: totalsBlock });
}
