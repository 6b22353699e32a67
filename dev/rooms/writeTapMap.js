import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { splitIntoChunks } from '../../domain/common/arrays.js';

const GRID_SIZE = 32;
// A finger is imprecise, so a cell belongs to a surface that covers a quarter of it.
const MIN_COVERAGE = 64;

function formatCell(coverages) {
  const maxCoverage = Math.max(...coverages);
  return maxCoverage < MIN_COVERAGE ? '.' : coverages.indexOf(maxCoverage);
}

/** Writes the grid that findSurfaceId reads, from the mask pass. */
export async function writeTapMap(sceneId, maskPath) {
  const pixels = await sharp(maskPath)
    .removeAlpha()
    .resize(GRID_SIZE, GRID_SIZE, { kernel: 'linear' })
    .raw()
    .toBuffer();
  const rows = splitIntoChunks(splitIntoChunks([...pixels], 3).map(formatCell), GRID_SIZE);
  const lines = [
    '// Written by `npm run bake:room`. A digit is an index into the scene’s surfaces.',
    'export const TAP_MAP = [',
    ...rows.map((cells) => `  '${cells.join('')}',`),
    '];\n',
  ];
  await writeFile(`domain/rooms/scenes/tapMaps/${sceneId}.js`, lines.join('\n'));
}
