import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Sharing from 'expo-sharing';
import { findAvailableFileName, getFileType } from '../../domain/fileTypes.js';
import { generateId } from '../../domain/ids.js';

const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

const getDownloadDirectory = () => new Directory(Paths.cache, 'downloads');

/** Each download has its own directory, so the shared file keeps its exact name. */
async function downloadFile({ uri, headers }, fileName) {
  const directory = new Directory(getDownloadDirectory(), generateId());
  directory.create({ intermediates: true });
  const file = await File.downloadFileAsync(uri, new File(directory, fileName), { headers });
  return { uri: file.uri, fileName };
}

function shareFile({ uri, fileName }) {
  const { mimeType, uti } = getFileType(fileName);
  return Sharing.shareAsync(uri, { mimeType, UTI: uti, dialogTitle: fileName });
}

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELLED_CODES.includes(error.code)) return null;
    throw error;
  }
}

/** Copies the file to a directory that the user picks, never over another file. Returns false if cancelled. */
async function saveFile({ uri, fileName }) {
  const directory = await pickDirectory();
  if (!directory) return false;
  const availableName = findAvailableFileName(
    fileName,
    directory.list().map((entry) => entry.name),
  );
  directory.createFile(availableName, getFileType(fileName).mimeType).write(await new File(uri).bytes());
  return true;
}

async function clearCache() {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export const nativeFiles = { downloadFile, shareFile, saveFile, clearCache };
