import { parseArgs } from 'node:util';
import { SCENES } from '../../domain/rooms/scenes/index.js';
import { logProgress } from '../server/progress.js';
import { renderPasses } from './renderPasses.js';
import { writeLayers } from './writeLayers.js';
import { writeTapMap } from './writeTapMap.js';

try {
  const { values, positionals } = parseArgs({
    options: { draft: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const [sceneId] = positionals;
  if (!Object.hasOwn(SCENES, sceneId)) {
    throw new Error(`Usage: npm run bake:room -- <${Object.keys(SCENES).join('|')}> [--draft]`);
  }
  const pathsByPass = await renderPasses(SCENES[sceneId], { isDraft: values.draft, onProgress: logProgress });
  await writeTapMap(sceneId, pathsByPass.mask);
  const exposure = await writeLayers(sceneId, pathsByPass);
  logProgress(
    `Baked ${sceneId}. Its exposure is ${SCENES[sceneId].exposure}; ${exposure.toFixed(2)} keeps catalogue colours.`,
  );
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
