export function formatWholePercent(percentage) {
  return percentage > 0 && percentage < 1 ? '<1%' : `${Math.round(percentage)}%`;
}

/** Returns { name, label, text } for each KPI. period is the dashboard's, with its formatters. */
export function describeKpis(kpis, period) {
  const describeKpi = (name, label, formatValue) => ({
    name,
    label,
    text: kpis[name] === null ? '—' : formatValue(kpis[name]),
  });

  return [
    describeKpi('revenue', 'Revenue', period.formatAmount),
    describeKpi('orders', 'Orders', period.formatInteger),
    describeKpi('averageOrderValue', 'Average order', period.formatAmount),
    describeKpi('conversionPct', 'Conversion', formatWholePercent),
  ];
}
