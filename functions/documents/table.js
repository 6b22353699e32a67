import { arrangeColumns, createRule, padBlock, stackBlocks } from './blocks.js';
import { appendBlock, CONTENT_WIDTH, fitsOnPage } from './page.js';
import { COLORS, TEXT_STYLES } from './styles.js';
import { createText } from './text.js';

export const COLUMN_GAP = 8;
const CELL_PADDING = 6;

function createRow(pdf, columns, cells, ruleStyle) {
  const widths = columns.map((column) => column.width);
  return stackBlocks([
    padBlock(arrangeColumns(cells, widths, COLUMN_GAP), CELL_PADDING),
    createRule(pdf, { width: CONTENT_WIDTH, ...ruleStyle }),
  ]);
}

function createRecordRow(pdf, columns, record) {
  const cells = columns.map(({ createCell, width, align }) => createCell(pdf, record, { width, align }));
  return createRow(pdf, columns, cells, { color: COLORS.border });
}

/**
 * Draws a row per record, and the header on each page. A column is { title, width, align, createCell },
 * where createCell(pdf, record, { width, align }) returns a block. A section is { headingBlock, records }.
 * headingBlock may be null, and stays with the section's first row. footerBlock stays with the last row.
 */
export function drawTable(pdf, { columns, sections, footerBlock }) {
  const titles = columns.map(({ title, width, align }) =>
    createText(pdf, title, { ...TEXT_STYLES.label, width, align }),
  );
  const header = createRow(pdf, columns, titles, { color: COLORS.accent, thickness: 1 });
  const rows = sections.flatMap(({ headingBlock, records }) => {
    const [firstRow, ...otherRows] = records.map((record) => createRecordRow(pdf, columns, record));
    return [headingBlock ? stackBlocks([headingBlock, firstRow]) : firstRow, ...otherRows];
  });
  const rowGroups = [...rows.slice(0, -1), stackBlocks([rows.at(-1), footerBlock])];

  rowGroups.forEach((rowGroup, index) => {
    const needsHeader = index === 0 || !fitsOnPage(pdf, rowGroup.height);
    appendBlock(pdf, needsHeader ? stackBlocks([header, rowGroup]) : rowGroup);
  });
}
