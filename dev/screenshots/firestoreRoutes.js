/** Makes the page's queries find nothing in collectionName, and leaves the demo data for other scenarios. */
export function emptyCollection(page, collectionName) {
  const emptyCount = { result: { aggregateFields: { aggregate_0: { integerValue: '0' } } } };

  return page.route(/:run(Aggregation)?Query/, (route, request) => {
    if (!request.postData().includes(`"collectionId":"${collectionName}"`)) return route.fallback();
    return route.fulfill({ json: request.url().includes('Aggregation') ? [emptyCount] : [] });
  });
}

/** Applies replacements, each the arguments of String.replace, to the page's Firestore responses. */
export function replaceInResponses(page, replacements) {
  return page.route(/:(runQuery|batchGet)/, async (route) => {
    const response = await route.fetch();
    const body = replacements.reduce(
      (text, replacement) => text.replace(...replacement),
      await response.text(),
    );
    await route.fulfill({ contentType: 'application/json', body });
  });
}
