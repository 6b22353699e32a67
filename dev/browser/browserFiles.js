const objectUrls = [];

async function downloadFile({ uri, headers }, fileName) {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  const objectUrl = URL.createObjectURL(await response.blob());
  objectUrls.push(objectUrl);
  return { uri: objectUrl, fileName };
}

/** The browser's download stands in for both the share sheet and the directory picker. */
async function saveFile({ uri, fileName }) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return true;
}

async function clearCache() {
  objectUrls.splice(0).forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
}

export const browserFiles = { downloadFile, shareFile: saveFile, saveFile, clearCache };
