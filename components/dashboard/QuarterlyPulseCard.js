import { formatCalendarDate } from '../../domain/common/formatting.js';
import {
  buildMonthSelection,
  formatSelection,
  listStartedMonthIndexes,
} from '../../domain/orders/dashboardPeriods.js';
import { getFinancialPeriod } from '../../domain/orders/financialYear.js';
import { useTheme } from '../../theme/index.js';
import { Button, Card, OptionSheet, Row, SecondaryText, Text, useOpenSheet } from '../ui/index.js';
import { LegendItem } from './LegendItem.js';
import { QuarterlyRevenueChart } from './QuarterlyRevenueChart.js';

/** onSelect receives a selection: the year, a quarter or a month. */
export function QuarterlyPulseCard({ figures, period, onSelect }) {
  const openSheet = useOpenSheet();
  const { colors } = useTheme();
  const { fy, currentDate } = period;
  const yearSelection = { fy, quarter: null, monthIndex: null };
  const currentPeriod = getFinancialPeriod(currentDate);
  const runningQuarter = currentPeriod.fy === fy ? currentPeriod.quarter : null;
  const previousQuarters = figures.previousQuarters.map((totals, index) =>
    index + 1 === runningQuarter ? figures.comparableQuarters[index] : totals,
  );

  async function chooseMonth() {
    const options = listStartedMonthIndexes(yearSelection, currentDate).map((monthIndex) => ({
      value: monthIndex,
      label: formatSelection(buildMonthSelection(fy, monthIndex)),
      description: period.formatExactAmount(figures.months[monthIndex].revenue),
    }));
    const monthIndex = await openSheet(OptionSheet, {
      title: 'Month',
      options: options.reverse(),
      selectedValue: period.monthIndex,
    });
    if (monthIndex !== undefined) onSelect(buildMonthSelection(fy, monthIndex));
  }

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
        previousQuarters={previousQuarters}
        period={period}
        height={108}
        onSelectQuarter={(quarter) => onSelect({ ...yearSelection, quarter })}
      />
      {runningQuarter !== null && (
        <SecondaryText variant="caption" align="center">
          {`Both Q${runningQuarter} bars run to ${formatCalendarDate(currentDate, 'd MMM')}.`}
        </SecondaryText>
      )}
      <Row wrap>
        <Button
          label={period.monthIndex === null ? 'Choose a month' : period.label}
          variant="outline"
          fill
          onPress={chooseMonth}
        />
        {period.quarter !== null && (
          <Button
            label="Show the whole year"
            variant="outline"
            fill
            onPress={() => onSelect(yearSelection)}
          />
        )}
      </Row>
    </Card>
  );
}
