import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, ScrollView } from 'react-native';
import {
  buildPdfFile,
  configureCamera,
  createImage,
  findSharedFile,
  listCachedFileNames,
  listDocuments,
  listUploadPaths,
  mediaStore,
  openAttachments,
  openAttachMenu,
  pickDocument,
  pickPhoto,
  pressButton,
  getImageProperties,
  screen,
  seedAttachment,
  startFaultProxy,
  unreleasedImageObjects,
  waitFor,
  waitForTextRemoval,
  within,
} from '../helpers/phone/index.js';

describe('attaching', () => {
  beforeEach(() => openAttachMenu());

  test.each([
    [
      { width: 4000, height: 3000, orientation: 6 },
      { width: 1500, height: 2000 },
    ],
    [
      { width: 800, height: 600 },
      { width: 800, height: 600 },
    ],
  ])('stores a photo of %j at %j', async (imageOptions, expectedSize) => {
    await pickPhoto({ fileName: 'Lobby.jpg', bytes: await createImage(imageOptions) });

    await screen.findByLabelText('Actions for Lobby.jpg');
    const [{ url }] = await listDocuments('Attachment');
    expect(await getImageProperties(await mediaStore.get(url))).toMatchObject(expectedSize);
  });

  test.each([
    ['resized', { width: 2400, height: 600 }],
    ['unresized', { width: 800, height: 600 }],
  ])('releases the native memory of the %s photo', async (description, imageOptions) => {
    await pickPhoto({ fileName: 'Lobby.jpg', bytes: await createImage(imageOptions) });

    await screen.findByLabelText('Actions for Lobby.jpg');
    expect(unreleasedImageObjects.size).toBe(0);
  });

  test('refuses a file of another type', async () => {
    await pickDocument({ fileName: 'Plans.zip', mimeType: 'application/zip', bytes: Buffer.from('PK') });

    expect(await screen.findByText(/^Plans\.zip can’t be attached/)).toBeOnTheScreen();
  });

  test('explains a denied camera and links to Settings', async () => {
    configureCamera({ status: 'denied' });

    await pressButton('Take a photo');
    await screen.findByText('Camera access is off');
    await pressButton('Open Settings');

    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  });

  describe('while the store fails', () => {
    beforeEach(async () => {
      await mediaStore.setFault({ isFailing: true });
      await pickDocument(buildPdfFile());
      await screen.findByRole('alert', { name: /try again/i });
    });

    test('shows the failure outside the scrolling list', () => {
      const list = screen.UNSAFE_getAllByType(ScrollView).at(-1);

      expect(within(list).getByText('No attachments yet')).toBeOnTheScreen();
      expect(within(list).queryByLabelText('Retry upload')).not.toBeOnTheScreen();
    });

    test('leaves no record', async () => {
      expect(await listDocuments('Attachment')).toHaveLength(0);
    });

    test('succeeds on a retry after the store recovers', async () => {
      await mediaStore.setFault({});

      await pressButton('Retry upload');

      await screen.findByLabelText('Actions for Floor plan.pdf');
      expect(await listDocuments('Attachment')).toMatchObject([{ kind: 'document', sizeBytes: 2048 }]);
    });
  });

  describe('a file whose name has ../, quotes and Devanagari', () => {
    const file = buildPdfFile({ fileName: '../../"रसोई" plan.pdf' });

    beforeEach(() => pickDocument(file));

    test('shows the name as given', async () => {
      expect(await screen.findByRole('button', { name: '../../"रसोई" plan.pdf' })).toBeOnTheScreen();
    });

    test('downloads it under a safe name', async () => {
      await pressButton(/^Actions for /);
      await pressButton('Share');

      expect(await findSharedFile()).toEqual({ ...file, fileName: 'रसोई plan.pdf' });
      expect(listCachedFileNames()).toContain('रसोई plan.pdf');
    });
  });
});

describe('an upload that is sent but unanswered', () => {
  let proxy;

  beforeEach(async () => {
    proxy = await startFaultProxy();
  });

  afterEach(() => proxy.closeServers());

  test('leaves no record or file when cancelled', async () => {
    await openAttachMenu(proxy.appOptions);
    const file = buildPdfFile({ fileName: 'Cancelled.pdf' });
    const exchange = await proxy.interceptRequest(/serveMedia/, () => pickDocument(file));
    await screen.findByRole('progressbar', { name: 'Uploading Cancelled.pdf', value: { now: 100 } });

    await pressButton('Cancel upload');
    await waitForTextRemoval('Cancelled.pdf');
    await exchange.deliverResponse();

    // Uploads are sequential, so the cancelled one has settled once a later one is listed.
    await pressButton('Attach');
    await pickDocument(buildPdfFile());
    await screen.findByLabelText('Actions for Floor plan.pdf');
    expect(screen.queryByText('Cancelled.pdf')).not.toBeOnTheScreen();
    expect(await listDocuments('Attachment')).toMatchObject([{ fileName: 'Floor plan.pdf' }]);
    await waitFor(async () => expect(await mediaStore.get(listUploadPaths()[0])).toBeNull());
  });
});

test('opens a document in the platform’s viewer', async () => {
  const expectedIntent = { data: expect.stringMatching(/^content:/), type: 'application/pdf', flags: 1 };
  const [openViewer, ...expectedArguments] = Platform.select({
    android: [startActivityAsync, 'android.intent.action.VIEW', expectedIntent],
    ios: [shareAsync, expect.stringMatching(/^file:/), expect.objectContaining({ UTI: 'com.adobe.pdf' })],
  });
  await seedAttachment();
  await openAttachments();

  await pressButton('Floor plan.pdf');

  await waitFor(() => expect(openViewer).toHaveBeenCalledWith(...expectedArguments));
});

test('removal deletes the record and the file', async () => {
  const { url } = await seedAttachment();
  await openAttachments();

  await pressButton('Actions for Floor plan.pdf');
  await pressButton('Remove');
  await pressButton('Delete');

  await screen.findByText('No attachments yet');
  await waitFor(async () => expect(await mediaStore.get(url)).toBeNull());
});
