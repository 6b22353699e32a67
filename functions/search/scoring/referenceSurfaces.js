// A projection fitted to a few products cannot tell a near distance from a far one. The score therefore measures
// texture in a projection fitted once, to a fixed set of reference surfaces.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { COLOUR_LENGTH } from '../descriptor/colour.js';
import { DESCRIPTOR_VERSION } from '../matching/productFeatures.js';
import { decodeProjection, decodeVectors, projectDescriptor } from '../matching/projection.js';

export const REFERENCE_DIRECTORY = path.join(path.dirname(fileURLToPath(import.meta.url)), 'referenceData');
export const PROJECTION_PATH = path.join(REFERENCE_DIRECTORY, `projection-${DESCRIPTOR_VERSION}.bin`);
export const CENTROIDS_PATH = path.join(REFERENCE_DIRECTORY, `centroids-${DESCRIPTOR_VERSION}.bin`);

/** Light and focus change a texture vector's length more than its direction. */
function normalizeTexture(vector) {
  const texture = vector.slice(COLOUR_LENGTH);
  const length = Math.hypot(...texture);
  return texture.map((value) => value / length);
}

/** Returns each reference surface's unit texture vector, and projectTexture, which gives that of a descriptor. */
export function readReferenceSurfaces() {
  const projection = decodeProjection(readFileSync(PROJECTION_PATH));
  return {
    textures: decodeVectors(readFileSync(CENTROIDS_PATH)).map(normalizeTexture),
    projectTexture: (descriptor) => normalizeTexture(projectDescriptor(projection, descriptor)),
  };
}
