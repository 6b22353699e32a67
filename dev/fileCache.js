import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { writeFileAtomically } from './writeFileAtomically.js';

const CACHE_DIRECTORY = path.join(path.dirname(fileURLToPath(import.meta.url)), '.cache');

/** Returns the bytes cached for key (any JSON value), and calls createBytes on a cache miss. */
export async function getCachedBytes(directoryName, key, createBytes) {
  const fileName = createHash('sha256').update(JSON.stringify(key)).digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, directoryName, fileName);
  if (existsSync(cachePath)) return readFile(cachePath);

  const bytes = await createBytes();
  await writeFileAtomically(cachePath, bytes);
  return bytes;
}
