// Firestore has no text search, so a record stores the prefixes of its words for array-contains.
import { MAX_SEARCH_TOKEN_COUNT } from './limits.js';
import { listPhoneSearchTexts } from './phoneNumbers.js';
import { foldText } from './textInput.js';

const MAX_TOKEN_LENGTH = 15;
const LATIN_ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f']/g;
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~·]+/;
const UNPUNCTUATED_INITIALS = /\b[A-Z]{2,3}\b/g;

/** Returns the words of text in lower case, without Latin accents or punctuation. */
export function splitSearchWords(text) {
  const normalizedText = foldText(text)
    .normalize('NFKD')
    .replace(LATIN_ACCENTS_AND_APOSTROPHES, '')
    .toLowerCase();
  return normalizedText.split(WORD_SEPARATORS).filter(Boolean);
}

/** Returns 'aksharma' and 'ksharma' for the words of 'A. K. Sharma'. */
function joinInitials(words) {
  const joinFrom = (index) =>
    words[index]?.length === 1 ? words[index] + joinFrom(index + 1) : (words[index] ?? '');
  return words.flatMap((word, index) => (word.length === 1 ? [joinFrom(index)] : []));
}

/** Returns the other words that text has when it is typed with more or less punctuation. */
function listWordVariants(text) {
  const foldedText = foldText(text);
  const separatedWords = splitSearchWords(foldedText.replaceAll("'", ' '));
  const joinedWords = foldedText.split(/\s+/).map((chunk) => splitSearchWords(chunk).join(''));
  const initials = (foldedText.match(UNPUNCTUATED_INITIALS) ?? []).flatMap((letters) => [
    ...letters.toLowerCase(),
  ]);
  return [...separatedWords, ...joinedWords, ...joinInitials(separatedWords), ...initials];
}

function listPrefixes(word) {
  const characters = [...word].slice(0, MAX_TOKEN_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

export function buildSearchTokens(texts) {
  const presentTexts = texts.filter(Boolean);
  // Variants come last, so the limit drops them first.
  const words = [...presentTexts.flatMap(splitSearchWords), ...presentTexts.flatMap(listWordVariants)];
  const prefixes = [...new Set(words)].flatMap(listPrefixes);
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

export function buildQuoteSearchTokens({ number, clientName, clientCompany, siteName }) {
  const unpaddedSequenceNumber = number?.replace(/^.*-0*/, '');
  return buildSearchTokens([number, unpaddedSequenceNumber, clientName, siteName, clientCompany]);
}

export function buildLeadSearchTokens({ name, company, phone, siteAddress }) {
  return buildSearchTokens([...(phone ? listPhoneSearchTexts(phone) : []), name, company, siteAddress]);
}

/** Joins the groups of a typed phone number into one word. */
export function normalizeLeadSearchText(searchText) {
  const foldedText = foldText(searchText);
  return /^[\d\s+().-]{6,}$/.test(foldedText) ? foldedText.replace(/\D/g, '') : foldedText;
}
