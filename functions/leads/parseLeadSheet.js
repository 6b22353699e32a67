import { listColumnSamples } from '../imports/cellText.js';
import { RowError } from '../imports/importErrors.js';
import { readTables } from '../imports/readTable.js';
import { countLeadFields, detectColumnMapping, listUnmappedHeaders } from './leadColumns.js';
import { buildImportedLeadSchema, parseLeadRow } from './parseLeadRow.js';

/** chosenMapping refers to firstTable's columns. Another sheet follows each correction by its heading. */
function resolveColumnMapping(table, firstTable, chosenMapping) {
  if (!chosenMapping) return detectColumnMapping(table);
  if (table === firstTable) return chosenMapping;
  const detectedMapping = detectColumnMapping(firstTable);
  const corrections = Object.entries(chosenMapping)
    .filter(([field, index]) => index !== detectedMapping[field])
    .map(([field, index]) => [field, table.headers.indexOf(firstTable.headers[index])])
    .map(([field, index]) => [field, index === -1 ? null : index]);
  return { ...detectColumnMapping(table), ...Object.fromEntries(corrections) };
}

function parseTable(table, sheetName, rowOptions) {
  const { columnMapping } = rowOptions;
  const result = { entries: [], errors: [], warnings: [] };
  if (columnMapping.name === null && columnMapping.company === null) {
    return {
      ...result,
      errors: [{ row: null, sheetName, message: 'No column has the names. Choose it under Columns.' }],
    };
  }
  const unmappedHeaders = listUnmappedHeaders(table, columnMapping);
  if (unmappedHeaders.length > 0) {
    result.warnings.push({
      row: null,
      sheetName,
      message: `These columns aren’t imported: ${unmappedHeaders.join(', ')}.`,
    });
  }

  for (const { row, cells } of table.records) {
    try {
      const { lead, warnings } = parseLeadRow(cells, rowOptions);
      result.entries.push({ row, sheetName, lead });
      result.warnings.push(...warnings.map((message) => ({ row, sheetName, message })));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      result.errors.push({ row, sheetName, message: error.message });
    }
  }
  return result;
}

/** Returns { columns, columnMapping, entries, errors, warnings }. The first two describe the first sheet. */
export async function parseLeadSheet(file, { columnMapping: chosenMapping, company, defaultRegion }) {
  const { tables, warnings: fileWarnings } = await readTables(file, {
    countFields: countLeadFields,
    noun: 'lead',
  });
  const [firstTable] = tables;
  const schema = buildImportedLeadSchema(company);
  const columnMappings = tables.map((table) => resolveColumnMapping(table, firstTable, chosenMapping));
  const results = tables.map((table, index) =>
    parseTable(table, tables.length > 1 ? table.sheetName : null, {
      columnMapping: columnMappings[index],
      company,
      defaultRegion,
      schema,
    }),
  );

  return {
    columns: listColumnSamples(firstTable),
    columnMapping: columnMappings[0],
    entries: results.flatMap(({ entries }) => entries),
    errors: results.flatMap(({ errors }) => errors),
    warnings: [
      ...fileWarnings.map((message) => ({ row: null, sheetName: null, message })),
      ...results.flatMap(({ warnings }) => warnings),
    ],
  };
}
