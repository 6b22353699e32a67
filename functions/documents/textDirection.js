import createBidi from 'bidi-js';
import { splitScriptRuns } from './fonts.js';

// Arabic is the only right-to-left script that has a font. Urdu, Persian and Sindhi use it.
const ARABIC_PATTERN = /\p{Script=Arabic}/u;
const bidi = createBidi();

/** Returns 'ltr' or 'rtl', by the first letter of paragraph. */
export function getTextDirection(paragraph) {
  return ARABIC_PATTERN.test(paragraph.match(/\p{L}/u)?.[0] ?? '') ? 'rtl' : 'ltr';
}

/** fontkit shapes an Arabic run from its logical order, and reverses the glyphs itself. */
function restoreLogicalOrder(run) {
  return ARABIC_PATTERN.test(run.text) ? { ...run, text: [...run.text].reverse().join('') } : run;
}

/** Returns the runs of splitScriptRuns from left to right. style.direction is that of the line's paragraph. */
export function listVisualRuns(line, style) {
  if (!ARABIC_PATTERN.test(line)) return splitScriptRuns(line, style);
  const visualLine = bidi.getReorderedString(line, bidi.getEmbeddingLevels(line, style.direction));
  return splitScriptRuns(visualLine, style).map(restoreLogicalOrder);
}
