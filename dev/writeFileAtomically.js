import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Creates missing directories. Neither a concurrent reader nor a later run can see a partial file. */
export async function writeFileAtomically(filePath, content) {
  const temporaryPath = `${filePath}~${randomUUID()}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, filePath);
}
