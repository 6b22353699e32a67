import { MoreScreen } from '../../../screens/account/MoreScreen.js';
import { pressButton, pressTab, renderScreen, screen } from '../../helpers/components/index.js';

test.each([
  ['My tasks', 'Tasks'],
  ['Decks', 'Decks'],
  ['Orders', 'Orders'],
  ['Admin', 'Admin'],
])('the %s row navigates to %s', async (rowTitle, expectedRouteName) => {
  const { onNavigate } = renderScreen(MoreScreen, { user: { role: 'super_admin' } });

  await pressButton(rowTitle);

  expect(onNavigate).toHaveBeenCalledWith(expectedRouteName, undefined);
});

test('selects and saves the pressed appearance', async () => {
  const saveAppearance = jest.fn().mockResolvedValue();
  renderScreen(MoreScreen, { services: { preferences: { saveAppearance } } });

  await pressTab('Dark');

  expect(await screen.findByRole('tab', { name: 'Dark', selected: true })).toBeOnTheScreen();
  expect(saveAppearance).toHaveBeenCalledWith('dark');
});
