import { splitSearchWords } from '../common/searchTokens.js';
import { joinWords, listCodeWords, listJoinedSuffixes } from './catalogueWords.js';
import { buildFacet, compareSortKeys, countFacetOptions, FACET_NAMES, filterByFacet } from './facets.js';
import { filterByRate, sortByRate } from './priceIndex.js';
import { buildVocabulary } from './spelling.js';
import { searchByText } from './textSearch.js';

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

function matchProducts(catalogueIndex, { searchText = '', filters = {}, priceList, areaUnit }) {
  let { productIndexes, correctedText } = searchByText(catalogueIndex, searchText);
  for (const facet of catalogueIndex.facets) {
    productIndexes = filterByFacet(facet, productIndexes, filters[facet.facetName]);
  }
  if (priceList && filters.price) {
    productIndexes = filterByRate(catalogueIndex, productIndexes, filters.price, { priceList, areaUnit });
  }
  return { productIndexes, correctedText };
}

/**
 * search is { searchText, filters, sortOrder, priceList, areaUnit }, each optional. filters maps a facet name to its
 * selected values, and `price` to { min, max } per areaUnit in priceList. sortOrder is 'relevance', 'priceAscending' or
 * 'priceDescending'. Returns the matching products, and correctedText if a word was corrected.
 */
export function searchCatalogue(catalogueIndex, search) {
  const { sortOrder = 'relevance', priceList, areaUnit } = search;
  const { productIndexes, correctedText } = matchProducts(catalogueIndex, search);
  const isDescending = sortOrder === 'priceDescending';
  const sortedIndexes =
    priceList && sortOrder !== 'relevance'
      ? sortByRate(catalogueIndex, productIndexes, { priceList, areaUnit, isDescending })
      : productIndexes;
  const { products } = catalogueIndex;
  return { products: sortedIndexes.map((productIndex) => products[productIndex]), correctedText };
}

/** Returns every option of facetName as { value, count }, where count is the option's matches within search. */
export function listFacetOptions(catalogueIndex, facetName, search) {
  // Another tag narrows the results, whereas another value of any other facet widens them.
  const filters = facetName === 'tags' ? search.filters : { ...search.filters, [facetName]: [] };
  const { productIndexes } = matchProducts(catalogueIndex, { ...search, filters });
  return countFacetOptions(catalogueIndex.facets[FACET_NAMES.indexOf(facetName)], productIndexes);
}
