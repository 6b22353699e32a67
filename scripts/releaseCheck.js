import { readFile } from 'node:fs/promises';

// Metro's source paths start with a slash at the project root; esbuild's are relative to the bundle.
const DEV_SOURCE_PATTERN = /^(\/|(\.\.\/)*)dev\//;
// A literal, because the release must build with dev/ deleted.
const TEST_LOGIN_DOMAIN = '@tilecase.example';

/** Throws if the bundle at bundlePath has a test login, or its source map lists a source under dev/. */
export async function assertNoDevContent(bundlePath) {
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`${bundlePath} contains development sources: ${devSources.join(', ')}`);
  }
  if ((await readFile(bundlePath)).includes(TEST_LOGIN_DOMAIN)) {
    throw new Error(`${bundlePath} contains a test login (${TEST_LOGIN_DOMAIN})`);
  }
}
