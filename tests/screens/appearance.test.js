import { COLORS_BY_SCHEME } from '../../theme/colors.js';
import { pressTab, renderApp, restartApp, screen } from '../helpers/phone/index.js';

beforeEach(async () => {
  await renderApp();
  await pressTab('More');
});

test('the dark appearance applies at once', async () => {
  await pressTab('Dark');

  expect(screen.getByText('Asha Mehta')).toHaveStyle({ color: COLORS_BY_SCHEME.dark.text });
});

test('the dark appearance survives a restart', async () => {
  await pressTab('Dark');

  await restartApp();

  await pressTab('More');
  expect(await screen.findByRole('tab', { name: 'Dark' })).toBeSelected();
});
