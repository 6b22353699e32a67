// The fonts that documents use. scripts/buildFonts.js writes one file per family and weight to FONT_DIRECTORY.
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const FONT_DIRECTORY = path.join(path.dirname(fileURLToPath(import.meta.url)), 'fontFiles');
export const VARIANT_BY_WEIGHT = { regular: '400Regular', bold: '600SemiBold' };

export function getFontPath(family, weight) {
  return path.join(FONT_DIRECTORY, `${family.name}_${VARIANT_BY_WEIGHT[weight]}.ttf`);
}

/** characters is the content of a character class. The family's files have glyphs only for these. */
function buildFontFamily(suffix, characters = `\\p{Script=${suffix}}`) {
  return { name: `NotoSans${suffix}`, source: `Noto Sans ${suffix}`.trim(), characters };
}

export const DEFAULT_FAMILY = buildFontFamily('', '\\p{Any}');

export const SCRIPT_FAMILIES = [
  // The ranges add vowel marks, kana and punctuation.
  buildFontFamily('Arabic', '\\p{Script=Arabic}\\u0600-\\u06FF'),
  buildFontFamily('SC', '\\p{Script=Han}\\u3001-\\u30FF\\uFF01-\\uFF9F'),
  buildFontFamily('Bengali'),
  buildFontFamily('Devanagari'),
  buildFontFamily('Gujarati'),
  buildFontFamily('Gurmukhi'),
  buildFontFamily('Kannada'),
  buildFontFamily('Malayalam'),
  buildFontFamily('Oriya'),
  buildFontFamily('Tamil'),
  buildFontFamily('Telugu'),
];

// Most text has only ASCII and these symbols, and a font with small layout tables shapes it twice as fast.
export const COMMON_SYMBOLS = '₹€£×·²–−';
export const COMMON_FAMILY = {
  name: 'NotoSansCommon',
  source: DEFAULT_FAMILY.source,
  characters: ` -~${COMMON_SYMBOLS}`,
  subsetOptions: { keepFeatures: ['kern'], dropTables: ['GSUB'] },
};
// A font with no layout tables is not shaped at all.
export const UNKERNED_FAMILY = {
  ...COMMON_FAMILY,
  name: 'NotoSansUnkerned',
  subsetOptions: { keepFeatures: [], dropTables: ['GSUB', 'GPOS'] },
};

export const FONT_FAMILIES = [DEFAULT_FAMILY, COMMON_FAMILY, UNKERNED_FAMILY, ...SCRIPT_FAMILIES];
