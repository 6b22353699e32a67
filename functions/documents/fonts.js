// pdfkit has no font fallback and shapes a string as one script, so text is split into runs by script.
import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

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

const moduleRequire = createRequire(import.meta.url);
// Parsing a font's layout tables takes longer than drawing a page, so documents share parsed fonts.
const fontCache = new Map();

function loadFont({ name, packageName }, weight) {
  const variant = VARIANT_BY_WEIGHT[weight];
  const specifier = `${packageName}/${variant}/${name}_${variant}.ttf`;
  if (!fontCache.has(specifier)) fontCache.set(specifier, openSync(moduleRequire.resolve(specifier)));
  return fontCache.get(specifier);
}

/** Returns text as { text, font } runs. A font file is read when a run first uses it. */
export function splitScriptRuns(text, weight) {
  const runTexts = text.split(SCRIPT_RUN_PATTERN).filter(Boolean);
  return runTexts.map((runText) => {
    const family = SCRIPT_FAMILIES.find(({ pattern }) => pattern.test(runText)) ?? DEFAULT_FAMILY;
    return { text: runText, font: loadFont(family, weight) };
  });
}
