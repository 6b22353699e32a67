import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { BreakdownPanels, NoSalesState } from '../../components/dashboard/BreakdownPanels.js';
import { KpiTiles } from '../../components/dashboard/KpiTiles.js';
import { LossesCard, OpenQuotesCard } from '../../components/dashboard/PipelineCards.js';
import { QuarterlyPulseCard } from '../../components/dashboard/QuarterlyPulseCard.js';
import { TopTilesCard } from '../../components/dashboard/TopTilesCard.js';
import { useDashboard } from '../../components/dashboard/useDashboard.js';
import { ExportSheet } from '../../components/exports/ExportSheet.js';
import {
  BrandHeader,
  Button,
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
import { formatFinancialYear } from '../../domain/orders/financialYear.js';
import { spacing, useTheme } from '../../theme/index.js';

export function DashboardScreen() {
  const openSheet = useOpenSheet();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useTabBarClearance();
  const {
    figuresQuery,
    pipelineQuery,
    currencies,
    figures,
    period,
    setSelection,
    setSelectedCurrency,
    refetchFigures,
  } = useDashboard();
  const refreshControl = useRefreshControl(refetchFigures);
  const { fy } = period;

  async function changeYear() {
    const years = figuresQuery.data?.financialYears ?? [fy];
    const options = years.map((value) => ({ value, label: formatFinancialYear(value) }));
    const chosenYear = await openSheet(OptionSheet, { title: 'Financial year', options, selectedValue: fy });
    if (chosenYear) setSelection({ fy: chosenYear, quarter: null, monthIndex: null });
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
      <QuarterlyPulseCard figures={figures} period={period} onSelect={setSelection} />
      <BreakdownPanels figures={figures} period={period} />
      <OpenQuotesCard pipelineQuery={pipelineQuery} period={period} />
      <TopTilesCard topTiles={figures.topTiles} period={period} />
      <LossesCard pipelineQuery={pipelineQuery} period={period} />
      <Button
        label="Export to Excel"
        icon="download"
        variant="tinted"
        onPress={() => openSheet(ExportSheet, { kind: 'figures', fy, currency: figures.currency })}
      />
    </Column>
  );

  return (
    <Column fill>
      {/* Only the status bar's background is fixed. With its tiles, the header would fill half of a small phone. */}
      <View style={{ height: insets.top, backgroundColor: colors.headerGradient[0] }} />
      <ScrollContent
        isFullBleed
        refreshControl={refreshControl}
        contentStyle={{ gap: spacing.md, paddingBottom }}
      >
        <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
          <BrandHeader
            title="Dashboard"
            subtitle={period.quarter === null ? 'Whole year' : period.label}
            action={{ label: period.yearLabel, icon: 'calendar', onPress: changeYear }}
          >
            {figures && (
              <KpiTiles
                figures={figures}
                period={period}
                comparisonDate={figuresQuery.currentData.comparisonDate}
              />
            )}
          </BrandHeader>
        </SafeAreaInsetsContext>
        <RefreshErrorNotice query={figuresQuery} />
        <ListItem gap="none">
          <QueryBoundary query={figuresQuery}>
            {() => (figures ? renderFigures() : <NoSalesState period={period} />)}
          </QueryBoundary>
        </ListItem>
      </ScrollContent>
    </Column>
  );
}
