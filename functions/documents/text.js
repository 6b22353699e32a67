// A style is one of TEXT_STYLES with a width, and optionally align: 'right'.
import { stackBlocks } from './blocks.js';
import { splitScriptRuns } from './fonts.js';

const LINE_HEIGHT_RATIO = 1.45;
const BASELINE_RATIO = 1.08;
const MAX_BLOCK_LINE_COUNT = 16;
const UNPRINTABLE_CHARACTERS = /[\p{Bidi_Control}\p{Emoji_Presentation}\p{Variation_Selector}]/gu;
const graphemeSegmenter = new Intl.Segmenter();

function splitWords(text) {
  return text
    .replace(UNPRINTABLE_CHARACTERS, '')
    .split(/[\s\p{Cc}]+/u)
    .filter(Boolean);
}

function measureRuns(pdf, text, { size, weight }) {
  return splitScriptRuns(text, weight).map((run) => ({
    ...run,
    width: pdf.font(run.font, size).widthOfString(run.text),
  }));
}

function measureText(pdf, text, style) {
  return measureRuns(pdf, text, style).reduce((sum, run) => sum + run.width, 0);
}

/** Joins consecutive parts with separator into the fewest lines that fit style.width. */
function fillLines(pdf, parts, separator, style) {
  const lines = parts.slice(0, 1);
  for (const part of parts.slice(1)) {
    const extendedLine = lines.at(-1) + separator + part;
    if (measureText(pdf, extendedLine, style) <= style.width) lines[lines.length - 1] = extendedLine;
    else lines.push(part);
  }
  return lines;
}

function breakLongWord(pdf, word, style) {
  if (measureText(pdf, word, style) <= style.width) return [word];
  const graphemes = Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment);
  return fillLines(pdf, graphemes, '', style);
}

function wrapParagraph(pdf, paragraph, style) {
  const words = splitWords(paragraph);
  const singleLine = words.join(' ');
  if (measureText(pdf, singleLine, style) <= style.width) return [singleLine];
  const parts = words.flatMap((word) => breakLongWord(pdf, word, style));
  return fillLines(pdf, parts, ' ', style);
}

/** Returns a block of one line, scaled down if it exceeds style.width, because a figure must not wrap. */
export function createSingleLine(pdf, text, style) {
  return {
    height: style.size * LINE_HEIGHT_RATIO,
    draw(x, y) {
      const runs = measureRuns(pdf, text, style);
      const textWidth = runs.reduce((sum, run) => sum + run.width, 0);
      const scale = Math.min(1, style.width / textWidth);
      const baselineY = y + style.size * BASELINE_RATIO;
      let runX = style.align === 'right' ? x + style.width - textWidth * scale : x;
      pdf.fillColor(style.color);
      for (const run of runs) {
        pdf.font(run.font, style.size * scale);
        pdf.text(run.text, runX, baselineY, { lineBreak: false, baseline: 'alphabetic' });
        runX += run.width * scale;
      }
    },
  };
}

/** Wraps text and returns a block per line. Empty or null text has no lines. */
export function createTextLines(pdf, text, style) {
  const paragraphs = text?.trim() ? text.trim().split(/\r?\n/) : [];
  const lines = paragraphs.flatMap((paragraph) => wrapParagraph(pdf, paragraph, style));
  return lines.map((line) => createSingleLine(pdf, line, style));
}

/** Wraps text into one block. A block cannot span pages, so an excessive text ends in an ellipsis. */
export function createText(pdf, text, style) {
  const lines = createTextLines(pdf, text, style);
  if (lines.length <= MAX_BLOCK_LINE_COUNT) return stackBlocks(lines);
  return stackBlocks([...lines.slice(0, MAX_BLOCK_LINE_COUNT - 1), createSingleLine(pdf, '…', style)]);
}
