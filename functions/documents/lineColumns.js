// A row's record is { line, serialNumber, surfaceText, thumbnail, currency, locale }, and mainLine for an alternative.
import {
  formatArea,
  formatCount,
  formatCurrency,
  formatNumber,
  formatPercent,
  formatPrice,
  formatTileSize,
  joinDetails,
} from '../../domain/common/formatting.js';
import { AREA_UNIT_LABELS } from '../../domain/quotes/area.js';
import { RATE_UNIT_LABELS } from '../../domain/quotes/negotiation.js';
import {
  calculateAreaRate,
  calculatePriceDifference,
  calculateSuppliedQuantity,
} from '../../domain/quotes/pricing.js';
import { arrangeColumns, stackBlocks } from './blocks.js';
import { TABLE_STYLES } from './styles.js';
import { COLUMN_GAP, createFigureColumn, SERIAL_COLUMN } from './table.js';
import { createText } from './text.js';
import { createThumbnailBlock } from './thumbnail.js';
import { formatSignedAmount } from './totals.js';

const THUMBNAIL_SIZE = 40;
const MAX_TYPED_FRACTION_DIGITS = 12;
const MEASURED_FRACTION_DIGITS = 2;

function formatProduct({ line: { product }, surfaceText }) {
  return [
    product.name,
    surfaceText,
    joinDetails(product.brand, product.code),
    joinDetails(formatTileSize(product.sizeMm), product.finish),
  ];
}

function createProductCell(pdf, record, layout) {
  const width = layout.width - THUMBNAIL_SIZE - COLUMN_GAP;
  const [name, surfaceText, ...captions] = formatProduct(record);
  const description = stackBlocks([
    createText(pdf, name, { ...TABLE_STYLES.strong, width }),
    createText(pdf, surfaceText, { ...TABLE_STYLES.body, width }),
    ...captions.map((caption) => createText(pdf, caption, { ...TABLE_STYLES.caption, width })),
  ]);
  const image = createThumbnailBlock(pdf, record.thumbnail, THUMBNAIL_SIZE);
  return arrangeColumns([image, description], [THUMBNAIL_SIZE, width], COLUMN_GAP);
}

/** The supplied area and the list rate are in the unit of an agreed rate, so that the client can check it. */
function getAreaUnit({ netRate, measurement }) {
  return netRate && netRate.unit !== 'box' ? netRate.unit : measurement.unit;
}

function formatMeasured({ line: { enteredBoxes, measurement, surface, wastePct }, locale }) {
  if (enteredBoxes !== null) return ['–'];
  const isCalculated = surface !== null || measurement.surfaces.length > 0;
  const area = formatNumber(
    measurement.area,
    locale,
    isCalculated ? MEASURED_FRACTION_DIGITS : MAX_TYPED_FRACTION_DIGITS,
  );
  return [`${area} ${AREA_UNIT_LABELS[measurement.unit]}`, `+ ${formatPercent(wastePct, locale)} waste`];
}

function formatSupplied({ line, locale }) {
  const { pieceCount, suppliedAreaM2 } = calculateSuppliedQuantity(line);
  return [
    formatCount(line.boxes, 'box', 'boxes'),
    formatArea(suppliedAreaM2, getAreaUnit(line), locale),
    formatCount(pieceCount, 'piece'),
  ];
}

function formatRate({ line, currency, locale }) {
  const unit = getAreaUnit(line);
  const areaRate = formatCurrency(calculateAreaRate(line, unit), currency, locale);
  return [formatCurrency(line.unitPrice, currency, locale), `${areaRate}/${AREA_UNIT_LABELS[unit]}`];
}

function formatDiscount({ line, locale }) {
  return [line.discountPct === '0' ? '–' : formatPercent(line.discountPct, locale)];
}

function formatAgreedRate({ amount, unit }, currency, locale) {
  return `Agreed ${formatPrice(amount, currency, locale)}/${RATE_UNIT_LABELS[unit]}`;
}

/** An alternative shows its difference in place of an amount, so the column's amounts sum to the subtotal. */
function formatAmount({ line, mainLine, currency, locale }) {
  const rateCaptions = line.netRate ? [formatAgreedRate(line.netRate, currency, locale)] : [];
  if (!mainLine) return [formatCurrency(line.lineTotal, currency, locale), ...rateCaptions];
  return [
    formatSignedAmount(calculatePriceDifference(line, mainLine), currency, locale),
    'if chosen',
    ...rateCaptions,
  ];
}

export function listLineColumns(lines) {
  const hasDiscount = lines.some(({ discountPct }) => discountPct !== '0');
  return [
    SERIAL_COLUMN,
    { title: 'Product', formatTexts: formatProduct, createCell: createProductCell },
    createFigureColumn('Measured', 54, formatMeasured),
    createFigureColumn('Supplied', 54, formatSupplied),
    createFigureColumn('Rate per box', 56, formatRate),
    ...(hasDiscount ? [createFigureColumn('Discount', 38, formatDiscount)] : []),
    createFigureColumn('Amount', 72, formatAmount, TABLE_STYLES.strong),
  ];
}
