import { spawnSync } from 'node:child_process';
import getPort from 'get-port';
import which from 'which';

export function assertProgramsInstalled() {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error(
      'The Firebase CLI is not on PATH. Install it with `npm install --global firebase-tools@14`.',
    );
  }
  // macOS has a java stub on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

export async function assertPortsAvailable(ports) {
  for (const port of ports) {
    if ((await getPort({ port })) !== port) {
      throw new Error(
        `Port ${port} is in use. Stop the process that listens on it, such as another \`npm run dev\`.`,
      );
    }
  }
}
