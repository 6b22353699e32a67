import { groupItems } from '../../domain/common/arrays.js';
import { formatCount, formatNumber, formatTileSize, joinDetails } from '../../domain/common/formatting.js';
import { calculateLoadKg } from '../../domain/quotes/pricing.js';
import { appendGap } from './page.js';
import { GAP, TABLE_STYLES } from './styles.js';
import { createFigureColumn, createTableSummary, createTextColumn, drawTable } from './table.js';

const sumBoxes = (lines) => lines.reduce((sum, { boxes }) => sum + boxes, 0);

function formatWeight(lines, locale) {
  const loadKg = calculateLoadKg(lines);
  return loadKg && `${formatNumber(loadKg, locale, 1)} kg`;
}

/** Draws the boxes and weight of each product across rooms. A row's record is that product's lines. */
export function drawLoadingList(pdf, { sale: order, company: { locale } }) {
  const columns = [
    createTextColumn('Loading list', ([{ product }]) => product.name, TABLE_STYLES.strong),
    { ...createTextColumn('Code', ([{ product }]) => product.code), width: 90 },
    {
      ...createTextColumn('Size and finish', ([{ product }]) =>
        joinDetails(formatTileSize(product.sizeMm), product.finish),
      ),
      width: 130,
    },
    createFigureColumn('Boxes', 44, (lines) => [formatNumber(sumBoxes(lines), locale)], TABLE_STYLES.strong),
    createFigureColumn('Weight', 64, (lines) => [formatWeight(lines, locale) ?? '–']),
  ];
  const records = groupItems(order.lines, (line) => line.productId);
  const summary = joinDetails(
    formatCount(sumBoxes(order.lines), 'box', 'boxes'),
    formatWeight(order.lines, locale),
  );
  appendGap(pdf, GAP);
  drawTable(pdf, { columns, sections: [{ records }] }, createTableSummary(pdf, `To load: ${summary}`));
}
