import { formatCount, formatCurrency, formatPercent, joinDetails } from '../../domain/common/formatting.js';
import { addBackground, arrangeColumns, createSpacer, padBlock, stackBlocks } from './blocks.js';
import { CONTENT_WIDTH } from './page.js';
import { COLORS, TEXT_STYLES } from './styles.js';
import { createSingleLine, createText } from './text.js';

const TOTALS_WIDTH = 240;
const PAYABLE_PADDING = 10;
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

function createTotalRow(pdf, [label, amount], style, rowWidth) {
  const width = rowWidth / 2;
  const cells = [
    createText(pdf, label, { ...style, width }),
    createSingleLine(pdf, amount, { ...style, width, align: 'right' }),
  ];
  return padBlock(arrangeColumns(cells, [width, width]), 2);
}

export function createTotalsBlock(pdf, { sale, totals, company }) {
  const rows = listTotalRows(sale, totals, company.locale);
  const payableRow = createTotalRow(pdf, rows.at(-1), PAYABLE_STYLE, TOTALS_WIDTH - 2 * PAYABLE_PADDING);
  const amounts = stackBlocks([
    ...rows.slice(0, -1).map((row) => createTotalRow(pdf, row, TEXT_STYLES.body, TOTALS_WIDTH)),
    createSpacer(6),
    addBackground(pdf, padBlock(payableRow, 5, PAYABLE_PADDING), {
      width: TOTALS_WIDTH,
      color: COLORS.accent,
    }),
  ]);

  const width = CONTENT_WIDTH - TOTALS_WIDTH;
  const counts = joinDetails(
    formatCount(totals.lines.length, 'item'),
    formatCount(totals.boxCount, 'box', 'boxes'),
  );
  const summary = padBlock(createText(pdf, counts, { ...TEXT_STYLES.secondary, width }), 2);
  return stackBlocks([createSpacer(8), arrangeColumns([summary, amounts], [width, TOTALS_WIDTH])]);
}
