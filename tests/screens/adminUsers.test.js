import {
  auth,
  chooseOption,
  openAdminSection,
  pressButton,
  findDocument,
  screen,
  seedUser,
} from '../helpers/phone/index.js';

beforeEach(async () => {
  await seedUser({ id: 'user-2', name: 'Ravi Nair' });
  await openAdminSection('Users');
});

test('a changed role reaches the list and the account’s claims', async () => {
  await pressButton('Ravi Nair');
  await chooseOption('Role', 'Partner');

  await pressButton('Save user');

  await screen.findByRole('button', { name: 'Partner · West' });
  expect((await auth.getUser('user-2')).customClaims).toEqual({ role: 'partner', active: true });
});

describe('after Disable account', () => {
  beforeEach(async () => {
    await pressButton('Ravi Nair');
    await pressButton('Disable account');
    await pressButton('Disable');
    await screen.findByText('Account disabled');
  });

  test('the user is inactive', async () => {
    expect(await findDocument('User/user-2')).toMatchObject({ active: false });
  });

  test('Enable account makes the user active', async () => {
    await pressButton('Enable account');

    await screen.findByRole('button', { name: 'Disable account' });
    expect(await findDocument('User/user-2')).toMatchObject({ active: true });
  });
});

test('refuses to demote the last super admin', async () => {
  await pressButton('Asha Mehta');
  await chooseOption('Role', 'Partner');

  await pressButton('Save user');

  await screen.findByRole('alert', { name: /super admin/ });
  expect(await findDocument('User/user-1')).toMatchObject({ role: 'super_admin' });
});
