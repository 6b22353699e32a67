const objectUrls = [];

/** Resolves with { status, blob }, whatever the status. fetch would report no progress. */
function sendRequest({ method, uri, headers, body }, { signal, onProgress }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, uri);
    request.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    (body ? request.upload : request).onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onloadend = () =>
      request.status === 0
        ? reject(new Error(`${method} ${uri} received no response`))
        : resolve({ status: request.status, blob: request.response });
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

async function downloadFile(request, fileName, transferOptions) {
  const { status, blob } = await sendRequest({ ...request, method: 'GET' }, transferOptions);
  if (status >= 300) throw new Error(`GET ${request.uri} returned HTTP ${status}`);
  const objectUrl = URL.createObjectURL(blob);
  objectUrls.push(objectUrl);
  return { uri: objectUrl, fileName };
}

const readBlob = async (uri) => (await fetch(uri)).blob();

async function uploadFile({ uri, headers }, file, transferOptions) {
  const request = { method: 'PUT', uri, headers: { ...headers, 'Content-Type': file.mimeType } };
  const { status, blob } = await sendRequest({ ...request, body: await readBlob(file.uri) }, transferOptions);
  return { status, body: await blob.text() };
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
