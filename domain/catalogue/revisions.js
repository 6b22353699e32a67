/** The document that maps each ID in collectionName to its version. An ID is absent until its first change. */
export function buildRevisionPath(collectionName) {
  return `Metadata/${collectionName}`;
}
