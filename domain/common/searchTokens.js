// Firestore has no text search, so a record stores the prefixes of its words for array-contains.
import { MAX_SEARCH_TOKEN_COUNT } from './limits.js';
import { listPhoneSearchTexts } from './phoneNumbers.js';

const MAX_TOKEN_LENGTH = 15;
const LATIN_ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~·–—“”]+/;

/** Returns the words of text in lower case, without Latin accents or punctuation. */
export function splitSearchWords(text) {
  const normalizedText = text.normalize('NFKD').replace(LATIN_ACCENTS_AND_APOSTROPHES, '').toLowerCase();
  return normalizedText.split(WORD_SEPARATORS).filter(Boolean);
}

function listPrefixes(word) {
  const characters = [...word].slice(0, MAX_TOKEN_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

export function buildSearchTokens(texts) {
  const prefixes = texts.filter(Boolean).flatMap(splitSearchWords).flatMap(listPrefixes);
  return [...new Set(prefixes)].slice(0, MAX_SEARCH_TOKEN_COUNT);
}

/** Returns the tokens that a record must have to match searchText, the longest first. */
export function buildQueryTokens(searchText) {
  const tokens = splitSearchWords(searchText).map((word) => listPrefixes(word).pop());
  // On a tie the last word wins: it is the selective part of a number such as Q-2627-0142.
  return tokens.reverse().sort((first, second) => second.length - first.length);
}

/** The same match as a token query, for records that are already in memory. */
export function matchesSearchText(texts, searchText) {
  const tokens = buildSearchTokens(texts);
  return buildQueryTokens(searchText).every((token) => tokens.includes(token));
}

export function buildQuoteSearchTokens({ number, clientName, siteName }) {
  const unpaddedSequenceNumber = number?.replace(/^.*-0*/, '');
  return buildSearchTokens([number, unpaddedSequenceNumber, clientName, siteName]);
}

export function buildLeadSearchTokens({ name, company, phone }) {
  return buildSearchTokens([...(phone ? listPhoneSearchTexts(phone) : []), name, company]);
}

/** Joins the groups of a typed phone number into one word, without a trunk or international prefix. */
export function normalizeLeadSearchText(searchText) {
  if (!/^[\d\s+()-]{6,}$/.test(searchText)) return searchText;
  return searchText.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
}
