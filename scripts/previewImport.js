// Parses a sheet as previewImport does for an empty catalogue. A rejected file exits with code 1.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseSheet } from '../functions/imports/parseSheet.js';

async function previewFile(filePath, currency) {
  if (!filePath) throw new Error('Usage: npm run import:preview -- <file> [currency]');
  const file = { fileName: path.basename(filePath), bytes: await readFile(filePath) };
  const { entries, errors, warnings } = await parseSheet(file, { currency });
  return { products: entries.map(({ product }) => product), errors, warnings };
}

const preview = await previewFile(...process.argv.slice(2)).catch((error) => {
  process.exitCode = 1;
  const message = error.details?.userMessage ?? error.message;
  return { products: [], errors: [{ row: null, message }], warnings: [] };
});
console.log(JSON.stringify(preview, null, 2));
