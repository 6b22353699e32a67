// The detail of the selected row of a panel.
import { calculateKpis } from '../../domain/orders/dashboard.js';
import { joinDetails } from '../../domain/common/formatting.js';
import { Avatar, Column, InsetCard, ListRow, ProgressBar, Row, Text } from '../ui/index.js';
import { BrandSplit } from './BrandSplit.js';
import { buildKpiItems, formatWholePercent } from './kpiFormats.js';

function TitledCard({ title, row, children }) {
  return (
    <InsetCard>
      <Text role="heading" variant="overline" color="secondaryText">
        {joinDetails(title, row.label)}
      </Text>
      {children}
    </InsetCard>
  );
}

export function TrendCard({ row, children }) {
  return (
    <TitledCard title="By quarter" row={row}>
      {children}
    </TitledCard>
  );
}

export function BrandSplitCard({ row, period, isDetailed, children }) {
  return (
    <TitledCard title="Brand split" row={row}>
      <BrandSplit row={row} period={period} isDetailed={isDetailed} />
      {children}
    </TitledCard>
  );
}

export function ExecutiveCard({ row, period, isDetailed, children }) {
  const formatAmount = isDetailed ? period.formatExactAmount : period.formatAmount;

  return (
    <InsetCard>
      <ListRow
        title={row.label}
        subtitle={`${formatWholePercent(row.sharePct)} of revenue`}
        leading={<Avatar name={row.label} />}
        padding="none"
      />
      {row.target !== null && (
        <Column gap="xs">
          <ProgressBar fraction={Math.min(1, row.targetPct / 100)} />
          <Text variant="detail" color={row.targetPct >= 100 ? 'success' : 'secondaryText'}>
            {`${row.targetPct}% of the ${period.formatAmount(row.target)} target for ${period.targetMonthCount === 1 ? 'the month' : `${period.targetMonthCount} months`}`}
          </Text>
        </Column>
      )}
      <Row align="flex-end" justify="space-between" wrap>
        {buildKpiItems(calculateKpis(row), { ...period, formatAmount }).map(({ label, text }) => (
          <Column key={label} accessible style={{ width: '47%' }}>
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
            <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
              {text}
            </Text>
          </Column>
        ))}
      </Row>
      {children}
    </InsetCard>
  );
}
