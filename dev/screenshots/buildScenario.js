import { pressButton } from '../preview/pageActions.js';

/** Returns an executive's scenario that runs openScreen(page), presses each of buttonNames and waits for the data. */
export function buildScenario(name, openScreen, ...buttonNames) {
  async function arrange({ page }) {
    await openScreen(page);
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
    await page
      .getByRole('progressbar', { name: 'Loading', exact: true })
      .first()
      .waitFor({ state: 'hidden' });
  }
  return { name, login: 'executive', arrange };
}
