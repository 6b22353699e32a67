import { fireEvent } from '@testing-library/react-native';
import { Image } from 'expo-image';
import {
  auth,
  buildTask,
  buildUser,
  emitAppState,
  findSharedFile,
  listCachedFileNames,
  openDraft,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  screen,
  seedDocuments,
  seedUser,
  signOut,
  submitCredentials,
} from '../helpers/phone/index.js';

const REVOKED_MESSAGE = /You were signed out because your account was disabled/;

test.each([
  ['Auth account', () => auth.updateUser('user-1', { disabled: true })],
  ['User document', () => seedDocuments('User', [buildUser({ active: false })])],
])(
  'a disabled %s signs the user out at the next call, with an explanation',
  async (description, disableUser) => {
    await renderApp();
    await screen.findByText('₹1,000 / box');
    // The tab is found first, because a launch request that is still pending may be the next call.
    const quotesTab = screen.getByRole('tab', { name: 'Quotes' });
    await disableUser();

    fireEvent.press(quotesTab);

    expect(await screen.findByText(REVOKED_MESSAGE)).toBeOnTheScreen();
  },
);

test('returning to the app shows the tabs of a new role and the current task badge', async () => {
  await renderApp();
  await screen.findByText('₹1,000 / box');
  await auth.setCustomUserClaims('user-1', { role: 'partner', active: true });
  await seedDocuments('User', [buildUser({ role: 'partner' })]);
  await seedDocuments('Task', [buildTask({ dueAt: new Date('2020-01-01') })]);

  emitAppState('active');

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  expect(await screen.findByText('1')).toBeOnTheScreen();
});

test('Sign out shows no disabled-account warning', async () => {
  await renderApp();

  await signOut();

  expect(screen.queryByText(REVOKED_MESSAGE)).not.toBeOnTheScreen();
});

test('Sign out survives a restart', async () => {
  await renderApp();
  await signOut();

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
