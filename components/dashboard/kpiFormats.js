export function formatWholePercent(percentage) {
  return percentage > 0 && percentage < 1 ? '<1%' : `${Math.round(percentage)}%`;
}

/** Returns { name, label, text } for each KPI. period is the dashboard's, with its formatters. */
export function buildKpiItems(kpis, period) {
  const buildKpiItem = (name, label, formatValue) => ({
    name,
    label,
    text: kpis[name] === null ? '—' : formatValue(kpis[name]),
  });

  return [
    buildKpiItem('revenue', 'Revenue', period.formatAmount),
    buildKpiItem('orders', 'Orders', period.formatInteger),
    buildKpiItem('averageOrderValue', 'Average order value', period.formatAmount),
    buildKpiItem('conversionPct', 'Conversion', formatWholePercent),
  ];
}
