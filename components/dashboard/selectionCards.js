// The detail of the selected row of a panel.
import { calculateKpis } from '../../domain/orders/dashboard.js';
import { joinDetails } from '../../domain/common/formatting.js';
import { Avatar, Column, InsetCard, ListRow, Row, Text } from '../ui/index.js';
import { BrandSplit } from './BrandSplit.js';
import { buildKpiItems, formatWholePercent } from './kpiFormats.js';

function TitledCard({ title, row, children }) {
  return (
    <InsetCard>
      <Text role="heading" variant="overline" color="secondaryText" numberOfLines={1}>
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

export function BrandSplitCard({ row, period, children }) {
  return (
    <TitledCard title="Brand split" row={row}>
      <BrandSplit row={row} period={period} />
      {children}
    </TitledCard>
  );
}

export function ExecutiveCard({ row, period, children }) {
  return (
    <InsetCard>
      <ListRow
        title={row.label}
        subtitle={`${formatWholePercent(row.sharePct)} of revenue`}
        leading={<Avatar name={row.label} />}
        padding="none"
      />
      <Row justify="space-between" wrap>
        {buildKpiItems(calculateKpis(row), period).map(({ label, text }) => (
          <Column key={label} accessible>
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
            <Text variant="bodyStrong">{text}</Text>
          </Column>
        ))}
      </Row>
      {children}
    </InsetCard>
  );
}
