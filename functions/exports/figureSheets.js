import { formatCalendarDate } from '../../domain/common/formatting.js';
import { buildMonthSelection, getSelectionDates } from '../../domain/orders/dashboardPeriods.js';
import { sumTotals } from '../figures/figureRows.js';

const TOTAL_COLUMNS = [
  { header: 'Revenue', type: 'money', key: 'revenue' },
  { header: 'Orders', type: 'number', key: 'orders' },
  { header: 'Quotes sent', type: 'number', key: 'quotes' },
];
const MONTH_COLUMNS = [
  { header: 'Month', type: 'text', key: 'label' },
  ...TOTAL_COLUMNS,
  { header: 'Revenue in that month a year earlier', type: 'money', key: 'previousRevenue' },
];
const TILE_COLUMNS = [
  { header: 'Code', type: 'text', key: 'code' },
  { header: 'Tile', type: 'text', key: 'name' },
  { header: 'Brand', type: 'text', key: 'brand' },
  { header: 'Revenue', type: 'money', key: 'revenue' },
  { header: 'Boxes', type: 'number', key: 'boxes' },
  { header: 'Orders', type: 'number', key: 'orders' },
];
const OPEN_QUOTE_COLUMNS = [
  { header: 'Status', type: 'text', key: 'label' },
  { header: 'Quotes', type: 'number', key: 'count' },
  { header: 'Value', type: 'money', key: 'value' },
  { header: 'As of', type: 'date', key: 'currentDate' },
];
const LOSS_COLUMNS = [
  { header: 'Reason', type: 'text', key: 'reason' },
  { header: 'Leads lost', type: 'number', key: 'leadCount' },
  { header: 'Quotes rejected', type: 'number', key: 'quoteCount' },
  { header: 'Value of those quotes', type: 'money', key: 'value' },
];

function formatMonth(fy, monthIndex) {
  return formatCalendarDate(getSelectionDates(buildMonthSelection(fy, monthIndex)).startDate, 'MMM yyyy');
}

/** Each month's revenue has its label as its key. */
function buildPanelRow(row, monthLabels) {
  const revenueEntries = monthLabels.map((label, index) => [label, row.months[index].revenue]);
  return {
    ...row,
    ...sumTotals(row.months),
    ...Object.fromEntries(revenueEntries),
    label: row.label || 'Not set',
  };
}

/** summary is one currency of getYearFigures. */
export function buildFigureSheets({ summary, openQuotes, losses, fy, currentDate }) {
  const { months, previousMonths, topTiles } = summary;
  const monthLabels = months.map((_, index) => formatMonth(fy, index));
  const buildPanelSheet = (name, rows, otherColumns = []) => ({
    name,
    rows: rows.map((row) => buildPanelRow(row, monthLabels)),
    columns: [
      { header: name, type: 'text', key: 'label' },
      ...TOTAL_COLUMNS,
      ...otherColumns,
      ...monthLabels.map((label) => ({ header: label, type: 'money', key: label })),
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
    buildPanelSheet('Salesperson', summary.executives, [
      { header: 'Monthly target', type: 'money', key: 'monthlyTarget' },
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
