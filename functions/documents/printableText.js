import anyAscii from 'any-ascii';
import { COMMON_SYMBOLS } from './fontFamilies.js';
import { splitScriptRuns } from './fonts.js';

const INVISIBLE_PATTERN = /[\p{Bidi_Control}\p{Variation_Selector}]|\u200D(?=\p{Extended_Pictographic})/gu;
// anyAscii would spell out the name of an emoji.
const DECORATION_PATTERN = /[\p{Extended_Pictographic}\p{Emoji_Component}✓]/u;
// anyAscii gives "0", ">" and "<", which would change the meaning of a number beside them.
const SUBSTITUTE_BY_SYMBOL = { '⌀': 'Ø', '→': '->', '←': '<-' };
const UNCOMMON_TEXT_PATTERN = new RegExp(`[^\\p{ASCII}${COMMON_SYMBOLS}]+`, 'gu');

function substituteCharacter(character, font) {
  if (font.hasGlyphForCodePoint(character.codePointAt(0))) return character;
  if (DECORATION_PATTERN.test(character)) return '';
  return SUBSTITUTE_BY_SYMBOL[character] ?? anyAscii(character);
}

function substituteMissingGlyphs(text) {
  return splitScriptRuns(text, { weight: 'regular' })
    .flatMap((run) => Array.from(run.text, (character) => substituteCharacter(character, run.font)))
    .join('');
}

/** Returns text as one line in which every character has a glyph: emoji are omitted, and others transliterated. */
export function convertToPrintableLine(text) {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(UNCOMMON_TEXT_PATTERN, substituteMissingGlyphs)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
