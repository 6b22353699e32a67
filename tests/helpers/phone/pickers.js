// Stand-ins for expo-image-picker and expo-document-picker. A file is { fileName, mimeType, bytes }.
import { writeCacheFile } from './fileSystem.js';
import { pressButton } from './interactions.js';

export const documentPickerMock = { getDocumentAsync: jest.fn() };

export const imagePickerMock = {
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
};

export function buildPdfFile({ fileName = 'Floor plan.pdf', sizeBytes = 2048 } = {}) {
  return { fileName, mimeType: 'application/pdf', bytes: Buffer.from('%PDF-1.7\n'.padEnd(sizeBytes)) };
}

function buildImageResult({ fileName = null, mimeType = 'image/jpeg', bytes }) {
  const uri = writeCacheFile('ImagePicker', bytes);
  return { canceled: false, assets: [{ type: 'image', uri, fileName, mimeType, fileSize: bytes.length }] };
}

export function setCameraPermission(status) {
  imagePickerMock.requestCameraPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });
}

/** Like pickPhoto and pickDocument, starts from the open Attach menu. */
export function takePhoto(bytes) {
  setCameraPermission('granted');
  imagePickerMock.launchCameraAsync.mockResolvedValue(buildImageResult({ bytes }));
  return pressButton('Take a photo');
}

export function pickPhoto(file, buttonName = 'Photo library') {
  imagePickerMock.launchImageLibraryAsync.mockResolvedValue(buildImageResult(file));
  return pressButton(buttonName);
}

export function pickDocuments(files, buttonName) {
  const assets = files.map(({ fileName, mimeType, bytes }) => ({
    uri: writeCacheFile('DocumentPicker', bytes),
    name: fileName,
    mimeType,
    size: bytes.length,
  }));
  documentPickerMock.getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  return pressButton(buttonName);
}

export const pickDocument = (file) => pickDocuments([file], 'Files');
