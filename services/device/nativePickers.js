// Each function resolves with picked files, { uri, fileName, mimeType, sizeBytes }, and with [] when cancelled.
import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { generateId } from '../../domain/common/ids.js';

function convertImageAsset({ uri, fileName, mimeType, fileSize }) {
  return { uri, fileName: fileName ?? 'Photo', mimeType: mimeType ?? 'image/jpeg', sizeBytes: fileSize ?? 0 };
}

/** The system photo picker needs no permission. */
async function pickPhotos({ isMultiple = false }) {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    allowsMultipleSelection: isMultiple,
  });
  return (assets ?? []).map(convertImageAsset);
}

async function copyAssetToCache(asset) {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create({ idempotent: true });
  const cachedFile = new File(directory, generateId());
  await new File(asset.uri).copy(cachedFile);
  return { ...asset, uri: cachedFile.uri, size: cachedFile.size };
}

async function pickFiles({ mimeTypes, isMultiple }) {
  // On Android, Expo Go cannot read the picker's own copy, and a document provider may report no size.
  const isAndroid = Platform.OS === 'android';
  const { assets } = await DocumentPicker.getDocumentAsync({
    type: mimeTypes,
    multiple: isMultiple,
    copyToCacheDirectory: !isAndroid,
  });
  if (!assets) return [];
  const cachedAssets = isAndroid ? await Promise.all(assets.map(copyAssetToCache)) : assets;
  return cachedAssets.map(({ uri, name, mimeType, size }) => ({
    uri,
    fileName: name,
    mimeType: mimeType ?? '',
    sizeBytes: size,
  }));
}

export const nativePickers = { pickPhotos, pickFiles };
