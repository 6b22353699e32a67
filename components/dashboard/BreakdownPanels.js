import { rankRows } from '../../domain/orders/dashboard.js';
import { EmptyState, useOpenSheet } from '../ui/index.js';
import { RosterRow, ShareRow } from './breakdownRows.js';
import { BreakdownSheet } from './BreakdownSheet.js';
import { DrillDownCard } from './DrillDownCard.js';
import { BrandSplitCard, ExecutiveCard, TrendCard } from './selectionCards.js';

const PREVIEW_ROW_COUNT = 4;

const TREND_PANEL = { SelectionCard: TrendCard, selectionCardHeight: 144, RowContent: ShareRow };

/** name is the key of the panel's rows in the figures. */
const PANELS = [
  { ...TREND_PANEL, name: 'regions', title: 'Region' },
  { ...TREND_PANEL, name: 'brands', title: 'Brand' },
  {
    name: 'channels',
    title: 'Channel',
    SelectionCard: BrandSplitCard,
    selectionCardHeight: 360,
    RowContent: ShareRow,
    previewsSelection: true,
  },
  {
    name: 'executives',
    title: 'Sales Persons',
    SelectionCard: ExecutiveCard,
    selectionCardHeight: 330,
    RowContent: RosterRow,
    previewsSelection: true,
  },
];

function BreakdownPanel({ panel, rows, period }) {
  const openSheet = useOpenSheet();
  const { title, SelectionCard, RowContent, previewsSelection } = panel;

  return (
    <DrillDownCard
      title={title}
      caption={rows.length > PREVIEW_ROW_COUNT && `All ${rows.length}`}
      onPress={() => openSheet(BreakdownSheet, { panel, rows, period })}
    >
      {previewsSelection && <SelectionCard row={rows[0]} period={period} />}
      {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
        <RowContent key={row.key} row={row} topRow={rows[0]} period={period} />
      ))}
    </DrillDownCard>
  );
}

export function NoSalesState({ period }) {
  return (
    <EmptyState
      icon="bar-chart-2"
      title={`No sales in ${period.label}`}
      message="Figures appear when quotes are sent and orders are confirmed."
    />
  );
}

export function BreakdownPanels({ figures, period }) {
  const rowsByPanel = PANELS.map(({ name }) => rankRows(figures[name], period));
  if (rowsByPanel.every((rows) => rows.length === 0)) return <NoSalesState period={period} />;

  return PANELS.map(
    (panel, index) =>
      rowsByPanel[index].length > 0 && (
        <BreakdownPanel key={panel.name} panel={panel} rows={rowsByPanel[index]} period={period} />
      ),
  );
}
