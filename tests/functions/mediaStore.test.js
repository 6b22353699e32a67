import { FakeMediaStore } from '../../dev/FakeMediaStore.js';
import { HttpMediaStore, validateMediaStoreConfig } from '../../functions/media/HttpMediaStore.js';
import { mediaStore as fakeMediaStore, resetBackend } from '../helpers/backend.js';
import { startMediaServer } from '../helpers/mediaServer.js';
import { TEST_MEDIA_DIRECTORY } from '../helpers/testEnvironment.js';

const FILE = { bytes: Buffer.from([0, 255, 10, 13]), contentType: 'application/pdf' };
const MEDIA_PATH = 'documents/a.pdf';
let mediaServer;

beforeEach(async () => {
  await resetBackend();
  mediaServer = await startMediaServer();
});
afterEach(() => mediaServer.stop());

describe.each([
  ['FakeMediaStore', fakeMediaStore],
  ['HttpMediaStore', new HttpMediaStore(() => mediaServer)],
])('%s', (_, mediaStore) => {
  test('returns a URL with no host', async () => {
    expect(await mediaStore.put(FILE, MEDIA_PATH)).toEqual({ url: 'documents/a.pdf' });
  });

  test('returns the file last put at a path', async () => {
    await mediaStore.put({ bytes: Buffer.from('first'), contentType: 'text/plain' }, MEDIA_PATH);
    const { url } = await mediaStore.put(FILE, MEDIA_PATH);

    expect(await mediaStore.get(url)).toEqual(FILE);
  });

  test('returns null for a removed file', async () => {
    const { url } = await mediaStore.put(FILE, MEDIA_PATH);
    await mediaStore.remove(url);

    expect(await mediaStore.get(url)).toBeNull();
  });

  test('accepts the removal of a missing file', async () => {
    await expect(mediaStore.remove(MEDIA_PATH)).resolves.toBeUndefined();
  });

  test('stores a file of exactly 20 MB', async () => {
    await mediaStore.put({ ...FILE, bytes: Buffer.alloc(20_971_520) }, MEDIA_PATH);

    expect((await mediaStore.get(MEDIA_PATH)).bytes.byteLength).toBe(20_971_520);
  });

  test('refuses a file over 20 MB and stores nothing', async () => {
    const file = { ...FILE, bytes: Buffer.alloc(20_971_521) };

    await expect(mediaStore.put(file, MEDIA_PATH)).rejects.toThrow('exceeds MAX_FILE_SIZE_BYTES');
    expect(await mediaStore.get(MEDIA_PATH)).toBeNull();
  });

  test.each(['', '../a.pdf', '/a.pdf', 'a//b.pdf', 'a.pdf?b', 'a\\b.pdf'])(
    'refuses the path %j',
    async (url) => {
      await expect(mediaStore.get(url)).rejects.toThrow('is not a plain relative path');
    },
  );
});

test('FakeMediaStore fails when another store on its directory sets a fault', async () => {
  await new FakeMediaStore(TEST_MEDIA_DIRECTORY).setFault({ isFailing: true });

  await expect(fakeMediaStore.get(MEDIA_PATH)).rejects.toMatchObject({ name: 'MediaStoreError' });
});

test('HttpMediaStore reports a request that the server refuses', async () => {
  const mediaStore = new HttpMediaStore(() => ({ ...mediaServer, authorization: 'Bearer wrong' }));

  await expect(mediaStore.put(FILE, MEDIA_PATH)).rejects.toThrow('PUT documents/a.pdf failed: status 401');
});

describe('validateMediaStoreConfig', () => {
  const config = { baseUrl: 'https://127.0.0.1/media', authorization: 'Bearer secret' };

  test('accepts an HTTPS URL with a secret', () => {
    expect(validateMediaStoreConfig(config)).toEqual(config);
  });

  test.each([
    [{ baseUrl: '' }, 'MEDIA_STORE_URL'],
    [{ baseUrl: 'http://127.0.0.1/media' }, 'MEDIA_STORE_URL'],
    [{ authorization: '' }, 'MEDIA_STORE_AUTHORIZATION'],
  ])('refuses %j', (overrides, expected) => {
    expect(() => validateMediaStoreConfig({ ...config, ...overrides })).toThrow(expected);
  });
});
