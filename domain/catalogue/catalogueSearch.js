import { splitSearchWords } from '../common/searchTokens.js';
import { joinWords, listCodeWords, listJoinedSuffixes } from './catalogueWords.js';
import { buildFacet, buildFacetFilter, compareSortKeys, countFacetOptions, FACET_NAMES } from './facets.js';
import { filterByRate, sortByRate } from './priceIndex.js';
import { buildVocabulary } from './spelling.js';
import { searchByText } from './textSearch.js';

export { FACET_NAMES };

/** wordText has the plain words. indexedText also has what matches only from its start: joined words, codes and sizes. */
function buildGroupTexts({ values, product: { sizeMm } }, facetName) {
  if (facetName === 'size') return { words: [], wordText: '', indexedText: joinWords([sizeMm.w, sizeMm.h]) };
  const wordLists = values.map(splitSearchWords);
  const words = wordLists.flat();
  return {
    words,
    wordText: joinWords(words),
    indexedText: joinWords([...new Set([...words, ...wordLists.flatMap(listJoinedSuffixes)])]),
  };
}

function buildEntry(product) {
  const words = splitSearchWords(product.name);
  const joinedWords = listJoinedSuffixes(words);
  const codeWords = listCodeWords(product.code);
  const wordText = joinWords(words);
  const sortKey = wordText + joinWords(codeWords);
  return { product, words, wordText, sortKey, joinedWords, nameKey: joinedWords[0], codeKey: codeWords[0] };
}

/** The result's `products` lists allProducts by name, then by code. */
export function buildProductIndex(allProducts) {
  const entries = allProducts.map(buildEntry).sort(compareSortKeys);
  const products = entries.map(({ product }) => product);
  const facets = FACET_NAMES.map((facetName) => buildFacet(products, facetName));
  const textsByFacet = facets.map(({ groups, facetName }) =>
    groups.map((group) => buildGroupTexts(group, facetName)),
  );
  const distinctWords = new Set();
  [...entries, ...textsByFacet.flat()].forEach(({ words }) =>
    words.forEach((word) => distinctWords.add(word)),
  );

  function addFacetTexts(ownText, productIndex, textName) {
    const texts = facets.map(
      ({ groupIndexes }, facetIndex) => textsByFacet[facetIndex][groupIndexes[productIndex]][textName],
    );
    texts.push(ownText);
    return texts.join('');
  }

  return {
    products,
    productIndexes: [...products.keys()],
    facets,
    sizeFacet: facets[FACET_NAMES.indexOf('size')],
    nameKeys: entries.map(({ nameKey }) => nameKey),
    codeKeys: entries.map(({ codeKey }) => codeKey),
    wordTexts: entries.map(({ wordText }, index) => addFacetTexts(wordText, index, 'wordText')),
    indexedTexts: entries.map(({ sortKey, joinedWords }, index) =>
      addFacetTexts(sortKey + joinWords(joinedWords), index, 'indexedText'),
    ),
    vocabulary: buildVocabulary(distinctWords),
    vocabularyText: joinWords([...distinctWords]),
  };
}

/** Indexes only the active products. */
export function buildCatalogueIndex(allProducts) {
  return buildProductIndex(allProducts.filter((product) => product.active));
}

/** Returns the matches of all the facets' filters and, by facet name, those of all but that facet's. */
function applyFacetFilters(productIndexes, facets, filters) {
  const filteredFacets = facets.filter(({ facetName }) => filters[facetName]?.length > 0);
  const predicates = filteredFacets.map((facet) => buildFacetFilter(facet, filters[facet.facetName]));
  const matchesByIgnoredFacet = {};
  let matches = productIndexes;
  filteredFacets.forEach(({ facetName }, index) => {
    // matches already satisfies the earlier filters. Another tag narrows the results, so tags count within their own.
    if (facetName !== 'tags') {
      matchesByIgnoredFacet[facetName] = predicates
        .slice(index + 1)
        .reduce((indexes, isMatch) => indexes.filter(isMatch), matches);
    }
    matches = matches.filter(predicates[index]);
  });
  return { matches, matchesByIgnoredFacet };
}

/**
 * filters maps a facet name to its selected values, and `price` to { min, max } per areaUnit in priceList. sortOrder is
 * 'relevance', 'priceAscending' or 'priceDescending'. Returns the matching products, correctedText if a word was
 * corrected and, for each facet, every option as { value, count }.
 */
export function searchCatalogue(
  catalogueIndex,
  { searchText = '', filters = {}, sortOrder = 'relevance', priceList, areaUnit },
) {
  const { products, facets } = catalogueIndex;
  const pricing = { priceList, areaUnit };
  const { productIndexes: textMatches, correctedText } = searchByText(catalogueIndex, searchText);
  const priceMatches =
    priceList && filters.price
      ? filterByRate(catalogueIndex, textMatches, filters.price, pricing)
      : textMatches;
  const { matches, matchesByIgnoredFacet } = applyFacetFilters(priceMatches, facets, filters);
  const sortedMatches =
    priceList && sortOrder !== 'relevance'
      ? sortByRate(catalogueIndex, matches, { ...pricing, isDescending: sortOrder === 'priceDescending' })
      : matches;
  const countOptions = (facet) => countFacetOptions(facet, matchesByIgnoredFacet[facet.facetName] ?? matches);

  return {
    products: sortedMatches.map((productIndex) => products[productIndex]),
    correctedText,
    // Only a filter sheet reads the counts, so a keystroke does not calculate them.
    get facets() {
      return Object.fromEntries(facets.map((facet) => [facet.facetName, countOptions(facet)]));
    },
  };
}
