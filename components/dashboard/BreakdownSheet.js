import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { sumDecimals } from '../../domain/common/decimal.js';
import { joinDetails } from '../../domain/common/formatting.js';
import { spacing } from '../../theme/index.js';
import { List, ListItem, Sheet, Touchable } from '../ui/index.js';
import { QuarterlyRevenueChart } from './QuarterlyRevenueChart.js';

const ROW_HEIGHT = 46;

/** A panel's drill-down: the selected row's card and quarterly trend, above every row. */
export function BreakdownSheet({
  panel: { title, SelectionCard, selectionCardHeight, RowContent },
  rows,
  period,
}) {
  const listRef = useRef(null);
  const [selectedRow, setSelectedRow] = useState(rows[0]);
  const totalRevenue = sumDecimals(rows.map(({ revenue }) => revenue));

  function selectRow(row) {
    setSelectedRow(row);
    listRef.current.scrollToOffset({ offset: 0, animated: true });
  }

  const renderRow = (row) => (
    <Touchable aria-selected={row === selectedRow} onPress={() => selectRow(row)} style={styles.row}>
      <RowContent row={row} topRow={rows[0]} period={period} isSelected={row === selectedRow} isDetailed />
    </Touchable>
  );

  const header = (
    <ListItem gap="sm">
      <SelectionCard row={selectedRow} period={period} isDetailed>
        <QuarterlyRevenueChart quarters={selectedRow.quarters} period={period} height={48} />
      </SelectionCard>
    </ListItem>
  );

  return (
    <Sheet
      title={title}
      subtitle={joinDetails(period.label, period.formatExactAmount(totalRevenue))}
      listHeight={selectionCardHeight + rows.length * ROW_HEIGHT + spacing.xl}
    >
      <List
        ref={listRef}
        items={rows}
        keyExtractor={(row) => row.key}
        renderItem={renderRow}
        ListHeaderComponent={header}
        isInSheet
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, paddingVertical: spacing.xs, justifyContent: 'center' },
});
