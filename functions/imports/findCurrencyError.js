import { getCellText, getNonEmptyTexts } from './cellText.js';
import { createSignMatcher, findCurrencySigns, findHeadingCurrencySigns } from './currencySigns.js';

const CURRENCY_HEADER_PATTERN = /^(price )?(currency( code)?|curr\.?|ccy)$/i;

function listCellMentions(records, columnIndex) {
  return records.map(({ row, cells }) => ({
    location: `Row ${row}`,
    signs: findCurrencySigns(getCellText(cells[columnIndex])),
  }));
}

function listColumnMentions({ headers, records, columnFormats }, priceIndex) {
  const currencyIndex = headers.findIndex((header) => CURRENCY_HEADER_PATTERN.test(header));
  return [
    {
      location: `The heading “${headers[priceIndex]}”`,
      signs: findHeadingCurrencySigns(headers[priceIndex]),
    },
    ...Array.from(columnFormats[priceIndex] ?? [], (formatText) => ({
      location: `The cell format under “${headers[priceIndex]}”`,
      signs: findCurrencySigns(formatText),
    })),
    ...listCellMentions(records, priceIndex),
    ...listCellMentions(records, currencyIndex),
  ];
}

/** Reads the titles above the headers, and the rows that hold only a note. */
function listNoteMentions({ titleRecords, records }) {
  const noteRecords = records.filter(({ cells }) => getNonEmptyTexts(cells).length === 1);
  return [...titleRecords, ...noteRecords].map(({ row, cells }) => ({
    location: `Row ${row}`,
    signs: findHeadingCurrencySigns(getNonEmptyTexts(cells).join(' ')),
  }));
}

function hasSigns({ signs }) {
  return signs.length > 0;
}

/**
 * Returns the message for the admin if the sheet's prices are not in currency, or null. One sign refuses the
 * whole sheet, because a column often has a sign only on its first price.
 */
export function findCurrencyError(table, { columnMapping }, currency) {
  if (!currency || columnMapping.price === null) return null;
  const columnMentions = listColumnMentions(table, columnMapping.price).filter(hasSigns);
  // A note can be about another amount, such as freight, so the price column takes precedence.
  const mentions = columnMentions.length > 0 ? columnMentions : listNoteMentions(table).filter(hasSigns);
  const isOwnSign = createSignMatcher(currency);
  const mismatch = mentions.find(({ signs }) => !signs.some(isOwnSign));
  if (!mismatch) return null;
  return `${mismatch.location} gives prices in ${mismatch.signs[0]}, but the price list is in ${currency}. Choose another list, or give the prices in ${currency} and say so in their heading.`;
}
