import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { VisualSearchScreen } from '../../screens/catalogue/VisualSearchScreen.js';
import { pressButton, renderScreen, screen, waitFor } from '../helpers/components/index.js';
import { configureCamera } from '../helpers/phone/camera.js';

const PHOTO_SIZE = { width: 4000, height: 3000 };

/** Returns the matchTile stub, whose imageBase64 argument is the crop as JSON. */
async function pickLibraryPhoto(photoIssue = null) {
  configureCamera({ status: 'granted' });
  const matchTile = jest.fn(async () => ({ matches: [], photoIssue }));
  const compressImage = async (uri, { calculateCrop }) => ({
    uri,
    ...PHOTO_SIZE,
    base64: JSON.stringify(calculateCrop?.(PHOTO_SIZE)),
  });
  const device = {
    pickers: { pickPhotos: async () => [{ uri: 'file:///room.jpg' }] },
    images: { compressImage },
  };
  renderScreen(VisualSearchScreen, {
    services: { device, catalogue: { matchTile, listProducts: async () => [] } },
  });
  await pressButton('Choose a photo');
  await screen.findByText('Frame the tile');
  return matchTile;
}

test('searches the area that the frame was pinched and dragged to', async () => {
  const matchTile = await pickLibraryPhoto();

  fireGestureHandler(getByGestureTestId('frame-pinch'), [{ scale: 1 }, { scale: 1 }, { scale: 0.5 }]);
  fireGestureHandler(getByGestureTestId('frame-pan'), [
    { translationX: 0 },
    { translationX: 0 },
    { translationX: -5000, translationY: 5000 },
  ]);
  await pressButton('Search this area');

  await screen.findByText('Closest matches');
  expect(JSON.parse(matchTile.mock.lastCall[0])).toEqual({
    originX: 0,
    originY: 1800,
    width: 1200,
    height: 1200,
  });
});

test('Adjust the frame continues from the last frame', async () => {
  const matchTile = await pickLibraryPhoto();
  await pressButton('Smaller frame');
  await pressButton('Search this area');

  await pressButton('Adjust the frame');
  await pressButton('Smaller frame');
  await pressButton('Search this area');

  await waitFor(() =>
    expect(matchTile.mock.calls.map(([crop]) => JSON.parse(crop).width)).toEqual([1920, 1536]),
  );
});

test.each([
  ['dark', 'This photo is too dark'],
  ['blank', 'No tile to be seen'],
  ['blurred', 'This photo is blurred'],
])('a %s photo shows "%s" and offers another', async (photoIssue, expectedTitle) => {
  await pickLibraryPhoto(photoIssue);

  await pressButton('Search this area');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another photo' })).toBeOnTheScreen();
});
