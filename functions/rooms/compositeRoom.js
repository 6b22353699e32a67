import { applyToneCurve, LINEAR_VALUES, parseLinearColour } from './colourSpaces.js';
import { shadeTiles } from './tileShader.js';

/** The albedo of every tileable surface in the baked light. */
export const BAKED_ALBEDO = 0.6;
const INVERSE_ALBEDO = 1 / BAKED_ALBEDO;
/** Light is baked at this fraction of its brightness, so that sunlight is not clipped. */
export const BAKED_LIGHT_SCALE = 0.25;

// Samples are shaded and then lit in batches, which keeps both loops small enough for V8 to inline their calls.
const BATCH_SIZE = 2048;

/** Returns the surface's meanColour, and shadeBatch, which fills materialValues as shadeTiles does. */
function createMaterial({ samples, plainColour }, tiling) {
  if (tiling) {
    return {
      meanColour: tiling.texture.meanColour,
      shadeBatch: (batch) => shadeTiles(tiling, samples, batch),
    };
  }
  const meanColour = parseLinearColour(plainColour);
  const plainValues = Float32Array.from(
    Array(BATCH_SIZE)
      .fill([...meanColour, 0])
      .flat(),
  );
  return { meanColour, shadeBatch: ({ materialValues }) => materialValues.set(plainValues) };
}

/** Returns, by surface and channel, how one level of reflectedMask changes a reflection from grey to its colour. */
function calculateReflectionTints(materials) {
  const tints = new Float64Array(9);
  tints.set(
    materials.flatMap(({ meanColour }) => meanColour.map((value) => (value / BAKED_ALBEDO - 1) / 255)),
  );
  return tints;
}

/** Replaces the baked grey of a batch's pixels in frame with their material, and adds its reflection. */
function lightBatch(
  frame,
  samples,
  { startIndex, endIndex, materialValues },
  { layers, lightValues, tints },
) {
  const { pixelIndexes, coverage, fresnel } = samples;
  const { light, reflection, reflectedMask } = layers;
  for (let index = startIndex; index < endIndex; index += 1) {
    const offset = 3 * pixelIndexes[index];
    const materialOffset = 4 * (index - startIndex);
    const reflectance = materialValues[materialOffset + 3] * fresnel[index];
    const share = coverage[index] * (1 / 255);
    const firstMask = reflectedMask[offset];
    const secondMask = reflectedMask[offset + 1];
    const thirdMask = reflectedMask[offset + 2];
    for (let channel = 0; channel < 3; channel += 1) {
      const tint =
        1 + firstMask * tints[channel] + secondMask * tints[3 + channel] + thirdMask * tints[6 + channel];
      const diffuseChange =
        lightValues[light[offset + channel]] *
        (materialValues[materialOffset + channel] * INVERSE_ALBEDO - 1);
      const reflectedLight = lightValues[reflection[offset + channel]] * tint * reflectance;
      frame[offset + channel] += share * (diffuseChange + reflectedLight);
    }
  }
}

function drawSurface(frame, samples, { shadeBatch }, lighting) {
  const sampleCount = samples.pixelIndexes.length;
  const materialValues = new Float32Array(4 * BATCH_SIZE);
  for (let startIndex = 0; startIndex < sampleCount; startIndex += BATCH_SIZE) {
    const batch = { startIndex, endIndex: Math.min(sampleCount, startIndex + BATCH_SIZE), materialValues };
    shadeBatch(batch);
    lightBatch(frame, samples, batch, lighting);
  }
}

/** Returns the sRGB pixels of a result of prepareScene. A surface that has no tiling is plain. */
export function compositeRoom({ exposure, layers, surfaces }, tilingsBySurfaceId) {
  const { light } = layers;
  const lightValues = LINEAR_VALUES.map((value) => (value * exposure) / BAKED_LIGHT_SCALE);
  const frame = new Float32Array(light.length);
  for (let index = 0; index < light.length; index += 1) frame[index] = lightValues[light[index]];

  const materials = surfaces.map((surface) => createMaterial(surface, tilingsBySurfaceId[surface.id]));
  const lighting = { layers, lightValues, tints: calculateReflectionTints(materials) };
  surfaces.forEach(({ samples }, index) => drawSurface(frame, samples, materials[index], lighting));
  return applyToneCurve(frame);
}
