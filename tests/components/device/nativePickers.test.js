import { nativeFiles } from '../../../services/device/nativeFiles.js';
import { nativePickers } from '../../../services/device/nativePickers.js';
import { createFileSystem, deleteFileSystem, listCachedFileNames } from '../../helpers/phone/fileSystem.js';
import { buildPdfFile, documentPickerMock, setPickedDocuments } from '../../helpers/phone/pickers.js';

const pickFiles = () => nativePickers.pickFiles({ mimeTypes: ['*/*'], isMultiple: true });

beforeEach(createFileSystem);
afterEach(deleteFileSystem);

test('a picked document is readable and has its size', async () => {
  const document = buildPdfFile({ sizeBytes: 2048 });
  setPickedDocuments([document]);

  const [pickedFile] = await pickFiles();

  expect(pickedFile).toMatchObject({ fileName: 'Floor plan.pdf', sizeBytes: 2048 });
  expect(await nativeFiles.readBase64(pickedFile.uri)).toBe(document.bytes.toString('base64'));
});

test('clearCache deletes the copy of a picked document', async () => {
  setPickedDocuments([buildPdfFile()]);
  await pickFiles();
  expect(listCachedFileNames()).toHaveLength(1);

  await nativeFiles.clearCache();

  expect(listCachedFileNames()).toEqual([]);
});

test('a cancelled picker resolves with no files', async () => {
  documentPickerMock.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFiles()).toEqual([]);
});
