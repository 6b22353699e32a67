import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { findAvailableFileName } from '../../domain/media/fileNames.js';
import { getFileType } from '../../domain/media/fileTypes.js';
import { generateId } from '../../domain/common/ids.js';

const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

// A background session on iOS would wait for the network and transfer the file later.
const SESSION_TYPE = 'foreground';
const FLAG_GRANT_READ_URI_PERMISSION = 1;
const DOWNLOAD_DIRECTORY_NAME = 'downloads';
// The Expo modules keep their copies of picked and compressed files in these cache directories.
const PRIVATE_DIRECTORY_NAMES = [
  DOWNLOAD_DIRECTORY_NAME,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

/** Each download has its own directory, so the shared file keeps its exact name. */
async function downloadFile({ uri, headers }, fileName, { signal, onProgress }) {
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME, generateId());
  directory.create({ intermediates: true });
  // On Android a task allows 60 s of silence. downloadFileAsync allows 10 s, which a cold start exceeds.
  const file = await File.createDownloadTask(uri, new File(directory, fileName), {
    headers,
    sessionType: SESSION_TYPE,
    signal,
    onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten / totalBytes),
  }).downloadAsync();
  return { uri: file.uri, fileName };
}

/** Resolves with { status, body }, whatever the status. */
function uploadFile({ uri, headers }, file, { signal, onProgress }) {
  return new File(file.uri).upload(uri, {
    httpMethod: 'PUT',
    headers: { ...headers, 'Content-Type': file.mimeType },
    sessionType: SESSION_TYPE,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
}

async function getFileSize(uri) {
  return new File(uri).size;
}

function readBase64(uri) {
  return new File(uri).base64();
}

function shareFile({ uri, fileName }) {
  const { mimeType, uti } = getFileType(fileName);
  return Sharing.shareAsync(uri, { mimeType, UTI: uti, dialogTitle: fileName });
}

/** iOS previews a file from its share sheet. Android starts a viewer, or shares when it has none. */
function openFile(file) {
  if (Platform.OS === 'ios') return shareFile(file);
  const intent = {
    data: new File(file.uri).contentUri,
    type: getFileType(file.fileName).mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  };
  return startActivityAsync('android.intent.action.VIEW', intent).catch(() => shareFile(file));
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
  for (const directoryName of PRIVATE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export const nativeFiles = {
  downloadFile,
  uploadFile,
  getFileSize,
  readBase64,
  openFile,
  shareFile,
  saveFile,
  clearCache,
};
