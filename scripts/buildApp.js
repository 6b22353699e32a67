import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runExpoCli } from './expoCli.js';
import { assertNoDevContent } from './releaseCheck.js';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];

const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
if (!hasHermesCompiler) {
  console.warn(
    `React Native has no Hermes compiler for linux-${process.arch}; the bundles will be JavaScript.`,
  );
}

await runExpoCli([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  '--output-dir',
  OUTPUT_DIRECTORY,
  '--source-maps',
]);

const { fileMetadata } = JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
for (const platform of PLATFORMS) {
  await assertNoDevContent(path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
