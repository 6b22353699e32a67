import { pressButton } from '../preview/pageActions.js';

/** Returns an executive's scenario that runs openScreen(page), presses each of buttonNames and waits for the data. */
export function buildScenario(name, openScreen, ...buttonNames) {
  async function arrange({ page }) {
    await openScreen(page);
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
  }
  return { name, login: 'executive', arrange };
}

/** Makes the page's queries find nothing in collectionName, and leaves the demo data for other scenarios. */
export function emptyCollection(page, collectionName) {
  const emptyCount = { result: { aggregateFields: { aggregate_0: { integerValue: '0' } } } };

  return page.route(/:run(Aggregation)?Query/, (route, request) => {
    if (!request.postData().includes(`"collectionId":"${collectionName}"`)) return route.fallback();
    return route.fulfill({ json: request.url().includes('Aggregation') ? [emptyCount] : [] });
  });
}
