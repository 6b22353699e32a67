import { Image } from 'expo-image';
import { COLORS_BY_SCHEME } from '../../theme/colors.js';
import {
  auth,
  fillFields,
  findSharedFile,
  launchApp,
  listAuthEmails,
  listCachedFileNames,
  OFFLINE_TITLE,
  openDraft,
  pressButton,
  pressTab,
  readDocument,
  renderApp,
  restartApp,
  saveQuote,
  screen,
  seedDocuments,
  seedUser,
  buildUser,
  setAirplaneMode,
  setBackendReachable,
  signOut,
  submitCredentials,
  waitForTextRemoval,
} from '../helpers/phone/index.js';

const REVOKED_MESSAGE = /You were signed out because your account was disabled/;

describe('sign-in', () => {
  beforeEach(async () => {
    await seedUser();
    launchApp();
  });

  test('opens the tabs, and the session survives a restart', async () => {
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
});

describe('session', () => {
  test.each([
    ['Auth account', () => auth.updateUser('user-1', { disabled: true })],
    ['User document', () => seedDocuments('User', [buildUser({ active: false })])],
  ])(
    'a disabled %s signs the user out at the next call, with an explanation',
    async (description, disableUser) => {
      await renderApp();
      await screen.findByText('₹1,000');
      await disableUser();

      await pressTab('Quotes');

      expect(await screen.findByText(REVOKED_MESSAGE)).toBeOnTheScreen();
    },
  );

  test('Sign out shows no warning and survives a restart', async () => {
    await renderApp();

    await signOut();

    expect(screen.queryByText(REVOKED_MESSAGE)).not.toBeOnTheScreen();
    await restartApp();
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('the next user to sign in sees their own profile and the catalogue', async () => {
    await Promise.all([renderApp(), seedUser({ id: 'user-2', name: 'Ravi Shah' })]);
    await signOut();

    await submitCredentials({ email: 'user-2@example.com' });

    await screen.findByText('Statuario Gold');
    await pressTab('More');
    expect(await screen.findByText('Ravi Shah')).toBeOnTheScreen();
  });

  test('Sign out deletes cached files and images', async () => {
    await openDraft();
    await pressButton('Generate PDF');
    await findSharedFile();
    await pressButton('Keep as draft');
    await pressButton('Back');
    expect(listCachedFileNames()).toEqual(['Q-2627-0042 Banyan Design Studio.pdf']);

    await signOut();

    expect(listCachedFileNames()).toEqual([]);
    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });

  test('the dark appearance applies at once and survives a restart', async () => {
    await renderApp();
    await pressTab('More');

    await pressTab('Dark');

    expect(screen.getByText('Asha Mehta')).toHaveStyle({ color: COLORS_BY_SCHEME.dark.text });
    await restartApp();
    await pressTab('More');
    expect(await screen.findByRole('tab', { name: 'Dark' })).toBeSelected();
  });
});

describe('offline banner', () => {
  test('blocks a form, then clears on reconnection with the input kept and nothing written', async () => {
    await openDraft();
    await fillFields({ Site: 'Hill House' });
    setBackendReachable(false);
    await pressButton('Save');
    await screen.findByText(OFFLINE_TITLE);
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();

    setAirplaneMode(true);
    setAirplaneMode(false);

    await waitForTextRemoval(OFFLINE_TITLE);
    expect(screen.getByLabelText('Site')).toHaveDisplayValue('Hill House');
    expect(await readDocument('Quote/quote-1')).toMatchObject({ siteName: 'Lake House', version: 1 });
    await saveQuote();
    expect(await readDocument('Quote/quote-1')).toMatchObject({ siteName: 'Hill House', version: 2 });
  });

  test('Retry loads the list that failed', async () => {
    await renderApp();
    await screen.findByText('₹1,000');
    setBackendReachable(false);
    await pressTab('Quotes');
    await screen.findByText(OFFLINE_TITLE);

    setBackendReachable(true);
    await pressButton('Retry');

    expect(await screen.findByText('No quotations yet')).toBeOnTheScreen();
  });
});
