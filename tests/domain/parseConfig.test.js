import { parseConfig } from '../../config/parseConfig.js';

test('derives an HTTPS functions origin from projectId', () => {
  const { functionsOrigin } = parseConfig({ apiKey: 'key', projectId: 'stone-and-tile' });

  expect(functionsOrigin).toBe('https://us-central1-stone-and-tile.cloudfunctions.net');
});

test.each([
  [{ projectId: 'stone-and-tile' }, 'EXPO_PUBLIC_FIREBASE_API_KEY'],
  [{ apiKey: 'key' }, 'EXPO_PUBLIC_FIREBASE_PROJECT_ID'],
  [{ apiKey: 'key', projectId: 'http://example.com' }, 'EXPO_PUBLIC_FIREBASE_PROJECT_ID'],
])('refuses %j and names %s', (settings, variableName) => {
  expect(() => parseConfig(settings)).toThrow(variableName);
});

test('derives the functions origin from the configured region', () => {
  expect(parseConfig({ apiKey: 'key', projectId: 'stone-and-tile', region: 'asia-south1' })).toMatchObject({
    functionsRegion: 'asia-south1',
    functionsOrigin: 'https://asia-south1-stone-and-tile.cloudfunctions.net',
  });
});

test('rejects a region that would change the host', () => {
  expect(() => parseConfig({ apiKey: 'key', projectId: 'stone-and-tile', region: 'example.com/' })).toThrow(
    'EXPO_PUBLIC_FUNCTIONS_REGION',
  );
});
