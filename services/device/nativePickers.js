// Each function resolves with picked files, { uri, fileName, mimeType, sizeBytes }, and with [] when cancelled.
import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { format } from 'date-fns/format';

function convertImageAsset({ uri, fileName, mimeType, fileSize }) {
  return { uri, fileName: fileName ?? 'Photo', mimeType: mimeType ?? 'image/jpeg', sizeBytes: fileSize ?? 0 };
}

async function requestCameraPermission() {
  return (await ImagePicker.requestCameraPermissionsAsync()).granted;
}

async function takePhoto() {
  const { assets } = await ImagePicker.launchCameraAsync();
  const fileName = `Photo ${format(Date.now(), 'yyyy-MM-dd HH-mm-ss')}.jpg`;
  return (assets ?? []).map((asset) => convertImageAsset({ ...asset, fileName }));
}

/** The system photo picker needs no permission. */
async function pickPhotos({ isMultiple = false, allowsSquareCrop = false }) {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    allowsMultipleSelection: isMultiple,
    allowsEditing: allowsSquareCrop,
    aspect: [1, 1],
  });
  return (assets ?? []).map(convertImageAsset);
}

async function pickFiles({ mimeTypes, isMultiple }) {
  const { assets } = await DocumentPicker.getDocumentAsync({ type: mimeTypes, multiple: isMultiple });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    fileName: name,
    mimeType: mimeType ?? '',
    sizeBytes: size ?? 0,
  }));
}

export const nativePickers = { requestCameraPermission, takePhoto, pickPhotos, pickFiles };
