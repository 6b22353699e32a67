import { UserFormScreen } from '../../../screens/admin/UserFormScreen.js';
import {
  buildPriceList,
  buildUser,
  fillFields,
  pressButton,
  renderScreen,
  screen,
} from '../../helpers/components/index.js';

test.each([
  ['8,00,000', { amount: '800000.00', currency: 'INR' }],
  ['', null],
])('saves a typed target of %j as %j', async (text, expected) => {
  const user = buildUser({ monthlyTarget: { amount: '500000.00', currency: 'INR' } });
  const saveUser = jest.fn(async () => user);
  const services = {
    users: { saveUser, listUsers: async () => [user] },
    catalogue: { listPriceLists: async () => [buildPriceList()] },
  };
  renderScreen(UserFormScreen, { params: { user }, services });

  await fillFields({ Revenue: text });
  await pressButton('Save user');

  await screen.findByText('User saved');
  expect(saveUser.mock.lastCall[0].values.monthlyTarget).toEqual(expected);
});

test('warns that a user whose only price list is archived cannot quote', async () => {
  const user = buildUser();
  const priceLists = [buildPriceList({ isArchived: true }), buildPriceList({ id: 'trade', name: 'Trade' })];
  const services = {
    users: { listUsers: async () => [user] },
    catalogue: { listPriceLists: async () => priceLists },
  };

  renderScreen(UserFormScreen, { params: { user }, services });

  await screen.findByText('Trade');
  expect(screen.getByText('Without a price list they can browse but not quote.')).toBeOnTheScreen();
});

test('omits Region from a new user when the company has no regions', async () => {
  const services = { catalogue: { listPriceLists: async () => [buildPriceList()] } };

  renderScreen(UserFormScreen, { company: { regions: [] }, services });

  await screen.findByText('Retail');
  expect(screen.queryByText('Region')).not.toBeOnTheScreen();
});

test('sends the set-password email to the address that another admin has corrected', async () => {
  const user = buildUser({ email: 'typo@example.com' });
  const sendPasswordReset = jest.fn().mockResolvedValue();
  const services = {
    account: { sendPasswordReset },
    users: { listUsers: async () => [{ ...user, email: 'asha@example.com', version: 2 }] },
    catalogue: { listPriceLists: async () => [buildPriceList()] },
  };
  renderScreen(UserFormScreen, { params: { user }, services });
  await screen.findByText('Retail');

  await pressButton('Send set-password email');

  await screen.findByText('Sent to asha@example.com');
  expect(sendPasswordReset.mock.calls).toEqual([['asha@example.com']]);
});
