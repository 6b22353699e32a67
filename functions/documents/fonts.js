// pdfkit has no font fallback and shapes a string as one script, so text is split into runs by script.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { create, openSync } from 'fontkit';
import subsetFont from 'subset-font';

const DEFAULT_FAMILY = { name: 'NotoSans', packageName: '@expo-google-fonts/noto-sans' };
const VARIANT_BY_WEIGHT = { regular: '400Regular', bold: '600SemiBold' };

/** characters is the content of a character class. The functions build looks for packageName as a literal. */
function buildFontFamily(suffix, packageName, characters = `\\p{Script=${suffix}}`) {
  // The zero-width joiners U+200C and U+200D select letter forms, so they stay in their run.
  const pattern = new RegExp(`[${characters}][${characters}\\u200C\\u200D]*`, 'u');
  return { name: `NotoSans${suffix}`, packageName, pattern };
}

// The ranges add vowel marks, kana and punctuation.
const ARABIC_CHARACTERS = '\\p{Script=Arabic}\\u0600-\\u06FF';
const HAN_CHARACTERS = '\\p{Script=Han}\\u3001-\\u30FF\\uFF01-\\uFF9F';
const SCRIPT_FAMILIES = [
  buildFontFamily('Arabic', '@expo-google-fonts/noto-sans-arabic', ARABIC_CHARACTERS),
  buildFontFamily('Bengali', '@expo-google-fonts/noto-sans-bengali'),
  buildFontFamily('Devanagari', '@expo-google-fonts/noto-sans-devanagari'),
  buildFontFamily('Gujarati', '@expo-google-fonts/noto-sans-gujarati'),
  buildFontFamily('Gurmukhi', '@expo-google-fonts/noto-sans-gurmukhi'),
  buildFontFamily('Kannada', '@expo-google-fonts/noto-sans-kannada'),
  buildFontFamily('Malayalam', '@expo-google-fonts/noto-sans-malayalam'),
  buildFontFamily('Oriya', '@expo-google-fonts/noto-sans-oriya'),
  buildFontFamily('SC', '@expo-google-fonts/noto-sans-sc', HAN_CHARACTERS),
  buildFontFamily('Tamil', '@expo-google-fonts/noto-sans-tamil'),
  buildFontFamily('Telugu', '@expo-google-fonts/noto-sans-telugu'),
];
const SCRIPT_RUN_PATTERN = new RegExp(
  `(${SCRIPT_FAMILIES.map(({ pattern }) => pattern.source).join('|')})`,
  'u',
);

// Most text has only these characters, and a subset with small layout tables shapes it twice as fast.
// A subset with none, which is unkerned, is not shaped at all.
const PRINTABLE_ASCII = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index)).join('');
export const SUBSET_SYMBOLS = '₹€£×·²–−';
const SUBSET_CHARACTERS = PRINTABLE_ASCII + SUBSET_SYMBOLS;
const SUBSET_TEXT_PATTERN = new RegExp(`^[ -~${SUBSET_SYMBOLS}]+$`);
const subsetFontsByWeight = {};

const moduleRequire = createRequire(import.meta.url);
// Parsing a font's layout tables takes longer than drawing a page, so documents share parsed fonts.
const fontCache = new Map();

function resolveFontPath({ name, packageName }, weight) {
  const variant = VARIANT_BY_WEIGHT[weight];
  return moduleRequire.resolve(`${packageName}/${variant}/${name}_${variant}.ttf`);
}

function getFont(family, weight) {
  const cacheKey = `${family.name}-${weight}`;
  if (!fontCache.has(cacheKey)) fontCache.set(cacheKey, openSync(resolveFontPath(family, weight)));
  return fontCache.get(cacheKey);
}

async function createSubsetFont(weight, dropTables) {
  const fontBytes = await readFile(resolveFontPath(DEFAULT_FAMILY, weight));
  return create(
    await subsetFont(fontBytes, SUBSET_CHARACTERS, {
      targetFormat: 'sfnt',
      keepFeatures: ['kern'],
      dropTables,
    }),
  );
}

/** Until this resolves, splitScriptRuns uses the full fonts. */
export async function loadSubsetFonts() {
  for (const weight of Object.keys(VARIANT_BY_WEIGHT)) {
    subsetFontsByWeight[weight] ??= {
      kerned: await createSubsetFont(weight, ['GSUB']),
      unkerned: await createSubsetFont(weight, ['GSUB', 'GPOS']),
    };
  }
}

/** Returns text as { text, font } runs. A font file is read when a run first uses it. */
export function splitScriptRuns(text, { weight, isKerned = true }) {
  const subset = subsetFontsByWeight[weight]?.[isKerned ? 'kerned' : 'unkerned'];
  const runTexts = text.split(SCRIPT_RUN_PATTERN).filter(Boolean);
  return runTexts.map((runText) => {
    if (subset && SUBSET_TEXT_PATTERN.test(runText)) return { text: runText, font: subset };
    const family = SCRIPT_FAMILIES.find(({ pattern }) => pattern.test(runText)) ?? DEFAULT_FAMILY;
    return { text: runText, font: getFont(family, weight) };
  });
}
