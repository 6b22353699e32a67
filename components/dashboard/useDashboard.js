import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { formatCompactAmount } from '../../domain/common/compactAmounts.js';
import { formatCurrency, formatNumber } from '../../domain/common/formatting.js';
import {
  countTargetMonths,
  formatSelection,
  getSelectionDates,
} from '../../domain/orders/dashboardPeriods.js';
import {
  formatFinancialYear,
  getFinancialPeriod,
  getPreviousFinancialYear,
} from '../../domain/orders/financialYear.js';
import { useSession } from '../../hooks/useSession.js';
import { useGetPipelineFiguresQuery, useGetSalesFiguresQuery } from '../../store/dashboardApi.js';

/** Returns selection with the labels and formatters that the dashboard's cards share. */
function buildPeriod(selection, { currentDate, currency, locale }) {
  return {
    ...selection,
    currentDate,
    targetMonthCount: countTargetMonths(selection, currentDate),
    label: formatSelection(selection),
    yearLabel: formatFinancialYear(selection.fy),
    previousYearLabel: formatFinancialYear(getPreviousFinancialYear(selection.fy)),
    formatAmount: (amount) => formatCompactAmount(amount, currency, locale),
    formatExactAmount: (amount) => formatCurrency(amount, currency, locale),
    formatInteger: (count) => formatNumber(count, locale),
  };
}

/** figures are those of one currency, and undefined while they load or when the year has none. */
export function useDashboard() {
  const navigation = useNavigation();
  const { company, currentDate } = useSession();
  const [selection, setSelection] = useState({
    fy: getFinancialPeriod(currentDate).fy,
    quarter: null,
    monthIndex: null,
  });
  const [selectedCurrency, setSelectedCurrency] = useState(null);
  const figuresQuery = useGetSalesFiguresQuery(selection.fy);
  const currencies = figuresQuery.currentData?.currencies ?? [];
  const figures = currencies.find(({ currency }) => currency === selectedCurrency) ?? currencies[0];
  const pipelineQuery = useGetPipelineFiguresQuery(
    { currency: figures?.currency, period: getSelectionDates(selection) },
    { skip: !figures },
  );
  const refetchFigures = () => Promise.all([figuresQuery.refetch(), figures && pipelineQuery.refetch()]);

  // The tab stays mounted, and the server updates the figures some time after a quote is sent.
  const handleFocus = useEffectEvent(refetchFigures);
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  const period = buildPeriod(selection, { currentDate, currency: figures?.currency, locale: company.locale });
  return {
    figuresQuery,
    pipelineQuery,
    currencies,
    figures,
    period,
    setSelection,
    setSelectedCurrency,
    refetchFigures,
  };
}
