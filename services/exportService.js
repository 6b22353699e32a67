const FUNCTION_NAMES_BY_KIND = {
  figures: 'exportFigures',
  leads: 'exportLeads',
  orders: 'exportOrders',
  products: 'exportProducts',
  quotes: 'exportQuotes',
};

export function createExportService({ callFunction }) {
  return {
    /** Resolves with the stored file, { url, fileName }. */
    exportWorkbook: ({ kind, ...filters }) =>
      callFunction(FUNCTION_NAMES_BY_KIND[kind], filters, { isLongRunning: true }),
  };
}
