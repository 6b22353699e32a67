import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BreakdownPanels, NoSalesState } from '../../components/dashboard/BreakdownPanels.js';
import { KpiTiles } from '../../components/dashboard/KpiTiles.js';
import { QuarterlyPulseCard } from '../../components/dashboard/QuarterlyPulseCard.js';
import {
  BrandHeader,
  Column,
  ListItem,
  OptionSheet,
  QueryBoundary,
  RefreshErrorNotice,
  ScrollContent,
  SegmentedControl,
  useOpenSheet,
  useRefreshControl,
  useTabBarClearance,
} from '../../components/ui/index.js';
import { formatCompactAmount } from '../../domain/common/compactAmounts.js';
import {
  formatFinancialYear,
  getFinancialPeriod,
  getPreviousFinancialYear,
} from '../../domain/orders/financialYear.js';
import { formatNumber } from '../../domain/common/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { useGetSalesFiguresQuery } from '../../store/dashboardApi.js';
import { spacing, useTheme } from '../../theme/index.js';

function buildPeriod({ fy, quarter, currency, locale }) {
  const yearLabel = formatFinancialYear(fy);
  const previousYearLabel = formatFinancialYear(getPreviousFinancialYear(fy));
  const quarterPrefix = quarter === null ? '' : `Q${quarter} of `;

  return {
    quarter,
    yearLabel,
    previousYearLabel,
    label: quarterPrefix + yearLabel,
    previousLabel: quarterPrefix + previousYearLabel,
    formatAmount: (amount) => formatCompactAmount(amount, currency, locale),
    formatInteger: (count) => formatNumber(count, locale),
  };
}

export function DashboardScreen({ navigation }) {
  const openSheet = useOpenSheet();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useTabBarClearance();
  const { company, currentDate } = useSession();
  const [{ fy, quarter }, setSelection] = useState({ fy: getFinancialPeriod(currentDate).fy, quarter: null });
  const [selectedCurrency, setSelectedCurrency] = useState(null);
  const figuresQuery = useGetSalesFiguresQuery(fy);
  const refreshControl = useRefreshControl(figuresQuery.refetch);
  const currencies = figuresQuery.currentData?.currencies ?? [];
  const figures = currencies.find(({ currency }) => currency === selectedCurrency) ?? currencies[0];
  const period = buildPeriod({ fy, quarter, currency: figures?.currency, locale: company.locale });

  // The tab stays mounted, and the server updates the figures some time after a quote is sent.
  useEffect(() => navigation.addListener('focus', figuresQuery.refetch), [navigation, figuresQuery.refetch]);

  async function changeYear() {
    const years = figuresQuery.data?.financialYears ?? [fy];
    const options = years.map((value) => ({ value, label: formatFinancialYear(value) }));
    const chosenYear = await openSheet(OptionSheet, { title: 'Financial year', options, selectedValue: fy });
    if (chosenYear) setSelection({ fy: chosenYear, quarter: null });
  }

  const renderFigures = () => (
    <Column gap="md">
      {currencies.length > 1 && (
        <SegmentedControl
          label="Currency"
          labelsByValue={Object.fromEntries(currencies.map(({ currency }) => [currency, currency]))}
          value={figures.currency}
          onChange={setSelectedCurrency}
        />
      )}
      <QuarterlyPulseCard
        figures={figures}
        period={period}
        onSelectQuarter={(chosenQuarter) => setSelection({ fy, quarter: chosenQuarter })}
      />
      <BreakdownPanels figures={figures} period={period} />
    </Column>
  );

  return (
    <Column fill>
      {/* The header scrolls, because with its tiles it would fill half of a small phone. */}
      <ScrollContent
        isFullBleed
        refreshControl={refreshControl}
        contentStyle={{ gap: spacing.md, paddingBottom }}
      >
        <BrandHeader
          title="Dashboard"
          subtitle={`Against ${period.previousLabel}`}
          action={{ label: period.yearLabel, icon: 'calendar', onPress: changeYear }}
        >
          {figures && <KpiTiles figures={figures} period={period} />}
        </BrandHeader>
        <RefreshErrorNotice query={figuresQuery} />
        <ListItem gap="none">
          <QueryBoundary query={figuresQuery}>
            {() => (figures ? renderFigures() : <NoSalesState period={period} />)}
          </QueryBoundary>
        </ListItem>
      </ScrollContent>
      <View
        style={{
          position: 'absolute',
          width: '100%',
          height: insets.top,
          backgroundColor: colors.headerGradient[0],
        }}
      />
    </Column>
  );
}
