import { DESCRIPTOR_LENGTH } from '../descriptor/describeView.js';
import { calculateDotProduct } from '../descriptor/statistics.js';
import { decodeFloatRows, encodeFloatRows } from './serialisation.js';

export const VECTOR_LENGTH = 96;

export function encodeProjection({ mean, axes }) {
  return encodeFloatRows([mean, ...axes]);
}

export function decodeProjection(projection) {
  const [mean, ...axes] = decodeFloatRows(projection, DESCRIPTOR_LENGTH);
  return { mean, axes };
}

export function projectDescriptor({ mean, axes }, descriptor) {
  const centred = mean.map((value, index) => descriptor[index] - value);
  const vector = axes.map((axis) => calculateDotProduct(axis, centred));
  const norm = Math.hypot(...vector);
  return vector.map((value) => Math.round((127 * value) / norm));
}

export function projectProduct(projection, descriptors) {
  const decoded = decodeProjection(projection);
  const views = decodeFloatRows(descriptors, DESCRIPTOR_LENGTH);
  return Buffer.from(Int8Array.from(views.flatMap((view) => projectDescriptor(decoded, view))).buffer);
}
