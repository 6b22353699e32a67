import {
  formatCount,
  formatCurrency,
  formatNumber,
  formatPercent,
  joinDetails,
} from '../../domain/common/formatting.js';
import { calculateLoadKg, selectMainLines } from '../../domain/quotes/pricing.js';
import { addBackground, arrangeColumns, createSpacer, padBlock, stackBlocks } from './blocks.js';
import { appendBlock, appendGap, CONTENT_WIDTH } from './page.js';
import { COLORS, GAP, TEXT_STYLES } from './styles.js';
import { createSingleLine, createText, createTextLines } from './text.js';

const TOTALS_WIDTH = 240;
const SUMMARY_WIDTH = CONTENT_WIDTH - TOTALS_WIDTH - 2 * GAP;
// The totals block cannot span pages, so the rest of a longer tax note follows it.
const MAX_ADJACENT_LINE_COUNT = 12;
const ALTERNATIVE_NOTE =
  'Alternatives are in no total. Their differences are before any overall discount and tax.';
const PAYABLE_PADDING = 10;
const PAYABLE_STYLE = { ...TEXT_STYLES.heading, size: 12, color: COLORS.onAccent };

export function formatSignedAmount(amount, currency, locale) {
  return `${amount.startsWith('-') ? '−' : '+'}${formatCurrency(amount.replace('-', ''), currency, locale)}`;
}

function formatTaxLabel({ taxLabel, taxRatePct }, locale) {
  return `${taxLabel ?? 'Tax'} ${formatPercent(taxRatePct, locale)}`;
}

/** Returns [label, amount] pairs. The last one is the amount payable, which is Total if nothing is added to it. */
function listTotalRows({ sale, totals, company: { locale } }, payableLabel) {
  const formatAmount = (amount) => formatCurrency(amount, sale.currency, locale);
  const discountLabel = `Overall discount ${formatPercent(sale.discountPct, locale)}`;
  const additionRows = [
    sale.extras.length > 0 && ['Other items', formatAmount(totals.extrasTotal)],
    sale.taxRatePct !== null && [formatTaxLabel(sale, locale), formatAmount(totals.taxAmount)],
    totals.roundOff !== '0.00' && ['Round-off', formatSignedAmount(totals.roundOff, sale.currency, locale)],
  ].filter(Boolean);

  return [
    ['Subtotal', formatAmount(totals.subtotal)],
    sale.discountPct !== '0' && [discountLabel, `−${formatAmount(totals.discountAmount)}`],
    ['Total', formatAmount(totals.total)],
    ...additionRows,
    additionRows.length > 0 && [payableLabel, formatAmount(totals.amountPayable)],
  ].filter(Boolean);
}

function createTotalRow(pdf, [label, amount], style, rowWidth) {
  const width = rowWidth / 2;
  const cells = [
    createText(pdf, label, { ...style, width }),
    createSingleLine(pdf, amount, { ...style, width, align: 'right' }),
  ];
  return padBlock(arrangeColumns(cells, [width, width]), 2);
}

function createAmounts(pdf, rows) {
  const payableRow = createTotalRow(pdf, rows.at(-1), PAYABLE_STYLE, TOTALS_WIDTH - 2 * PAYABLE_PADDING);
  return stackBlocks([
    ...rows.slice(0, -1).map((row) => createTotalRow(pdf, row, TEXT_STYLES.body, TOTALS_WIDTH)),
    createSpacer(6),
    addBackground(pdf, padBlock(payableRow, 5, PAYABLE_PADDING), {
      width: TOTALS_WIDTH,
      color: COLORS.accent,
    }),
  ]);
}

function formatQuantities({ sale, lines, totals, company }) {
  const loadKg = calculateLoadKg(lines);
  return joinDetails(
    formatCount(selectMainLines(lines).length + sale.extras.length, 'item'),
    formatCount(totals.boxCount, 'box', 'boxes'),
    loadKg !== null && `about ${formatNumber(loadKg, company.locale, 0)} kg of tiles`,
  );
}

function formatSaving({ sale, totals: { savingAmount }, company }) {
  if (savingAmount === '0.00') return '';
  return `You save ${formatCurrency(savingAmount, sale.currency, company.locale)} on list prices`;
}

/** Returns the block of the totals with taxNote beside them, followed by a block per remaining line of taxNote. */
export function createTotalsBlocks(pdf, records, { payableLabel, taxNote }) {
  const style = { ...TEXT_STYLES.secondary, width: SUMMARY_WIDTH };
  const noteLines = createTextLines(pdf, taxNote, style);
  const hasAlternative = records.lines.some((line) => line.alternativeToLineId !== null);
  const summary = stackBlocks([
    createText(pdf, formatQuantities(records), style),
    createText(pdf, formatSaving(records), { ...style, ...TEXT_STYLES.strong, color: COLORS.accent }),
    createText(pdf, hasAlternative ? ALTERNATIVE_NOTE : '', style),
    createSpacer(8),
    ...noteLines.slice(0, MAX_ADJACENT_LINE_COUNT),
  ]);
  const amounts = createAmounts(pdf, listTotalRows(records, payableLabel));
  const columns = arrangeColumns([padBlock(summary, 2), amounts], [SUMMARY_WIDTH, TOTALS_WIDTH], 2 * GAP);
  return [stackBlocks([createSpacer(8), columns]), ...noteLines.slice(MAX_ADJACENT_LINE_COUNT)];
}

/** States the amount payable above the lines, so that it is on the first page of any document. */
export function drawAmountPayable(pdf, { sale, totals, company: { locale } }) {
  const width = CONTENT_WIDTH / 2 - GAP;
  const taxText = sale.taxRatePct === null ? '' : `, with ${formatTaxLabel(sale, locale)}`;
  const amountText = formatCurrency(totals.amountPayable, sale.currency, locale);
  const cells = [
    padBlock(createText(pdf, `Amount payable${taxText}`, { ...TEXT_STYLES.name, width }), 3),
    createSingleLine(pdf, amountText, {
      ...TEXT_STYLES.heading,
      color: COLORS.accent,
      width,
      align: 'right',
    }),
  ];
  const content = padBlock(arrangeColumns(cells, [width, width]), 6, GAP);
  appendBlock(pdf, addBackground(pdf, content, { width: CONTENT_WIDTH, color: COLORS.accentTint }));
  appendGap(pdf, GAP / 2);
}
