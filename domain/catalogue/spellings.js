const FIELD_NAMES = ['brand', 'finish', 'colour'];

const getSpellingKey = (text) => text.toLowerCase().replace(/[\s._-]/g, '');

/** Returns a Map from each key to its most frequent spelling in texts. A tie keeps the one that got there first. */
function buildSpellingMap(texts) {
  const counts = new Map();
  const spellings = new Map();
  for (const text of texts) {
    const key = getSpellingKey(text);
    counts.set(text, (counts.get(text) ?? 0) + 1);
    if (counts.get(text) > (counts.get(spellings.get(key)) ?? 0)) spellings.set(key, text);
  }
  return spellings;
}

/**
 * Returns normalizeSpellings(fields), which spells any brand, finish and colour as products do, ignoring case and
 * separators. A value that products lack keeps the spelling of the first call that had it.
 */
export function createSpellingNormalizer(products) {
  const spellingMaps = FIELD_NAMES.map((name) => [
    name,
    buildSpellingMap(products.map((product) => product[name]).filter(Boolean)),
  ]);

  return function normalizeSpellings(fields) {
    const normalizedFields = { ...fields };
    for (const [name, spellings] of spellingMaps) {
      if (!fields[name]) continue;
      const key = getSpellingKey(fields[name]);
      if (!spellings.has(key)) spellings.set(key, fields[name]);
      normalizedFields[name] = spellings.get(key);
    }
    return normalizedFields;
  };
}
