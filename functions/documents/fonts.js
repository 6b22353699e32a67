// pdfkit has no font fallback and shapes a string as one script, so text is split into runs by script.
import { openSync } from 'fontkit';
import {
  COMMON_FAMILY,
  DEFAULT_FAMILY,
  getFontPath,
  SCRIPT_FAMILIES,
  UNKERNED_FAMILY,
} from './fontFamilies.js';

const COMMON_TEXT_PATTERN = new RegExp(`^[${COMMON_FAMILY.characters}]+$`);
const SCRIPT_MATCHERS = SCRIPT_FAMILIES.map((family) => ({
  family,
  // The zero-width joiners U+200C and U+200D select letter forms, so they stay in their run.
  pattern: new RegExp(`[${family.characters}][${family.characters}\\u200C\\u200D]*`, 'u'),
}));
const SCRIPT_RUN_PATTERN = new RegExp(
  `(${SCRIPT_MATCHERS.map(({ pattern }) => pattern.source).join('|')})`,
  'u',
);

// Parsing a font's layout tables takes longer than drawing a page, so documents share parsed fonts.
const fontCache = new Map();

function getFont(family, weight) {
  const cacheKey = `${family.name}-${weight}`;
  if (!fontCache.has(cacheKey)) fontCache.set(cacheKey, openSync(getFontPath(family, weight)));
  return fontCache.get(cacheKey);
}

function selectFontFamily(runText, isKerned) {
  if (COMMON_TEXT_PATTERN.test(runText)) return isKerned ? COMMON_FAMILY : UNKERNED_FAMILY;
  return SCRIPT_MATCHERS.find(({ pattern }) => pattern.test(runText))?.family ?? DEFAULT_FAMILY;
}

/** Returns text as { text, font } runs. A font file is read when a run first uses it. */
export function splitScriptRuns(text, { weight, isKerned = true }) {
  const runTexts = COMMON_TEXT_PATTERN.test(text) ? [text] : text.split(SCRIPT_RUN_PATTERN).filter(Boolean);
  return runTexts.map((runText) => ({
    text: runText,
    font: getFont(selectFontFamily(runText, isKerned), weight),
  }));
}
