// A query is a list of terms, and a product must match each in one of its spellings. A lower rank is a better match.
import { splitSearchWords } from '../common/searchTokens.js';
import { foldText } from '../common/textInput.js';
import { extractSizeQueries, listMatchingSizes } from './sizeQueries.js';
import { listCorrections } from './spelling.js';

const WHOLE_WORD_RANK = 1;
const PREFIX_RANK = 2;
const SUBSTRING_RANK = 3;
const NO_MATCH_RANK = 4;
const MIN_SUBSTRING_LENGTH = 3;
const MAX_CORRECTION_COUNT = 3;

const STOP_WORDS = ['tile', 'tiles', 'look', 'finish', 'for', 'in', 'and'];
const SYNONYM_GROUPS = [
  ['grey', 'gray'],
  ['matt', 'matte'],
  ['gloss', 'glossy'],
  ['wood', 'wooden'],
  ['antiskid', 'antislip', 'nonslip'],
];

function buildWordTerm(word, isCode) {
  const spellings = SYNONYM_GROUPS.find((group) => group.includes(word)) ?? [word];
  return { text: word, spellings, isLiteral: isCode };
}

/** A size can also be part of a code, such as 'NV 3X5'. */
function buildSizeTerm(sizeQuery, { groups, groupIndexes }) {
  const text = `${sizeQuery.firstSide}x${sizeQuery.secondSide}`;
  const sizesMm = groups.map(({ product }) => product.sizeMm);
  const matchingSizes = listMatchingSizes(sizesMm, sizeQuery);
  const isGroupMatch = sizesMm.map((sizeMm) => matchingSizes.includes(sizeMm));
  return {
    text,
    spellings: [text],
    isLiteral: true,
    hasSize: (productIndex) => isGroupMatch[groupIndexes[productIndex]],
  };
}

/** A literal term, which is a size or any part of a token with a digit, is never corrected or matched inside a word. */
function parseTerms(searchText, sizeFacet) {
  const { sizeQueries, remainingText } = extractSizeQueries(
    foldText(searchText.replace(/\s?½/g, '.5')).toLowerCase(),
  );
  const wordTerms = remainingText
    .split(/\s+/)
    .flatMap((token) => splitSearchWords(token).map((word) => buildWordTerm(word, /\d/.test(token))));
  const terms = [...wordTerms, ...sizeQueries.map((sizeQuery) => buildSizeTerm(sizeQuery, sizeFacet))];
  return terms.filter(({ text, isLiteral }) => isLiteral || terms.length === 1 || !STOP_WORDS.includes(text));
}

/** Returns rankProduct(productIndex) for one spelling. */
function buildSpellingRanker({ indexedTexts, wordTexts }, spelling, isLiteral) {
  const wordStart = ` ${spelling}`;
  const wholeWord = `${wordStart} `;
  const allowsSubstring = !isLiteral && spelling.length >= MIN_SUBSTRING_LENGTH;

  return (productIndex) => {
    const text = indexedTexts[productIndex];
    if (allowsSubstring && !text.includes(spelling)) return NO_MATCH_RANK;
    if (text.includes(wordStart)) return text.includes(wholeWord) ? WHOLE_WORD_RANK : PREFIX_RANK;
    return allowsSubstring && wordTexts[productIndex].includes(spelling) ? SUBSTRING_RANK : NO_MATCH_RANK;
  };
}

/** Returns those of productIndexes that match term, and adds the rank of each to ranks. */
function applyTerm(index, { spellings, isLiteral, hasSize }, productIndexes, ranks) {
  const rankProduct = spellings
    .map((spelling) => buildSpellingRanker(index, spelling, isLiteral))
    .reduce(
      (rankFirst, rankSecond) => (productIndex) =>
        Math.min(rankFirst(productIndex), rankSecond(productIndex)),
    );

  return productIndexes.filter((productIndex) => {
    const rank = hasSize?.(productIndex) ? WHOLE_WORD_RANK : rankProduct(productIndex);
    if (rank === NO_MATCH_RANK) return false;
    ranks[productIndex] += rank;
    return true;
  });
}

/** A stable counting sort. A product whose whole name or code is queryKey comes first. */
function sortByRank({ nameKeys, codeKeys }, productIndexes, ranks, queryKey) {
  for (const keys of [nameKeys, codeKeys]) {
    for (let index = keys.indexOf(queryKey); index >= 0; index = keys.indexOf(queryKey, index + 1)) {
      ranks[index] = 0;
    }
  }
  const indexesByRank = [];
  productIndexes.forEach((productIndex) => (indexesByRank[ranks[productIndex]] ??= []).push(productIndex));
  return [].concat(...indexesByRank.filter(Boolean));
}

/** Returns the matching productIndexes, the best first, and correctedText if a word that no product has was corrected. */
export function searchByText(index, searchText) {
  const terms = parseTerms(searchText, index.sizeFacet);
  if (terms.length === 0) return { productIndexes: index.productIndexes };
  const ranks = new Uint16Array(index.products.length);
  const unknownTerms = [];
  let matches = index.productIndexes;

  for (const term of terms) {
    const termMatches = applyTerm(index, term, matches, ranks);
    if (termMatches.length > 0) matches = termMatches;
    else if (!term.isLiteral && !index.vocabularyText.includes(` ${term.text}`)) unknownTerms.push(term);
    else return { productIndexes: [] };
  }

  /** Narrows matches by the closest correction that leaves any. Returns whether there was one. */
  function applyCorrection(term) {
    return listCorrections(index.vocabulary, term.text)
      .slice(0, MAX_CORRECTION_COUNT)
      .some((word) => {
        const termMatches = applyTerm(index, buildWordTerm(word, false), matches, ranks);
        if (termMatches.length === 0) return false;
        matches = termMatches;
        term.text = word;
        return true;
      });
  }

  if (!unknownTerms.every(applyCorrection)) return { productIndexes: [] };
  const words = terms.map(({ text }) => text);
  return {
    productIndexes: sortByRank(index, matches, ranks, words.join('')),
    correctedText: unknownTerms.length > 0 ? words.join(' ') : undefined,
  };
}
