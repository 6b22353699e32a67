// Products with equal values in a facet form a group, so a filter or a count makes one lookup per product.
import { formatTileSize } from '../common/formatting.js';
import { splitSearchWords } from '../common/searchTokens.js';

export const FACET_NAMES = ['brand', 'finish', 'size', 'colour', 'tags'];

// localeCompare is too slow on Hermes to call for each comparison.
export function compareSortKeys(first, second) {
  if (first.sortKey === second.sortKey) return 0;
  return first.sortKey < second.sortKey ? -1 : 1;
}

const getOptionKey = (value) => value.toLowerCase();

function listFacetValues(product, facetName) {
  if (facetName === 'tags') return product.tags;
  if (facetName !== 'size') return [product[facetName]];
  const { w, h } = product.sizeMm;
  return [formatTileSize({ w: Math.min(w, h), h: Math.max(w, h) })];
}

/** Values that differ only in case are one option, spelt as in the largest group. */
function buildOptions(groups, facetName) {
  const optionsByKey = new Map();
  for (const { values, product } of [...groups].sort((first, second) => second.count - first.count)) {
    for (const value of values.filter((value) => !optionsByKey.has(getOptionKey(value)))) {
      const sortKey =
        facetName === 'size' ? product.sizeMm.w * product.sizeMm.h : splitSearchWords(value).join(' ');
      optionsByKey.set(getOptionKey(value), { value, key: getOptionKey(value), sortKey });
    }
  }
  return [...optionsByKey.values()].sort(compareSortKeys);
}

/** Returns the facet's options in display order, its groups, each with its first product, and each product's group index. */
export function buildFacet(products, facetName) {
  const groupsByText = new Map();
  const groupIndexes = products.map((product) => {
    const values = listFacetValues(product, facetName);
    const text = values.join('\n');
    let group = groupsByText.get(text);
    if (!group) {
      group = { index: groupsByText.size, values, keys: values.map(getOptionKey), product, count: 0 };
      groupsByText.set(text, group);
    }
    group.count += 1;
    return group.index;
  });
  const groups = [...groupsByText.values()];
  return { facetName, groups, groupIndexes, options: buildOptions(groups, facetName) };
}

/** A product needs every selected tag, or one selected value of another facet. */
export function filterByFacet({ facetName, groups, groupIndexes }, productIndexes, selectedValues = []) {
  if (selectedValues.length === 0) return productIndexes;
  const selectedKeys = selectedValues.map(getOptionKey);
  const isGroupSelected = groups.map(({ keys }) => {
    const hasKey = (key) => keys.includes(key);
    return facetName === 'tags' ? selectedKeys.every(hasKey) : selectedKeys.some(hasKey);
  });
  return productIndexes.filter((productIndex) => isGroupSelected[groupIndexes[productIndex]]);
}

/** Returns every option as { value, count }. */
export function countFacetOptions({ groups, groupIndexes, options }, productIndexes) {
  const groupCounts = new Uint32Array(groups.length);
  for (let index = 0; index < productIndexes.length; index += 1) {
    groupCounts[groupIndexes[productIndexes[index]]] += 1;
  }

  const countsByKey = new Map(options.map(({ key }) => [key, 0]));
  groups.forEach(({ keys, index }) => {
    if (groupCounts[index] > 0) {
      keys.forEach((key) => countsByKey.set(key, countsByKey.get(key) + groupCounts[index]));
    }
  });
  return options.map(({ value, key }) => ({ value, count: countsByKey.get(key) }));
}
