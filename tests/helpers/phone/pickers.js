// Stand-ins for expo-image-picker and expo-document-picker. A file is { fileName, mimeType, bytes }.
import { Platform } from 'react-native';
import { configureCamera } from './camera.js';
import { fileSystemMock, writeCacheFile, writeExternalFile } from './fileSystem.js';
import { pressButton } from './interactions.js';

export const documentPickerMock = { getDocumentAsync: jest.fn() };

export const imagePickerMock = {
  launchImageLibraryAsync: jest.fn(),
};

export function buildPdfFile({ fileName = 'Floor plan.pdf', sizeBytes = 2048 } = {}) {
  return { fileName, mimeType: 'application/pdf', bytes: Buffer.from('%PDF-1.7\n'.padEnd(sizeBytes)) };
}

function buildImageResult({ fileName = null, mimeType = 'image/jpeg', bytes }) {
  const uri = writeCacheFile('ImagePicker', bytes);
  return { canceled: false, assets: [{ type: 'image', uri, fileName, mimeType, fileSize: bytes.length }] };
}

/** Like pickPhoto and pickDocument, starts from the open Attach menu. */
export async function takePhoto(bytes) {
  configureCamera({ bytes });
  await pressButton('Take a photo');
  await pressButton('Take photo');
  await pressButton('Use photo');
}

export function pickPhoto(file, buttonName = 'Photo library') {
  imagePickerMock.launchImageLibraryAsync.mockResolvedValue(buildImageResult(file));
  return pressButton(buttonName);
}

/** Android behaves as Expo Go does with a cloud provider: its cached copy is unreadable and it reports no size. */
function buildDocumentAsset({ fileName, mimeType, bytes }, { copyToCacheDirectory = true }) {
  const asset = { name: fileName, mimeType };
  if (Platform.OS === 'ios') {
    const uri = copyToCacheDirectory ? writeCacheFile('DocumentPicker', bytes) : writeExternalFile(bytes);
    return { ...asset, uri, size: bytes.length };
  }
  const file = new fileSystemMock.File(writeExternalFile(bytes));
  return { ...asset, uri: copyToCacheDirectory ? file.uri : file.contentUri, size: null };
}

export function setPickedDocuments(files) {
  documentPickerMock.getDocumentAsync.mockImplementation(async (options) => ({
    canceled: false,
    assets: files.map((file) => buildDocumentAsset(file, options)),
  }));
}

export function pickDocuments(files, buttonName) {
  setPickedDocuments(files);
  return pressButton(buttonName);
}

export const pickDocument = (file) => pickDocuments([file], 'Files');
