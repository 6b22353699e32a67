// Phones allow 255 bytes, and a file manager may append a suffix such as " (1)".
const MAX_BASE_NAME_BYTES = 150;
const UNSAFE_CHARACTERS = /[\\/:*?"<>|%#^`{}[\]\p{Cc}\p{Cs}\p{Bidi_Control}\s]+/gu;
// Hermes has no Intl.Segmenter.
const CHARACTER_WITH_MARKS = /\P{M}\p{M}*/gu;

export function splitFileName(fileName) {
  const [, baseName, extension = ''] = fileName.match(/^(.*?)(?:\.([^./]*))?$/s);
  return { baseName, extension };
}

/** Returns a name that is valid on Android, iOS and Windows, and keeps the script of title. */
export function buildFileName(title, extension) {
  const encoder = new TextEncoder();
  let baseName = '';
  for (const [character] of title.replace(UNSAFE_CHARACTERS, ' ').matchAll(CHARACTER_WITH_MARKS)) {
    if (encoder.encode(baseName + character).length > MAX_BASE_NAME_BYTES) break;
    baseName += character;
  }
  return `${baseName.replace(/^[. ]+|[. ]+$/g, '') || 'File'}.${extension}`;
}

export function sanitizeFileName(fileName) {
  const { baseName, extension } = splitFileName(fileName);
  return buildFileName(baseName, extension.replace(/\W/g, ''));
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
