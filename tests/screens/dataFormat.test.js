import { FORMAT_PATH, FORMAT_VERSION } from '../../domain/common/dataFormat.js';
import {
  emitAppState,
  firestore,
  launchApp,
  pressButton,
  renderApp,
  screen,
  seedUser,
  submitCredentials,
} from '../helpers/phone/index.js';

test('newer data replaces the open app with the update screen', async () => {
  await renderApp();
  await firestore.doc(FORMAT_PATH).set({ version: FORMAT_VERSION + 1 });

  emitAppState('active');

  expect(await screen.findByRole('heading', { name: 'Update Tilecase to continue' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Catalogue' })).not.toBeOnTheScreen();
});

test('data that is not migrated opens once the migration has run', async () => {
  await seedUser();
  await firestore.doc(FORMAT_PATH).delete();
  launchApp();
  await submitCredentials();
  await screen.findByRole('heading', { name: 'Your company’s upgrade isn’t finished' });
  await firestore.doc(FORMAT_PATH).set({ version: FORMAT_VERSION });

  await pressButton('Check again');

  expect(await screen.findByRole('tab', { name: 'Catalogue' })).toBeOnTheScreen();
});
