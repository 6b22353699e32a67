import { formatCount, joinDetails } from '../../domain/common/formatting.js';
import { spacing } from '../../theme/index.js';
import { Column, ProgressBar, Row, SecondaryText, Text } from '../ui/index.js';
import { formatWholePercent } from './kpiFormats.js';

function RowLabel({ row, isSelected, ...textProps }) {
  return (
    <Text
      variant={isSelected ? 'detailStrong' : 'detail'}
      color={isSelected ? 'primary' : 'text'}
      {...textProps}
    >
      {row.label}
    </Text>
  );
}

function Revenue({ row, period, isExact }) {
  return (
    <Text variant="detailStrong" align="right" style={{ minWidth: isExact ? 100 : 60 }}>
      {isExact ? period.formatExactAmount(row.revenue) : period.formatAmount(row.revenue)}
    </Text>
  );
}

/** Always one line. The selected executive's card has the whole name and the exact revenue. */
export function RosterRow({ row, period, isSelected }) {
  const { targetPct } = row;

  return (
    <Row>
      <RowLabel row={row} isSelected={isSelected} numberOfLines={1} fill />
      {targetPct !== null && (
        <SecondaryText variant="caption" color={targetPct >= 100 ? 'success' : 'secondaryText'}>
          {targetPct}% of target
        </SecondaryText>
      )}
      <Revenue row={row} period={period} />
    </Row>
  );
}

/** The bar is full for topRow. With isDetailed, the revenue is exact and a caption follows the label. */
export function ShareRow({ row, topRow, period, isDetailed, isSelected }) {
  return (
    <Column gap="xs">
      <Row>
        <Row gap="none" justify="space-between" wrap fill style={{ columnGap: spacing.sm }}>
          <RowLabel row={row} isSelected={isSelected} />
          {isDetailed && (
            <SecondaryText variant="caption">
              {joinDetails(formatCount(row.orders, 'order'), formatWholePercent(row.sharePct))}
            </SecondaryText>
          )}
        </Row>
        <Revenue row={row} period={period} isExact={isDetailed} />
      </Row>
      <ProgressBar fraction={topRow.sharePct === 0 ? 0 : row.sharePct / topRow.sharePct} />
    </Column>
  );
}
