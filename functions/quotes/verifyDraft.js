import { HttpsError } from 'firebase-functions/https';
import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { listDraftIssues } from '../../domain/quotes/draftIssues.js';
import { getQuoteParties } from './quoteSnapshots.js';
import { verifyQuote } from './verifyQuote.js';

/**
 * Throws unless draft can be printed or sent at instant (a Date), by the server's own products, tax and roles.
 * Returns { lines, company, lead, owner }. Reads in context.transaction if set.
 */
export async function verifyDraft(context, draft, instant) {
  const parties = await getQuoteParties(context, draft);
  const { lines } = await verifyQuote(context, draft);
  const issues = listDraftIssues(
    { ...draft, lines },
    {
      productsById: new Map(lines.map(({ product }) => [product.id, product])),
      company: parties.company,
      role: parties.owner.role,
      currentDate: getCalendarDate(instant, parties.company.timeZone),
    },
  );
  if (issues.length === 0) return { ...parties, lines };

  const issueTypes = [...new Set(issues.map((issue) => issue.type))];
  throw new HttpsError('failed-precondition', `Quote ${draft.id} has the issues ${issueTypes.join(', ')}`, {
    userMessage: issues[0].userMessage,
    issueTypes,
  });
}
