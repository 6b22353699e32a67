import {
  auth,
  fillFields,
  launchApp,
  listAuthEmails,
  pressButton,
  pressTab,
  registerAccount,
  restartApp,
  screen,
  seedUser,
  setAirplaneMode,
  submitCredentials,
} from '../helpers/phone/index.js';

beforeEach(async () => {
  await seedUser();
  launchApp();
});

test('correct credentials open the catalogue', async () => {
  await submitCredentials();

  expect(await screen.findByText('No products yet')).toBeOnTheScreen();
});

test('a sign-in survives a restart', async () => {
  await submitCredentials();
  await screen.findByText('No products yet');

  await restartApp();

  await pressTab('More');
  expect(await screen.findByText('user-1@example.com')).toBeOnTheScreen();
});

test.each([
  ['an unknown email', 'Account not found or disabled', { email: 'unknown@example.com' }],
  ['a wrong password', 'Wrong password', { password: 'wrong-password' }],
])('%s shows "%s"', async (description, expectedMessage, credentials) => {
  await submitCredentials(credentials);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a disabled account shows "Account not found or disabled"', async () => {
  await auth.updateUser('user-1', { disabled: true });

  await submitCredentials();

  expect(await screen.findByText('Account not found or disabled')).toBeOnTheScreen();
});

test('an account with no User document returns to Sign-in with a reason', async () => {
  await registerAccount('stranger@example.com');

  await submitCredentials({ email: 'stranger@example.com' });

  expect(await screen.findByText(/Ask your admin if you can’t sign in/)).toBeOnTheScreen();
});

test('airplane mode shows "No connection"', async () => {
  setAirplaneMode(true);

  await submitCredentials();

  expect(await screen.findByText('No connection — the app needs internet')).toBeOnTheScreen();
});

test('Forgot password emails a reset link to the typed address', async () => {
  await fillFields({ Email: 'user-1@example.com' });
  const previousEmails = await listAuthEmails();

  await pressButton('Forgot password');
  await pressButton('Send reset link');

  await screen.findByText('Check user-1@example.com for a link to reset your password.');
  expect(await listAuthEmails()).toEqual([
    ...previousEmails,
    { email: 'user-1@example.com', requestType: 'PASSWORD_RESET' },
  ]);
});
