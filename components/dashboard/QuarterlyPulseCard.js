import { useTheme } from '../../theme/index.js';
import { Button, Card, Row, Text } from '../ui/index.js';
import { LegendItem } from './LegendItem.js';
import { QuarterlyRevenueChart } from './QuarterlyRevenueChart.js';

export function QuarterlyPulseCard({ figures, period, onSelectQuarter }) {
  const { colors } = useTheme();

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text role="heading" variant="bodyStrong">
          Quarterly pulse
        </Text>
        <Row>
          <LegendItem label={period.yearLabel} swatchColor={colors.chartSeries[0]} />
          <LegendItem label={period.previousYearLabel} swatchColor={colors.chartComparison} />
        </Row>
      </Row>
      <QuarterlyRevenueChart
        quarters={figures.quarters}
        previousQuarters={figures.previousQuarters}
        period={period}
        height={108}
        onSelectQuarter={onSelectQuarter}
      />
      {period.quarter !== null && (
        <Button label="Show the whole year" variant="outline" onPress={() => onSelectQuarter(null)} />
      )}
    </Card>
  );
}
