import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { sumTotals } from '../figures/figureRows.js';

function buildColumn(header, type, fieldName) {
  return { header, type, getValue: (row) => row[fieldName] };
}

const TOTAL_COLUMNS = [
  buildColumn('Revenue', 'money', 'revenue'),
  buildColumn('Orders', 'number', 'orders'),
  buildColumn('Quotes sent', 'number', 'quotes'),
];
const MONTH_COLUMNS = [
  buildColumn('Month', 'text', 'label'),
  ...TOTAL_COLUMNS,
  buildColumn('Revenue in that month a year earlier', 'money', 'previousRevenue'),
];
const TILE_COLUMNS = [
  buildColumn('Code', 'text', 'code'),
  buildColumn('Tile', 'text', 'name'),
  buildColumn('Brand', 'text', 'brand'),
  buildColumn('Revenue', 'money', 'revenue'),
  buildColumn('Boxes', 'number', 'boxes'),
  buildColumn('Orders', 'number', 'orders'),
];
const OPEN_QUOTE_COLUMNS = [
  buildColumn('Status', 'text', 'label'),
  buildColumn('Quotes', 'number', 'count'),
  buildColumn('Value', 'money', 'value'),
  buildColumn('As of', 'date', 'currentDate'),
];
const LOSS_COLUMNS = [
  buildColumn('Reason', 'text', 'reason'),
  buildColumn('Leads lost', 'number', 'leadCount'),
  buildColumn('Quotes rejected', 'number', 'quoteCount'),
  buildColumn('Value of those quotes', 'money', 'value'),
];

/** summary is one currency of getYearFigures, for the year from startDate. */
export function buildFigureSheets({ summary, openQuotes, losses, startDate, currentDate }) {
  const { months, previousMonths, topTiles } = summary;
  const monthLabels = months.map((_, index) => format(addMonths(parseISO(startDate), index), 'MMM yyyy'));
  const monthlyRevenueColumns = monthLabels.map((header, index) => ({
    header,
    type: 'money',
    getValue: (row) => row.months[index].revenue,
  }));
  const buildPanelSheet = (name, rows, otherColumns = []) => ({
    name,
    rows: rows.map((row) => ({ ...row, ...sumTotals(row.months), label: row.label || 'Not set' })),
    columns: [
      buildColumn(name, 'text', 'label'),
      ...TOTAL_COLUMNS,
      ...otherColumns,
      ...monthlyRevenueColumns,
    ],
  });

  return [
    {
      name: 'Months',
      rows: months.map((totals, index) => ({
        ...totals,
        label: monthLabels[index],
        previousRevenue: previousMonths[index].revenue,
      })),
      columns: MONTH_COLUMNS,
    },
    buildPanelSheet('Region', summary.regions),
    buildPanelSheet('Brand', summary.brands),
    buildPanelSheet('Channel', summary.channels),
    buildPanelSheet('Sales person', summary.executives, [
      buildColumn('Monthly target', 'money', 'monthlyTarget'),
    ]),
    {
      name: 'Top tiles',
      rows: topTiles.year.map((row) => ({ ...row, ...topTiles.productsById[row.productId] })),
      columns: TILE_COLUMNS,
    },
    {
      name: 'Open quotes',
      rows: [
        { ...openQuotes.sent, label: 'Sent', currentDate },
        { ...openQuotes.approved, label: 'Approved', currentDate },
      ],
      columns: OPEN_QUOTE_COLUMNS,
    },
    { name: 'Why we lose', rows: losses, columns: LOSS_COLUMNS },
  ];
}
