import { arrangeColumns, padBlock, stackBlocks } from './blocks.js';
import { appendBlock, appendGap, CONTENT_WIDTH } from './page.js';
import { COLORS, TEXT_STYLES } from './styles.js';
import { createText, createTextLines } from './text.js';

const LABEL_WIDTH = 76;
const TEXT_WIDTH = CONTENT_WIDTH - LABEL_WIDTH;
const LABEL_STYLE = { ...TEXT_STYLES.strong, color: COLORS.accent, width: LABEL_WIDTH };
// These first lines stay with the label, so that a short note such as bank details is never split.
const LEADING_LINE_COUNT = 6;

/** Draws each { label, text } that has text. A long text continues on the next page. */
export function drawNotes(pdf, notes) {
  appendGap(pdf, 22);
  for (const { label, text } of notes) {
    const lines = createTextLines(pdf, text, { ...TEXT_STYLES.secondary, width: TEXT_WIDTH });
    if (lines.length === 0) continue;
    const cells = [createText(pdf, label, LABEL_STYLE), stackBlocks(lines.slice(0, LEADING_LINE_COUNT))];
    appendBlock(pdf, arrangeColumns(cells, [LABEL_WIDTH, TEXT_WIDTH]));
    for (const line of lines.slice(LEADING_LINE_COUNT)) appendBlock(pdf, padBlock(line, 0, LABEL_WIDTH));
    appendGap(pdf, 10);
  }
}
