// savedQuote is the version that the editor started from, and storedQuote another device's newer one.
import isEqual from 'fast-deep-equal';
import { pickChanges, pickFields } from '../common/changes.js';
import {
  formatCalendarDate,
  formatCurrency,
  formatPercent,
  formatProductName,
} from '../common/formatting.js';
import { DRAFT_FIELD_NAMES, upsertLine } from './quoteDrafts.js';

const includesLine = (lines, line) => lines.some(({ id }) => id === line.id);

function diffLines(baseLines, lines) {
  return {
    upsertedLines: lines.filter((line) => !baseLines.some((baseLine) => isEqual(baseLine, line))),
    removedLines: baseLines.filter((baseLine) => !includesLine(lines, baseLine)),
  };
}

/** Returns storedQuote with the edits that turned savedQuote into draft. Where both changed a field or line, draft wins. */
export function rebaseDraft(draft, { savedQuote, storedQuote }) {
  const { upsertedLines, removedLines } = diffLines(savedQuote.lines, draft.lines);
  const remainingLines = storedQuote.lines.filter((line) => !includesLine(removedLines, line));
  const rebasedDraft = {
    ...storedQuote,
    ...pickChanges(savedQuote, pickFields(draft, DRAFT_FIELD_NAMES)),
    lines: upsertedLines.reduce((lines, line) => upsertLine(lines, line), remainingLines),
  };
  // A line from the other list keeps its price here, which the editor then reports as outdated.
  const { priceListId } = rebasedDraft;
  return { ...rebasedDraft, lines: rebasedDraft.lines.map((line) => ({ ...line, priceListId })) };
}

/** Returns what the other device changed, in the user's words. */
export function listStoredChangeMessages({ savedQuote, storedQuote }, { productsById, locale }) {
  const messagesByField = {
    leadId: `Client: ${storedQuote.clientName}`,
    siteName: `Site: ${storedQuote.siteName || 'none'}`,
    priceListId: 'Another price list',
    validUntil: `Valid until ${formatCalendarDate(storedQuote.validUntil)}`,
    discountPct: `Overall discount: ${formatPercent(storedQuote.discountPct, locale)}`,
    taxRatePct: 'Updated tax',
    total: `Total: ${formatCurrency(storedQuote.total, storedQuote.currency, locale)}`,
  };
  const { upsertedLines, removedLines } = diffLines(savedQuote.lines, storedQuote.lines);
  const formatLineChange = (verb, line) => `${verb} ${formatProductName(productsById.get(line.productId))}`;

  return [
    ...Object.keys(messagesByField)
      .filter((fieldName) => savedQuote[fieldName] !== storedQuote[fieldName])
      .map((fieldName) => messagesByField[fieldName]),
    ...upsertedLines.map((line) =>
      formatLineChange(includesLine(savedQuote.lines, line) ? 'Changed' : 'Added', line),
    ),
    ...removedLines.map((line) => formatLineChange('Removed', line)),
  ];
}
