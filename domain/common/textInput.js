// Keyboards and pasted text bring characters that look like others or like nothing. Every field and search
// passes its text through one of these two functions; a password passes through neither.

// Controls, the soft hyphen, direction marks, zero-width spaces and the byte order mark.
const INVISIBLE_CHARACTERS =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff\ufffc]/g;
// Joiners and variation selectors, which shape Indian scripts, Persian and emoji.
const SHAPING_CHARACTERS = /\u200c|\u200d|[\ufe00-\ufe0f]/g;
const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const SPACES = /[\t\u00a0\u1680\u2000-\u200a\u202f\u205f\u3000]/g;
const PRINTABLE_ASCII_TEXT = /^[ -~]*$/;
const NON_ASCII_CHARACTERS = /[^\n -~]/g;

const FULL_WIDTH_CHARACTER = /[\uff01-\uff5e]/;
const FULL_WIDTH_OFFSET = 0xfee0;

// Arabic, Persian, the nine Indian scripts, Sinhala, Thai, Lao, Tibetan, Myanmar, Khmer, Ol Chiki and Meetei Mayek.
const ZERO_DIGIT_CODES = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0, 0x1c50, 0xabf0,
];

const VARIANTS_BY_ASCII_CHARACTER = {
  '-': '‐‑‒–—−',
  // The last is the Arabic thousands separator. An apostrophe groups digits in every locale.
  "'": '‘’ʼ′\u066c',
  '"': '“”″',
  '.': '\u066b。',
  ',': '\u060c',
};

const ASCII_CHARACTERS_BY_VARIANT = new Map([
  ...ZERO_DIGIT_CODES.flatMap((zeroCode) =>
    [...'0123456789'].map((digit, offset) => [String.fromCharCode(zeroCode + offset), digit]),
  ),
  ...Object.entries(VARIANTS_BY_ASCII_CHARACTER).flatMap(([character, variants]) =>
    [...variants].map((variant) => [variant, character]),
  ),
]);

function removeInvisibleCharacters(text) {
  return text.replace(LINE_BREAKS, '\n').replace(SPACES, ' ').replace(INVISIBLE_CHARACTERS, '');
}

function foldCharacter(character) {
  if (FULL_WIDTH_CHARACTER.test(character)) {
    return String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET);
  }
  return ASCII_CHARACTERS_BY_VARIANT.get(character) ?? character;
}

/** For text that is parsed or compared: removes all that is invisible, and makes digits and punctuation ASCII. */
export function foldText(text) {
  if (PRINTABLE_ASCII_TEXT.test(text)) return text;
  return removeInvisibleCharacters(text)
    .replace(SHAPING_CHARACTERS, '')
    .replace(NON_ASCII_CHARACTERS, foldCharacter);
}

/** For text that is stored and shown: trims it and keeps its script. Text with nothing visible becomes ''. */
export function cleanText(text) {
  return foldText(text).trim() === '' ? '' : removeInvisibleCharacters(text).normalize('NFC').trim();
}
