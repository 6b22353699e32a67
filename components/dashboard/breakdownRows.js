import { formatCount, joinDetails } from '../../domain/common/formatting.js';
import { Column, ProgressBar, Row, SecondaryText, Text } from '../ui/index.js';
import { formatWholePercent } from './kpiFormats.js';

/** One line: the label, then the share and orders if isDetailed, then the revenue. */
export function RosterRow({ row, period, isDetailed, isSelected }) {
  return (
    <Row>
      <Text
        variant={isSelected ? 'detailStrong' : 'detail'}
        color={isSelected ? 'primary' : 'text'}
        numberOfLines={1}
        fill
      >
        {row.label}
      </Text>
      {isDetailed && (
        <SecondaryText variant="caption">
          {joinDetails(formatCount(row.orders, 'order'), formatWholePercent(row.sharePct))}
        </SecondaryText>
      )}
      <Text variant="detailStrong" align="right" style={{ minWidth: 60 }}>
        {period.formatAmount(row.revenue)}
      </Text>
    </Row>
  );
}

/** A RosterRow over a bar that is full for topRow. */
export function ShareRow({ topRow, ...rowProps }) {
  return (
    <Column gap="xs">
      <RosterRow {...rowProps} />
      <ProgressBar fraction={topRow.sharePct === 0 ? 0 : rowProps.row.sharePct / topRow.sharePct} />
    </Column>
  );
}
