const PAGE_SIZE = 200;

/** Yields the document snapshots of query, at most PAGE_SIZE at a time. */
export async function* listPages(query) {
  const pageQuery = query.limit(PAGE_SIZE);
  let { docs } = await pageQuery.get();
  while (docs.length > 0) {
    yield docs;
    ({ docs } = await pageQuery.startAfter(docs.at(-1)).get());
  }
}

/**
 * Writes the fields that buildChanges(data) returns to each document of query; an empty object skips it.
 * A page fails, and overwrites nothing, if one of its documents changed after it was read.
 */
export async function updateDocuments(query, buildChanges) {
  for await (const snapshots of listPages(query)) {
    const batch = query.firestore.batch();
    for (const snapshot of snapshots) {
      const changes = buildChanges(snapshot.data());
      if (Object.keys(changes).length > 0) {
        batch.update(snapshot.ref, changes, { lastUpdateTime: snapshot.updateTime });
      }
    }
    await batch.commit();
  }
}

/** Gives each document of collectionName those of defaultFields that it lacks. */
export function addMissingFields({ firestore }, collectionName, defaultFields) {
  const query = firestore.collection(collectionName).select(...Object.keys(defaultFields));
  return updateDocuments(query, (data) =>
    Object.fromEntries(Object.entries(defaultFields).filter(([fieldName]) => !(fieldName in data))),
  );
}
