// A style is one of TEXT_STYLES with a width, and optionally align ('center' or 'right'), direction and isKerned.
import { stackBlocks } from './blocks.js';
import { convertToPrintableLine } from './printableText.js';
import { getTextDirection, listVisualRuns } from './textDirection.js';
import { wrapText } from './wrapText.js';

const LINE_HEIGHT_RATIO = 1.45;
const BASELINE_RATIO = 1.08;
const OFFSET_RATIO_BY_ALIGNMENT = { left: 0, center: 0.5, right: 1 };
const MAX_BLOCK_LINE_COUNT = 16;

/** Returns the runs of a printable line, each with its width, and their total width. */
function measureLine(pdf, line, style) {
  const runs = listVisualRuns(line, style).map(({ text, font }) => ({
    text,
    font,
    width: pdf.font(font, style.size).widthOfString(text),
  }));
  return { runs, width: runs.reduce((sum, run) => sum + run.width, 0) };
}

function createLineBlock(pdf, { runs, width }, style) {
  return {
    height: style.size * LINE_HEIGHT_RATIO,
    draw(x, y) {
      const scale = Math.min(1, style.width / width);
      const baselineY = y + style.size * BASELINE_RATIO;
      let runX = x + (style.width - width * scale) * OFFSET_RATIO_BY_ALIGNMENT[style.align ?? 'left'];
      pdf.fillColor(style.color);
      for (const run of runs) {
        pdf.font(run.font, style.size * scale);
        pdf.text(run.text, runX, baselineY, { lineBreak: false, baseline: 'alphabetic' });
        runX += run.width * scale;
      }
    },
  };
}

/** Returns a block of one line, scaled down if it exceeds style.width, because a figure must not wrap. */
export function createSingleLine(pdf, text, style) {
  return createLineBlock(pdf, measureLine(pdf, convertToPrintableLine(text), style), style);
}

function createParagraphLines(pdf, paragraph, style) {
  const lineStyle = { ...style, direction: getTextDirection(paragraph) };
  const unwrappedLine = measureLine(pdf, paragraph, lineStyle);
  if (unwrappedLine.width <= style.width) return [createLineBlock(pdf, unwrappedLine, style)];
  const fitsLine = (line) => measureLine(pdf, line, lineStyle).width <= style.width;
  return wrapText(paragraph, fitsLine).map((line) => createSingleLine(pdf, line, lineStyle));
}

/** Wraps text and returns a block per line. Empty or null text has no lines. */
export function createTextLines(pdf, text, style) {
  const paragraphs = text?.trim() ? text.trim().split(/\r?\n/) : [];
  return paragraphs.flatMap((paragraph) =>
    createParagraphLines(pdf, convertToPrintableLine(paragraph), style),
  );
}

/** Wraps text into one block. A block cannot span pages, so an excessive text ends in an ellipsis. */
export function createText(pdf, text, style) {
  const lines = createTextLines(pdf, text, style);
  if (lines.length <= MAX_BLOCK_LINE_COUNT) return stackBlocks(lines);
  return stackBlocks([...lines.slice(0, MAX_BLOCK_LINE_COUNT - 1), createSingleLine(pdf, '…', style)]);
}
