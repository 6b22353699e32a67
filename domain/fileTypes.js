const FILE_TYPES_BY_EXTENSION = new Map([['pdf', { mimeType: 'application/pdf', uti: 'com.adobe.pdf' }]]);

export function splitFileName(fileName) {
  const [, baseName, extension = ''] = fileName.match(/^(.*?)(?:\.([^.]*))?$/s);
  return { baseName, extension };
}

/** Returns { mimeType, uti }, or undefined for a type that the app does not handle. */
export function getFileType(fileName) {
  return FILE_TYPES_BY_EXTENSION.get(splitFileName(fileName).extension.toLowerCase());
}

/** Returns fileName, or the first of 'name (2).pdf', 'name (3).pdf', ... that is not in existingNames. */
export function findAvailableFileName(fileName, existingNames) {
  const { baseName, extension } = splitFileName(fileName);
  let candidateName = fileName;
  for (let copyNumber = 2; existingNames.includes(candidateName); copyNumber += 1) {
    candidateName = `${baseName} (${copyNumber}).${extension}`;
  }
  return candidateName;
}
