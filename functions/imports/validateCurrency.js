import { formatCell } from './cellText.js';
import { createSignMatcher, listCurrencySigns, listHeadingCurrencySigns } from './currencySigns.js';
import { listNoteRows } from './sheetNotes.js';

const CURRENCY_HEADER_PATTERN = /^(price )?(currency( code)?|curr\.?|ccy)$/i;

function listCellCurrencyReferences(records, columnIndex) {
  return records.map(({ row, cells }) => ({
    location: `Row ${row}`,
    signs: listCurrencySigns(formatCell(cells[columnIndex])),
  }));
}

function listColumnCurrencyReferences({ headers, records, columnFormats }, priceIndex) {
  const currencyIndex = headers.findIndex((header) => CURRENCY_HEADER_PATTERN.test(header));
  return [
    {
      location: `The heading “${headers[priceIndex]}”`,
      signs: listHeadingCurrencySigns(headers[priceIndex]),
    },
    ...Array.from(columnFormats[priceIndex] ?? [], (formatText) => ({
      location: `The cell format under “${headers[priceIndex]}”`,
      signs: listCurrencySigns(formatText),
    })),
    ...listCellCurrencyReferences(records, priceIndex),
    ...listCellCurrencyReferences(records, currencyIndex),
  ];
}

function listNoteCurrencyReferences(table) {
  return listNoteRows(table).map(({ row, text }) => ({
    location: `Row ${row}`,
    signs: listHeadingCurrencySigns(text),
  }));
}

function hasSigns({ signs }) {
  return signs.length > 0;
}

/**
 * Returns the message for the admin if the sheet's prices are not in currency, or null. One sign refuses the
 * whole sheet, because a column often has a sign only on its first price.
 */
export function validateCurrency(table, { columnMapping }, currency) {
  if (!currency || columnMapping.price === null) return null;
  const columnReferences = listColumnCurrencyReferences(table, columnMapping.price).filter(hasSigns);
  // A note can be about another amount, such as freight, so the price column takes precedence.
  const references =
    columnReferences.length > 0 ? columnReferences : listNoteCurrencyReferences(table).filter(hasSigns);
  const isOwnSign = createSignMatcher(currency);
  const mismatch = references.find(({ signs }) => !signs.some(isOwnSign));
  if (!mismatch) return null;
  return `${mismatch.location} gives prices in ${mismatch.signs[0]}, but the price list is in ${currency}. Choose another list, or give the prices in ${currency} and say so in their heading.`;
}
