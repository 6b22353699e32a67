import {
  auth,
  chooseOption,
  confirmPasswordReset,
  fillFields,
  openAdminSection,
  pressButton,
  pressTab,
  findDocument,
  screen,
  seedUser,
  signOut,
  submitCredentials,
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

test('a user whose email is corrected sets a password and signs in with it', async () => {
  await pressButton('Ravi Nair');
  await fillFields({ Email: 'Ravi@example.com' });
  await pressButton('Save user');

  await pressButton('Change email');

  await screen.findByText('A set-password email went to ravi@example.com');
  await confirmPasswordReset('ravi@example.com', 'chosen-by-ravi');
  await screen.findByRole('heading', { name: 'Users' });
  await pressButton('Back');
  await screen.findByRole('heading', { name: 'Admin' });
  await pressButton('Back');
  await signOut();
  await submitCredentials({ email: 'ravi@example.com', password: 'chosen-by-ravi' });
  await pressTab('More');
  expect(await screen.findByText('Ravi Nair')).toBeOnTheScreen();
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
