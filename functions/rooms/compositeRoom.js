import { applyToneCurve, LINEAR_VALUES, parseLinearColour } from './colourSpaces.js';
import { createTileShader } from './tileShader.js';

/** The albedo of every tileable surface in the baked light. */
export const BAKED_ALBEDO = 0.6;
const INVERSE_ALBEDO = 1 / BAKED_ALBEDO;
/** Light is baked at this fraction of its brightness, so that sunlight is not clipped. */
export const BAKED_LIGHT_SCALE = 0.25;

/** Returns the surface's meanColour, and its shadeSample as createTileShader describes it. */
function createMaterial(surface, tiling) {
  if (tiling) {
    return { meanColour: tiling.texture.meanColour, shadeSample: createTileShader(surface.samples, tiling) };
  }
  const meanColour = parseLinearColour(surface.plainColour);

  function shadeSample(index, albedo) {
    for (let channel = 0; channel < 3; channel += 1) albedo[channel] = meanColour[channel];
    return 0;
  }
  return { meanColour, shadeSample };
}

/** Returns, by surface and channel, how one level of reflectedMask changes a reflection from grey to its colour. */
function calculateReflectionTints(materials) {
  const tints = new Float64Array(9);
  tints.set(
    materials.flatMap(({ meanColour }) => meanColour.map((value) => (value / BAKED_ALBEDO - 1) / 255)),
  );
  return tints;
}

/** Replaces the baked grey of a surface in frame with its material, and adds the material's reflection. */
function drawSurface(
  frame,
  { pixelIndexes, coverage, fresnel },
  shadeSample,
  { layers, lightValues, tints },
) {
  const { light, reflection, reflectedMask } = layers;
  const albedo = new Float64Array(3);
  for (let index = 0; index < pixelIndexes.length; index += 1) {
    const offset = 3 * pixelIndexes[index];
    const reflectance = shadeSample(index, albedo) * fresnel[index];
    const share = coverage[index];
    const firstMask = reflectedMask[offset];
    const secondMask = reflectedMask[offset + 1];
    const thirdMask = reflectedMask[offset + 2];
    for (let channel = 0; channel < 3; channel += 1) {
      const tint =
        1 + firstMask * tints[channel] + secondMask * tints[3 + channel] + thirdMask * tints[6 + channel];
      const diffuseChange = lightValues[light[offset + channel]] * (albedo[channel] * INVERSE_ALBEDO - 1);
      const reflectedLight = lightValues[reflection[offset + channel]] * tint * reflectance;
      frame[offset + channel] += share * (diffuseChange + reflectedLight);
    }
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
  surfaces.forEach(({ samples }, index) =>
    drawSurface(frame, samples, materials[index].shadeSample, lighting),
  );
  return applyToneCurve(frame);
}
