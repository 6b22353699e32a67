import { formatCount, joinDetails } from '../../domain/common/formatting.js';
import { spacing } from '../../theme/index.js';
import { Column, ProgressBar, Row, SecondaryText, Text } from '../ui/index.js';
import { formatWholePercent } from './kpiFormats.js';

/** The label, a caption and the revenue, which is exact if isDetailed. The caption wraps below a long label. */
function RevenueLine({ row, period, caption, captionColor = 'secondaryText', isDetailed, isSelected }) {
  return (
    <Row>
      <Row gap="none" justify="space-between" wrap fill style={{ columnGap: spacing.sm }}>
        <Text variant={isSelected ? 'detailStrong' : 'detail'} color={isSelected ? 'primary' : 'text'}>
          {row.label}
        </Text>
        {caption && (
          <SecondaryText variant="caption" color={captionColor}>
            {caption}
          </SecondaryText>
        )}
      </Row>
      <Text variant="detailStrong" align="right" style={{ minWidth: isDetailed ? 100 : 60 }}>
        {isDetailed ? period.formatExactAmount(row.revenue) : period.formatAmount(row.revenue)}
      </Text>
    </Row>
  );
}

export function RosterRow(lineProps) {
  const { targetPct } = lineProps.row;
  return (
    <RevenueLine
      caption={targetPct !== null && `${targetPct}% of target`}
      captionColor={targetPct >= 100 ? 'success' : 'secondaryText'}
      {...lineProps}
    />
  );
}

/** A RevenueLine over a bar that is full for topRow. */
export function ShareRow({ topRow, ...lineProps }) {
  const { row, isDetailed } = lineProps;

  return (
    <Column gap="xs">
      <RevenueLine
        caption={
          isDetailed && joinDetails(formatCount(row.orders, 'order'), formatWholePercent(row.sharePct))
        }
        {...lineProps}
      />
      <ProgressBar fraction={topRow.sharePct === 0 ? 0 : row.sharePct / topRow.sharePct} />
    </Column>
  );
}
