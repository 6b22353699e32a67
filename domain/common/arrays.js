export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function splitIntoChunks(values, chunkSize) {
  const chunkCount = Math.ceil(values.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns a Map from each getKey(item) to its items, in order. Node.js 20 has no Map.groupBy. */
export function groupBy(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, []);
    itemsByKey.get(key).push(item);
  }
  return itemsByKey;
}

/** Returns the groups of groupBy without their keys. */
export function groupItems(items, getKey) {
  return [...groupBy(items, getKey).values()];
}

/** Replaces the item that has item.id, or appends item. Other items keep their identity. */
export function upsertById(items, item) {
  const isNew = !items.some(({ id }) => id === item.id);
  return isNew ? [...items, item] : items.map((other) => (other.id === item.id ? item : other));
}
