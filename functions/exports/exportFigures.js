import { HttpsError } from 'firebase-functions/https';
import { getSalesFigures } from '../figures/getSalesFigures.js';
import { getPipelineFigures } from '../pipeline/getPipelineFigures.js';
import { buildFigureSheets } from './figureSheets.js';
import { saveWorkbook } from './workbook.js';

/** Exports the dashboard's figures for one financial year and currency. Both sources check the caller's role. */
export async function exportFigures(context, { fy, currency }) {
  const startYear = parseInt(fy, 10);
  const period = { startDate: `${startYear}-04-01`, endDate: `${startYear + 1}-03-31` };
  const { currencies, currentDate } = await getSalesFigures(context, { fy });
  const summary = currencies.find((candidate) => candidate.currency === currency);
  if (!summary) {
    throw new HttpsError('failed-precondition', `fy ${fy} has no figures in currency ${currency}`, {
      userMessage: 'There are no figures to export for this year.',
    });
  }

  const pipeline = await getPipelineFigures(context, { currency, period });
  return saveWorkbook(context, {
    kind: 'figures',
    title: `Sales figures ${fy} ${currency}`,
    sheets: buildFigureSheets({ ...pipeline, summary, startDate: period.startDate, currentDate }),
  });
}
