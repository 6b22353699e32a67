import { formatCount, formatCurrency, formatPercent, joinDetails } from '../../domain/formatting.js';
import { addBackground, arrangeColumns, createSpacer, padBlock, stackBlocks } from './blocks.js';
import { CONTENT_WIDTH } from './page.js';
import { COLORS, TEXT_STYLES } from './styles.js';
import { createSingleLine, createText } from './text.js';

const TOTALS_WIDTH = 240;
const ROW_PADDING = 10;
const CELL_WIDTH = TOTALS_WIDTH / 2 - ROW_PADDING;
const PAYABLE_STYLE = { ...TEXT_STYLES.heading, size: 12, color: COLORS.onAccent };

/** Returns [label, amount] pairs. The last one is the amount payable. */
function listTotalRows({ currency, discountPct, taxLabel, taxRatePct }, totals, locale) {
  const formatAmount = (amount) => formatCurrency(amount, currency, locale);
  const rows = [['Subtotal', formatAmount(totals.subtotal)]];
  if (discountPct !== '0') {
    rows.push([
      `Overall discount ${formatPercent(discountPct, locale)}`,
      `−${formatAmount(totals.discountAmount)}`,
    ]);
  }
  rows.push(['Total', formatAmount(totals.total)]);
  if (taxRatePct !== null) {
    rows.push([`${taxLabel ?? 'Tax'} ${formatPercent(taxRatePct, locale)}`, formatAmount(totals.taxAmount)]);
    rows.push(['Total with tax', formatAmount(totals.totalWithTax)]);
  }
  return rows;
}

function createTotalRow(pdf, [label, amount], style, paddingY) {
  const cells = [
    createText(pdf, label, { ...style, width: CELL_WIDTH }),
    createSingleLine(pdf, amount, { ...style, width: CELL_WIDTH, align: 'right' }),
  ];
  return padBlock(arrangeColumns(cells, [CELL_WIDTH, CELL_WIDTH]), paddingY, ROW_PADDING);
}

export function createTotalsBlock(pdf, { quote, totals, company }) {
  const rows = listTotalRows(quote, totals, company.locale);
  const payableRow = createTotalRow(pdf, rows.at(-1), PAYABLE_STYLE, 7);
  const amounts = stackBlocks([
    ...rows.slice(0, -1).map((row) => createTotalRow(pdf, row, TEXT_STYLES.body, 2)),
    createSpacer(6),
    addBackground(pdf, payableRow, { width: TOTALS_WIDTH, color: COLORS.accent }),
  ]);

  const width = CONTENT_WIDTH - TOTALS_WIDTH;
  const counts = joinDetails(
    formatCount(totals.lines.length, 'item'),
    formatCount(totals.boxCount, 'box', 'boxes'),
  );
  const summary = padBlock(createText(pdf, counts, { ...TEXT_STYLES.secondary, width }), 2);
  return stackBlocks([createSpacer(8), arrangeColumns([summary, amounts], [width, TOTALS_WIDTH])]);
}
