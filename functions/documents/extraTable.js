import { formatCurrency } from '../../domain/common/formatting.js';
import { formatExtraQuantity } from '../../domain/quotes/extras.js';
import { calculateExtraAmount, selectMainLines } from '../../domain/quotes/pricing.js';
import { TABLE_STYLES } from './styles.js';
import { createFigureColumn, createTextColumn, SERIAL_COLUMN } from './table.js';

/** Returns drawTable's { columns, sections }. The serial numbers continue from the lines'. */
export function buildExtraTable({ sale: { extras, currency }, lines, company: { locale } }) {
  const lineCount = selectMainLines(lines).length;
  const formatQuantity = (extra) => formatExtraQuantity(extra, locale);
  const formatRate = ({ rate }) => [formatCurrency(rate, currency, locale)];
  const formatAmount = (extra) => [formatCurrency(calculateExtraAmount(extra), currency, locale)];
  const records = extras.map((extra, index) => ({ ...extra, serialNumber: String(lineCount + index + 1) }));

  return {
    columns: [
      SERIAL_COLUMN,
      createTextColumn('Other items', ({ name }) => name, TABLE_STYLES.strong),
      { ...createTextColumn('Quantity', formatQuantity), width: 116, align: 'right' },
      createFigureColumn('Rate', 72, formatRate),
      createFigureColumn('Amount', 72, formatAmount, TABLE_STYLES.strong),
    ],
    sections: [{ records }],
  };
}
