import { formatTileSize } from '../common/formatting.js';
import { listCodeWords, listSizeWords, splitCatalogueWords } from './catalogueWords.js';

export const FACET_NAMES = ['brand', 'finish', 'size', 'colour'];

// localeCompare is too slow on Hermes to call for each comparison.
function compareSortKeys(first, second) {
  if (first.sortKey === second.sortKey) return 0;
  return first.sortKey < second.sortKey ? -1 : 1;
}

/** Every word follows a space, so includes(` ${prefix}`) matches only at the start of a word. */
function joinWords(words) {
  return ` ${words.join(' ')}`;
}

function getFacetValue(product, facetName) {
  if (facetName !== 'size') return product[facetName];
  const { w, h } = product.sizeMm;
  return formatTileSize({ w: Math.min(w, h), h: Math.max(w, h) });
}

function buildFacetOption(product, facetName) {
  const value = getFacetValue(product, facetName);
  if (facetName === 'size') {
    const { sizeMm } = product;
    return { value, indexedText: joinWords(listSizeWords(sizeMm)), sortKey: sizeMm.w * sizeMm.h };
  }
  const indexedText = joinWords(splitCatalogueWords(value));
  return { value, indexedText, sortKey: indexedText };
}

function countFacetOptions({ options, optionIndexes }, productIndexes) {
  const counts = options.map(() => 0);
  for (let index = 0; index < productIndexes.length; index += 1) {
    counts[optionIndexes[productIndexes[index]]] += 1;
  }
  return options.map(({ value }, optionIndex) => ({ value, count: counts[optionIndex] }));
}

/** Returns the facet's distinct options in display order, their totalCounts, and each product's option index. */
function buildFacet(products, productIndexes, facetName) {
  const optionByValue = new Map();
  const productValues = products.map((product) => {
    const value = getFacetValue(product, facetName);
    if (!optionByValue.has(value)) optionByValue.set(value, buildFacetOption(product, facetName));
    return value;
  });
  const options = [...optionByValue.values()].sort(compareSortKeys);
  const indexByValue = new Map(options.map(({ value }, optionIndex) => [value, optionIndex]));
  const facet = { facetName, options, optionIndexes: productValues.map((value) => indexByValue.get(value)) };
  return { ...facet, totalCounts: countFacetOptions(facet, productIndexes) };
}

/** The result's `products` lists allProducts by name, then by code. */
export function buildProductIndex(allProducts) {
  const entries = allProducts
    .map((product) => {
      const nameText = joinWords(splitCatalogueWords(product.name));
      return { product, sortKey: `${nameText} ${joinWords(listCodeWords(product.code))}` };
    })
    .sort(compareSortKeys);
  const products = entries.map(({ product }) => product);
  const productIndexes = products.map((_, productIndex) => productIndex);
  const facets = FACET_NAMES.map((facetName) => buildFacet(products, productIndexes, facetName));
  const indexedTexts = entries.map(({ sortKey: nameAndCodeText }, productIndex) => {
    const texts = facets.map((facet) => facet.options[facet.optionIndexes[productIndex]].indexedText);
    texts.push(nameAndCodeText);
    return texts.join('');
  });
  return { products, productIndexes, facets, indexedTexts };
}

/** Indexes only the active products. */
export function buildCatalogueIndex(allProducts) {
  return buildProductIndex(allProducts.filter((product) => product.active));
}

/** Returns the indexes of the products in which every word of searchText starts a word. */
function listTextMatches({ indexedTexts, productIndexes }, searchText) {
  return splitCatalogueWords(searchText).reduce((matchingIndexes, word) => {
    const wordPrefix = joinWords([word]);
    return matchingIndexes.filter((productIndex) => indexedTexts[productIndex].includes(wordPrefix));
  }, productIndexes);
}

function applySelection(productIndexes, { optionIndexes, isOptionSelected }) {
  return productIndexes.filter((productIndex) => isOptionSelected[optionIndexes[productIndex]]);
}

function listSelections(facets, filters) {
  return facets
    .filter(({ facetName }) => filters[facetName]?.length > 0)
    .map(({ facetName, options, optionIndexes }) => ({
      facetName,
      optionIndexes,
      isOptionSelected: options.map(({ value }) => filters[facetName].includes(value)),
    }));
}

/** Returns the matches of all selections and, by facet name, those of all but that facet's. */
function applySelections(productIndexes, selections) {
  const matchesByIgnoredFacet = {};
  let matches = productIndexes;
  selections.forEach((selection, index) => {
    // matches already satisfies the earlier selections.
    matchesByIgnoredFacet[selection.facetName] = selections.slice(index + 1).reduce(applySelection, matches);
    matches = applySelection(matches, selection);
  });
  return { matches, matchesByIgnoredFacet };
}

/**
 * filters maps a facet name to its selected values. Returns the matching products and, for each facet,
 * every option as { value, count }. A facet's counts ignore its own selection.
 */
export function searchCatalogue(catalogueIndex, { searchText = '', filters = {} }) {
  const { products, facets } = catalogueIndex;
  const textMatches = listTextMatches(catalogueIndex, searchText);
  const { matches, matchesByIgnoredFacet } = applySelections(textMatches, listSelections(facets, filters));

  function countMatches(facet) {
    const facetMatches = matchesByIgnoredFacet[facet.facetName] ?? matches;
    return facetMatches.length === products.length
      ? facet.totalCounts
      : countFacetOptions(facet, facetMatches);
  }

  return {
    products: matches.map((productIndex) => products[productIndex]),
    facets: Object.fromEntries(facets.map((facet) => [facet.facetName, countMatches(facet)])),
  };
}
