// Phones allow 255 bytes, and a file manager may append a suffix such as " (1)".
const MAX_BASE_NAME_BYTES = 150;
const UNSAFE_CHARACTERS = /[\\/:*?"<>|%#^`{}[\]\p{Cc}\p{Cs}\p{Bidi_Control}\s]+/gu;

/** Returns a name that is valid on Android, iOS and Windows, and keeps the script of title. */
export function buildFileName(title, extension) {
  let baseName = '';
  for (const { segment } of new Intl.Segmenter().segment(title.replace(UNSAFE_CHARACTERS, ' '))) {
    if (Buffer.byteLength(baseName + segment) > MAX_BASE_NAME_BYTES) break;
    baseName += segment;
  }
  return `${baseName.replace(/^[. ]+|[. ]+$/g, '')}.${extension}`;
}
