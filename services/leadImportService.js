export function createLeadImportService({ callFunction }, { files }) {
  async function previewImport({ pickedFile: { uri, fileName }, columnMapping }) {
    const request = { fileName, fileBase64: await files.readBase64(uri), columnMapping };
    return callFunction('previewLeadImport', request, { isLongRunning: true });
  }

  return {
    previewImport,
    applyImport: (leads) => callFunction('applyLeadImport', { leads }, { isLongRunning: true }),
  };
}
