import { Linking } from 'react-native';
import {
  configureCamera,
  emitAppState,
  failRequests,
  pressButton,
  renderApp,
  screen,
  seedDemoTiles,
} from '../helpers/phone/index.js';

async function openVisualSearch(cameraOptions) {
  configureCamera(cameraOptions);
  await renderApp();
  await pressButton('Search by photo');
}

async function photographZellige() {
  const [zelligeImage] = await seedDemoTiles(['zellige-lagoon', 'natural-oak']);
  await openVisualSearch({ bytes: zelligeImage });
  await pressButton('Take photo');
  await screen.findByText('Closest matches');
}

test('starts the camera once permission is given', async () => {
  await openVisualSearch({ status: 'undetermined' });

  await pressButton('Allow camera');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('Open Settings opens the phone’s settings', async () => {
  await openVisualSearch({ status: 'denied' });

  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('checks the permission again on returning from Settings', async () => {
  await openVisualSearch({ status: 'denied' });
  await pressButton('Open Settings');

  configureCamera({ status: 'granted' });
  emitAppState('active');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('turns the torch on', async () => {
  await openVisualSearch();

  await pressButton('Turn torch on');

  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});

test('ranks the photographed tile above a Low confidence one', async () => {
  await photographZellige();

  expect(screen.root).toHaveTextContent(
    /Zellige Lagoon300 × 300 · Glossy\d+% match.*Natural Oak.*Low confidence/,
  );
});

describe('opening a result', () => {
  beforeEach(async () => {
    await photographZellige();
    await pressButton('Zellige Lagoon');
  });

  test('shows Product detail with similar tiles', async () => {
    expect(await screen.findByText('Similar tiles')).toBeOnTheScreen();
  });

  test('turns the camera off', async () => {
    await screen.findByRole('button', { name: 'Add to deck' });

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

test('says that search is unavailable when the service fails', async () => {
  failRequests(/matchTile/);

  await photographZellige();

  expect(screen.getByText('Search unavailable, try again')).toBeOnTheScreen();
});
