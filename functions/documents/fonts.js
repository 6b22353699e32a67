// pdfkit has no font fallback and shapes a string as one script, so text is split into runs by script.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { create, openSync } from 'fontkit';
import subsetFont from 'subset-font';

const DEFAULT_FAMILY = { name: 'NotoSans', packageName: '@expo-google-fonts/noto-sans' };
const PACKAGE_NAME_BY_SCRIPT = {
  Bengali: '@expo-google-fonts/noto-sans-bengali',
  Devanagari: '@expo-google-fonts/noto-sans-devanagari',
  Gujarati: '@expo-google-fonts/noto-sans-gujarati',
  Gurmukhi: '@expo-google-fonts/noto-sans-gurmukhi',
  Kannada: '@expo-google-fonts/noto-sans-kannada',
  Malayalam: '@expo-google-fonts/noto-sans-malayalam',
  Oriya: '@expo-google-fonts/noto-sans-oriya',
  Tamil: '@expo-google-fonts/noto-sans-tamil',
  Telugu: '@expo-google-fonts/noto-sans-telugu',
};
const VARIANT_BY_WEIGHT = { regular: '400Regular', bold: '600SemiBold' };

// The zero-width joiners U+200C and U+200D select conjunct forms, so they stay in their run.
const SCRIPT_FAMILIES = Object.entries(PACKAGE_NAME_BY_SCRIPT).map(([script, packageName]) => ({
  name: `NotoSans${script}`,
  packageName,
  pattern: new RegExp(`\\p{Script=${script}}[\\p{Script=${script}}\\u200C\\u200D]*`, 'u'),
}));
const SCRIPT_RUN_PATTERN = new RegExp(
  `(${SCRIPT_FAMILIES.map(({ pattern }) => pattern.source).join('|')})`,
  'u',
);

// Most text has only these characters, and a subset with small layout tables shapes it twice as fast.
const PRINTABLE_ASCII = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index)).join('');
const SUBSET_SYMBOLS = '₹€£×·²–−';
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

function loadFont(family, weight) {
  const cacheKey = `${family.name}-${weight}`;
  if (!fontCache.has(cacheKey)) fontCache.set(cacheKey, openSync(resolveFontPath(family, weight)));
  return fontCache.get(cacheKey);
}

async function createSubsetFont(weight) {
  const fontBytes = await readFile(resolveFontPath(DEFAULT_FAMILY, weight));
  return create(
    await subsetFont(fontBytes, SUBSET_CHARACTERS, { targetFormat: 'sfnt', keepFeatures: ['kern'] }),
  );
}

/** Until this resolves, splitScriptRuns uses the full fonts. */
export async function loadSubsetFonts() {
  for (const weight of Object.keys(VARIANT_BY_WEIGHT)) {
    subsetFontsByWeight[weight] ??= await createSubsetFont(weight);
  }
}

/** Returns text as { text, font } runs. A font file is read when a run first uses it. */
export function splitScriptRuns(text, weight) {
  const runTexts = text.split(SCRIPT_RUN_PATTERN).filter(Boolean);
  return runTexts.map((runText) => {
    const subset = subsetFontsByWeight[weight];
    if (subset && SUBSET_TEXT_PATTERN.test(runText)) return { text: runText, font: subset };
    const family = SCRIPT_FAMILIES.find(({ pattern }) => pattern.test(runText)) ?? DEFAULT_FAMILY;
    return { text: runText, font: loadFont(family, weight) };
  });
}
