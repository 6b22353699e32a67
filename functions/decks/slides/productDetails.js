// Each function takes a column { x, y, width } and returns elements, of which the last is the lowest.
import { AREA_UNIT_LABELS } from '../../../domain/quotes/area.js';
import {
  formatArea,
  formatCurrency,
  formatPrice,
  formatTileSize,
  joinDetails,
} from '../../../domain/common/formatting.js';
import { findUnitPrice } from '../../../domain/catalogue/priceLists.js';
import { calculateAreaRate } from '../../../domain/quotes/pricing.js';
import { buildRule } from './elements.js';
import { SLIDE_TEXT_STYLES } from './styles.js';
import { stackTexts } from './textElements.js';

const { caption, heading, label, secondary, subheading, value } = SLIDE_TEXT_STYLES;
const ATTRIBUTE_COLUMN_COUNT = 2;
const ATTRIBUTE_ROW_HEIGHT = 44;
const RULE_GAP = 14;

export function buildHeading({ brand, name, active }, column) {
  return stackTexts(column, [
    { text: brand, style: label, maxHeight: 34 },
    { text: name, style: heading, maxHeight: 80, marginTop: 2 },
    { text: active ? null : 'No longer available', style: label, maxHeight: 18, marginTop: 2 },
  ]);
}

/** A room slide needs the space for the tile's faces, so it has fewer attributes. */
function listAttributes({ product, room }, { areaUnit, locale }) {
  const packing = [
    ['Box covers', formatArea(product.boxCoverageM2, areaUnit, locale)],
    ['Pieces per box', String(product.piecesPerBox)],
  ];
  return [
    ['Size', formatTileSize(product.sizeMm)],
    ['Finish', product.finish],
    room ? ['Laid', room.layoutLabel] : ['Colour', product.colour],
    ['Code', product.code],
    ...(room ? [] : packing),
  ].filter(([, text]) => text);
}

export function buildAttributes(item, company, column) {
  const attributes = listAttributes(item, company);
  const width = column.width / ATTRIBUTE_COLUMN_COUNT;
  const cells = attributes.flatMap(([name, text], index) => {
    const x = column.x + (index % ATTRIBUTE_COLUMN_COUNT) * width;
    const y = column.y + RULE_GAP + Math.floor(index / ATTRIBUTE_COLUMN_COUNT) * ATTRIBUTE_ROW_HEIGHT;
    return stackTexts({ x, y, width }, [
      { text: name, style: caption, maxHeight: 14 },
      { text, style: value, maxHeight: 28 },
    ]);
  });
  return [buildRule(column, column.y), ...cells];
}

function listPriceRows({ id, boxCoverageM2 }, priceList, locale) {
  const unitPrice = findUnitPrice(priceList, id);
  if (unitPrice === null) return [{ text: 'Price on request', style: subheading, maxHeight: 26 }];
  const areaRates = Object.entries(AREA_UNIT_LABELS).map(([areaUnit, unitLabel]) => {
    const rate = calculateAreaRate({ unitPrice, boxCoverageM2 }, areaUnit);
    return `${formatCurrency(rate, priceList.currency, locale)} per ${unitLabel}`;
  });
  return [
    {
      text: `${formatPrice(unitPrice, priceList.currency, locale)} per box`,
      style: subheading,
      maxHeight: 26,
    },
    { text: joinDetails(...areaRates), style: secondary, maxHeight: 18 },
  ];
}

export function buildPrice(product, { priceList, company }, column) {
  const rows = listPriceRows(product, priceList, company.locale);
  return [buildRule(column, column.y), ...stackTexts({ ...column, y: column.y + RULE_GAP }, rows)];
}
