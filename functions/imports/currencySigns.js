import { CURRENCY_CODES } from '../../domain/common/currencies.js';

// A sign is a symbol such as "$" or "US$", an ISO 4217 code, or a key of SIGN_BY_ALIAS.
const SIGN_BY_ALIAS = {
  DHS: 'AED',
  DOLLAR: '$',
  DOLLARS: '$',
  EURO: 'EUR',
  EUROS: 'EUR',
  RMB: 'CNY',
  RS: 'INR',
  RUPEES: 'INR',
};
const WORDS = [...Object.keys(SIGN_BY_ALIAS), ...CURRENCY_CODES];
const WORD = String.raw`(?<!\p{L})(?:${WORDS.join('|')})(?!\p{L})`;
const SYMBOL = String.raw`(?<!\p{L})[A-Z]{1,2}\$|\p{Sc}`;
const SIGN_PATTERN = new RegExp(`${SYMBOL}|${WORD}`, 'giu');
const OUTER_SIGN_PATTERN = new RegExp(`(?<=^-?)(${SYMBOL}|${WORD}\\.?) ?|(${SYMBOL}|${WORD}\\.?)$`, 'giu');
// In a heading these codes are words: "incl. all taxes", "std. rate", "MOP" (market operating price).
const HOMOGRAPH_PATTERN = /\b(ALL|MOP|SSP|STD|TOP)\b/gi;
// International English qualifies every dollar sign, as in "US$".
const SYMBOL_LOCALE = 'en-001';

export function removeCurrencySign(amountText) {
  return amountText.replace(OUTER_SIGN_PATTERN, '');
}

export function listCurrencySigns(text) {
  return text.normalize('NFKC').match(SIGN_PATTERN) ?? [];
}

export function listHeadingCurrencySigns(text) {
  return listCurrencySigns(text.replace(HOMOGRAPH_PATTERN, ''));
}

function getCurrencySymbol(currency, currencyDisplay) {
  const numberFormat = new Intl.NumberFormat(SYMBOL_LOCALE, { style: 'currency', currency, currencyDisplay });
  return numberFormat.formatToParts(0).find(({ type }) => type === 'currency').value;
}

/** Returns a predicate for the signs that can mean currency. "$" can mean any dollar or peso. */
export function createSignMatcher(currency) {
  const symbols = ['symbol', 'narrowSymbol'].map((display) => getCurrencySymbol(currency, display));
  // "S$" and "SG$" both mean SGD.
  const qualifiedSymbols = [1, 2].map((length) => currency.slice(0, length) + symbols[1]);
  const ownSigns = [currency, ...symbols, ...qualifiedSymbols].map((sign) => sign.toUpperCase());
  return (sign) =>
    ownSigns.includes(sign.toUpperCase()) || ownSigns.includes(SIGN_BY_ALIAS[sign.toUpperCase()]);
}
