const objectUrls = [];

async function downloadFile({ uri, headers }, fileName) {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  const objectUrl = URL.createObjectURL(await response.blob());
  objectUrls.push(objectUrl);
  return { uri: objectUrl, fileName };
}

const readBlob = async (uri) => (await fetch(uri)).blob();

/** fetch reports no upload progress. */
async function uploadFile({ uri, headers }, file, { signal }) {
  const body = await readBlob(file.uri);
  const response = await fetch(uri, {
    method: 'PUT',
    headers: { ...headers, 'Content-Type': file.mimeType },
    body,
    signal,
  });
  return { status: response.status, body: await response.text() };
}

const getFileSize = async (uri) => (await readBlob(uri)).size;

const readBase64 = async (uri) => (await (await fetch(uri)).bytes()).toBase64();

/** The browser's download stands in for the viewer, the share sheet and the directory picker. */
async function saveFile({ uri, fileName }) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return true;
}

async function clearCache() {
  objectUrls.splice(0).forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
}

export const browserFiles = {
  downloadFile,
  uploadFile,
  getFileSize,
  readBase64,
  openFile: saveFile,
  shareFile: saveFile,
  saveFile,
  clearCache,
};
