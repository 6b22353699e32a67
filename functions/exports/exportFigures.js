import { HttpsError } from 'firebase-functions/https';
import { getSelectionDates } from '../../domain/orders/dashboardPeriods.js';
import { getSalesFigures } from '../figures/getSalesFigures.js';
import { getPipelineFigures } from '../pipeline/getPipelineFigures.js';
import { buildFigureSheets } from './figureSheets.js';
import { saveWorkbook } from './workbook.js';

/** Exports the dashboard's figures for one financial year and currency. Both sources check the caller's role. */
export async function exportFigures(context, { fy, currency }) {
  const period = getSelectionDates({ fy, quarter: null, monthIndex: null });
  const [{ currencies, currentDate }, pipeline] = await Promise.all([
    getSalesFigures(context, { fy }),
    getPipelineFigures(context, { currency, period }),
  ]);
  const summary = currencies.find((candidate) => candidate.currency === currency);
  if (!summary) {
    throw new HttpsError('failed-precondition', `fy ${fy} has no figures in currency ${currency}`, {
      userMessage: 'There are no figures to export for this year.',
    });
  }

  return saveWorkbook(context, {
    kind: 'figures',
    title: `Sales figures ${fy} ${currency}`,
    sheets: buildFigureSheets({ ...pipeline, summary, fy, currentDate }),
  });
}
