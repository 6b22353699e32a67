import { addBackground, arrangeColumns, createRule, createSpacer, padBlock, stackBlocks } from './blocks.js';
import { appendBlock, CONTENT_WIDTH, fitsOnPage } from './page.js';
import { COLORS, TABLE_STYLES, TEXT_STYLES } from './styles.js';
import { createSingleLine, createText } from './text.js';

export const COLUMN_GAP = 8;
const CELL_PADDING = 5;
const SECTION_CAPTION_WIDTH = 160;

/** formatTexts(record) returns the cell's figure, followed by the captions below it. */
export function createFigureColumn(title, width, formatTexts, figureStyle = TABLE_STYLES.body) {
  const layout = { width, align: 'right' };
  const firstStyle = { ...figureStyle, ...layout };
  const captionStyle = { ...TABLE_STYLES.caption, ...layout };
  const createCell = (pdf, record) =>
    stackBlocks(
      formatTexts(record).map((text, index) =>
        createSingleLine(pdf, text, index === 0 ? firstStyle : captionStyle),
      ),
    );
  return { title, ...layout, formatTexts, createCell };
}

export function createTextColumn(title, formatText, style = TABLE_STYLES.body) {
  return {
    title,
    createCell: (pdf, record, layout) => createText(pdf, formatText(record), { ...style, ...layout }),
  };
}

/** Returns a footerBlock for drawTable. */
export function createTableSummary(pdf, text) {
  return padBlock(
    createSingleLine(pdf, text, { ...TEXT_STYLES.name, width: CONTENT_WIDTH, align: 'right' }),
    CELL_PADDING,
  );
}

export const SERIAL_COLUMN = createFigureColumn('No.', 15, ({ serialNumber }) => [serialNumber]);

/** The one column without a width takes what the others leave. */
function resolveColumnWidths(columns) {
  const usedWidth = columns.reduce((sum, { width = 0 }) => sum + width, (columns.length - 1) * COLUMN_GAP);
  return columns.map((column) => ({ width: CONTENT_WIDTH - usedWidth, ...column }));
}

function arrangeCells(columns, cells) {
  const widths = columns.map((column) => column.width);
  return padBlock(arrangeColumns(cells, widths, COLUMN_GAP), CELL_PADDING);
}

/** The shading extends into the margins, so the cells stay in their columns. */
function shadeRow(pdf, row) {
  const style = { width: CONTENT_WIDTH + 2 * CELL_PADDING, color: COLORS.panel };
  return padBlock(addBackground(pdf, padBlock(row, 0, CELL_PADDING), style), 2, -CELL_PADDING);
}

function createRecordRow(pdf, columns, record) {
  const cells = columns.map(({ createCell, width, align }) => createCell(pdf, record, { width, align }));
  const row = arrangeCells(columns, cells);
  return stackBlocks([
    record.isShaded ? shadeRow(pdf, row) : row,
    createRule(pdf, { width: CONTENT_WIDTH, color: COLORS.border }),
  ]);
}

function createHeader(pdf, columns) {
  const titles = columns.map(({ title, width, align }) =>
    createText(pdf, title, { ...TEXT_STYLES.label, width, align }),
  );
  return stackBlocks([
    arrangeCells(columns, titles),
    createRule(pdf, { width: CONTENT_WIDTH, color: COLORS.accent, thickness: 1 }),
  ]);
}

function createSectionHeading(pdf, { title, caption }) {
  const widths = [CONTENT_WIDTH - SECTION_CAPTION_WIDTH, SECTION_CAPTION_WIDTH];
  const cells = [
    createText(pdf, title, { ...TEXT_STYLES.strong, color: COLORS.accent, width: widths[0] }),
    createText(pdf, caption, { ...TEXT_STYLES.secondary, width: widths[1], align: 'right' }),
  ];
  return stackBlocks([createSpacer(8), arrangeColumns(cells, widths)]);
}

/**
 * Draws a row per record, and the header on each page. A column is { title, width, align, createCell },
 * where createCell(pdf, record, { width, align }) returns a block. A section is { records }, and optionally
 * a title and caption, which stay with its first row. The optional footerBlock stays with the last row.
 */
export function drawTable(pdf, table, footerBlock = createSpacer(0)) {
  const columns = resolveColumnWidths(table.columns);
  const header = createHeader(pdf, columns);
  const rows = table.sections.flatMap((section) => {
    const [firstRow, ...otherRows] = section.records.map((record) => createRecordRow(pdf, columns, record));
    return [
      section.title ? stackBlocks([createSectionHeading(pdf, section), firstRow]) : firstRow,
      ...otherRows,
    ];
  });
  const rowGroups = [...rows.slice(0, -1), stackBlocks([rows.at(-1), footerBlock])];

  rowGroups.forEach((rowGroup, index) => {
    const needsHeader = index === 0 || !fitsOnPage(pdf, rowGroup.height);
    appendBlock(pdf, needsHeader ? stackBlocks([header, rowGroup]) : rowGroup);
  });
}
