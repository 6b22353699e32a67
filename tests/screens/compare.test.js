import {
  findSharedFile,
  getImageProperties,
  pressButton,
  renderApp,
  screen,
  seedDemoTiles,
} from '../helpers/phone/index.js';

test('two tiles are compared in one room and shared as a JPEG', async () => {
  await seedDemoTiles(['zellige-lagoon', 'natural-oak']);
  await renderApp({ products: [] });
  await pressButton('Natural Oak');
  await pressButton('See it in a room');
  await pressButton('Compare');
  await pressButton('Add a tile');
  await pressButton('Zellige Lagoon');
  await screen.findByRole('button', { name: 'See Zellige Lagoon in the whole room' });

  await pressButton('Share');
  await pressButton('Share image');

  const file = await findSharedFile();
  expect(file.mimeType).toBe('image/jpeg');
  expect(await getImageProperties(file)).toMatchObject({ format: 'jpeg' });
});
