import { addBackground, arrangeColumns, createSpacer, padBlock, stackBlocks } from './blocks.js';
import { appendBlock, appendGap, CONTENT_WIDTH } from './page.js';
import { COLORS, GAP, TEXT_STYLES } from './styles.js';
import { createText } from './text.js';

/** Draws a panel with a column for each { label, name, details } that has any text. */
export function drawParties(pdf, parties) {
  const visibleParties = parties.filter(({ name, details }) => name || details.some(Boolean));
  if (visibleParties.length === 0) return;
  const width = (CONTENT_WIDTH - GAP) / visibleParties.length - GAP;
  const columns = visibleParties.map(({ label, name, details }) =>
    stackBlocks([
      createText(pdf, label, { ...TEXT_STYLES.label, width }),
      createSpacer(2),
      createText(pdf, name, { ...TEXT_STYLES.name, width }),
      ...details.map((detail) => createText(pdf, detail, { ...TEXT_STYLES.secondary, width })),
    ]),
  );
  const content = padBlock(arrangeColumns(columns, Array(columns.length).fill(width), GAP), 12, GAP);
  appendBlock(pdf, addBackground(pdf, content, { width: CONTENT_WIDTH, color: COLORS.panel }));
  appendGap(pdf, GAP / 2);
}
