import { splitScriptRuns } from '../../documents/fonts.js';
import { getTextDirection } from '../../documents/textDirection.js';
import { wrapText } from '../../documents/wrapText.js';
import { getBottom } from './elements.js';

const LINE_HEIGHT_RATIO = 1.375;
const MIN_FONT_SIZE = 4;
// A PPTX viewer wraps the text again in its own font, whose capitals can be a tenth wider.
const USABLE_WIDTH_RATIO = 0.9;

/** Returns text, which may be null, with \n for each line break and without the characters that XML forbids. */
export function sanitizeText(text) {
  return (text ?? '')
    .split(/\r\n|[\n\v\f\r\u2028\u2029]/)
    .map((line) => line.replace(/[ \p{Cc}\p{Cs}\p{Noncharacter_Code_Point}]+/gu, ' ').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Sums glyph advances. Shaping would be exact only for the PDF, and is far slower. */
function estimateTextWidth(text, style) {
  let widthEm = 0;
  for (const { text: runText, font } of splitScriptRuns(text, style)) {
    for (const glyph of font.glyphsForString(runText)) widthEm += glyph.advanceWidth / font.unitsPerEm;
  }
  return widthEm * style.size;
}

export function wrapSlideText(text, style, width) {
  const sanitizedText = sanitizeText(text);
  if (!sanitizedText) return [];
  return wrapText(sanitizedText, (line) => estimateTextWidth(line, style) <= width * USABLE_WIDTH_RATIO);
}

/** Returns the { lines, direction } of each paragraph in lines, which come from wrapSlideText. */
export function groupParagraphs(lines) {
  const lineGroups = [];
  lines.forEach((line, index) => {
    if (index === 0 || lines[index - 1].endsWith('\n')) lineGroups.push([]);
    lineGroups.at(-1).push(line);
  });
  return lineGroups.map((group) => ({ lines: group, direction: getTextDirection(group.join('')) }));
}

export function countFittingLines(style, height) {
  return Math.max(0, Math.floor(height / (style.size * LINE_HEIGHT_RATIO)));
}

/** lines come from wrapSlideText. */
export function buildLines(lines, style, { x, y, width }) {
  const lineHeight = style.size * LINE_HEIGHT_RATIO;
  return { type: 'text', lines, lineHeight, style, x, y, width, height: lines.length * lineHeight };
}

/** Reduces the font size until text fits box.maxHeight, and then truncates it. Empty or null text has no lines and no height. */
export function buildText(text, style, box) {
  const element = buildLines(wrapSlideText(text, style, box.width), style, box);
  if (element.height <= box.maxHeight) return element;
  if (style.size > MIN_FONT_SIZE) return buildText(text, { ...style, size: style.size - 1 }, box);
  const lines = element.lines.slice(0, countFittingLines(style, box.maxHeight));
  return buildLines([...lines.slice(0, -1), `${lines.at(-1).trimEnd()}…`], style, box);
}

/** Returns an element for each { text, style, maxHeight, marginTop }, from y downwards. */
export function stackTexts({ x, y, width }, rows) {
  let bottom = y;
  return rows.map(({ text, style, maxHeight, marginTop = 0 }) => {
    const element = buildText(text, style, { x, y: text ? bottom + marginTop : bottom, width, maxHeight });
    bottom = getBottom(element);
    return element;
  });
}
