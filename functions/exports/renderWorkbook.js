import writeExcelFile from 'write-excel-file/node';

const HEADER_STYLE = { fontFamily: 'Arial', fontSize: 10, fontWeight: 'bold', backgroundColor: '#F2F2F7' };
// In characters.
const COLUMN_PADDING = 3;
const MAX_COLUMN_WIDTH = 60;
const DATE_FORMAT = 'dd mmm yyyy';
// Each _) pads the right by the width of a bracket, which separates an amount from text in the next cell.
const MONEY_FORMAT = '#,##0.00_)_)';
// Once edited, such text would become a formula or a number without the text format. Formatting all text is slow.
const AMBIGUOUS_TEXT_PATTERN = /^[=+@-]|^[\d\s.,/e-]+$/i;

const CELL_TYPES = {
  text: {
    buildCell: (text) =>
      AMBIGUOUS_TEXT_PATTERN.test(text) ? { type: String, value: text, format: '@' } : text,
    measureValue: (text) => text.length * 1.1,
  },
  money: {
    buildCell: (amount) => ({ type: Number, value: Number(amount), format: MONEY_FORMAT }),
    // Allows for group separators.
    measureValue: (amount) => String(amount).length * 1.4,
    headerStyle: { align: 'right', indent: 1 },
  },
  number: {
    buildCell: Number,
    measureValue: (value) => String(value).length,
    headerStyle: { align: 'right' },
  },
  // A calendar date parses as midnight UTC, which is the zone that the library writes.
  date: {
    buildCell: (calendarDate) => ({
      type: Date,
      value: new Date(calendarDate),
      format: DATE_FORMAT,
      align: 'left',
    }),
    measureValue: () => DATE_FORMAT.length,
  },
};

function buildSheet({ name, columns, rows }) {
  const widths = columns.map(({ header }) => header.length);

  function buildRow(row) {
    return columns.map(({ type, key }, index) => {
      const value = row[key] ?? '';
      if (value === '') return null;
      widths[index] = Math.max(widths[index], CELL_TYPES[type].measureValue(value));
      return CELL_TYPES[type].buildCell(value);
    });
  }

  const headerRow = columns.map(({ header, type }) => ({
    ...HEADER_STYLE,
    ...CELL_TYPES[type].headerStyle,
    value: header,
  }));
  const data = [headerRow, ...rows.map(buildRow)];
  return {
    sheet: name,
    data,
    stickyRowsCount: 1,
    columns: widths.map((width) => ({
      width: Math.min(Math.ceil(width) + COLUMN_PADDING, MAX_COLUMN_WIDTH),
    })),
  };
}

/**
 * Returns the bytes of an XLSX file. A sheet is { name, rows, columns }, and a column { header, type, key }, where type
 * is one of CELL_TYPES. A cell holds row[key], and is empty if that is missing, null or ''.
 */
export function renderWorkbook(sheets) {
  return writeExcelFile(sheets.map(buildSheet)).toBuffer();
}
