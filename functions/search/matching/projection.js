import { DESCRIPTOR_LENGTH } from '../descriptor/viewDescriptor.js';
import { calculateDotProduct } from '../descriptor/statistics.js';
import { decodeFloatRows, encodeFloatRows, splitRows } from './serialization.js';

export const VECTOR_LENGTH = 96;
// A projected value counts standard deviations of one product's views, so a byte spans 64 either way.
const QUANTIZATION_STEP = 0.5;
const MAX_VALUE = 127 * QUANTIZATION_STEP;

export function encodeProjection({ mean, axes }) {
  return encodeFloatRows([mean, ...axes]);
}

export function decodeProjection(projection) {
  const [mean, ...axes] = decodeFloatRows(projection, DESCRIPTOR_LENGTH);
  return { mean, axes };
}

/** Returns descriptor's coordinates on axes, clamped to the range that encodeVectors can store. */
export function projectDescriptor({ mean, axes }, descriptor) {
  const centered = mean.map((value, index) => descriptor[index] - value);
  return axes.map((axis) => Math.max(-MAX_VALUE, Math.min(MAX_VALUE, calculateDotProduct(axis, centered))));
}

export function encodeVectors(vectors) {
  return Buffer.from(Int8Array.from(vectors.flat(), (value) => Math.round(value / QUANTIZATION_STEP)).buffer);
}

export function decodeVectors(bytes) {
  if (bytes.length === 0 || bytes.length % VECTOR_LENGTH !== 0) {
    throw new RangeError(`bytes.length ${bytes.length} is not a positive multiple of ${VECTOR_LENGTH}`);
  }
  const steps = new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length);
  const values = new Float32Array(steps.length);
  for (let index = 0; index < steps.length; index += 1) values[index] = steps[index] * QUANTIZATION_STEP;
  return splitRows(values, VECTOR_LENGTH);
}

/** Returns one quantized vector per view in descriptors. */
export function projectProduct(projection, descriptors) {
  const decodedProjection = decodeProjection(projection);
  const views = decodeFloatRows(descriptors, DESCRIPTOR_LENGTH);
  return encodeVectors(views.map((view) => projectDescriptor(decodedProjection, view)));
}
