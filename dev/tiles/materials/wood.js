import { createField, createFractalNoise, createNoiseField } from '../fields.js';
import { blendColour, parseColour, renderPixels } from '../raster.js';

/** A plain-sawn plank with vertical grain. palette: [light, dark, ring]. ringCount is per image width. */
export function renderWood(context, { palette, ringCount = 22 }) {
  const { random } = context;
  const [baseColour, darkColour, ringColour] = palette.map(parseColour);
  const sampleWarp = createFractalNoise(random, { frequency: 1.3, frequencyY: 0.3, octaves: 3, gain: 0.4 });
  const pithX = 0.25 + random() * 0.5;
  const taper = 0.07 + random() * 0.08;
  // A flat cut through a tapering log turns its rings into nested arches.
  const rings = createField(
    context,
    { stepPx: 4, stepYPx: 8 },
    (x, y) => (Math.hypot(x - pithX, 0.16) - y * taper + 0.12 * sampleWarp(x, y)) * ringCount,
  );
  const tones = createNoiseField(context, {
    stepPx: 4,
    stepYPx: 16,
    frequency: 2.2,
    frequencyY: 0.25,
    octaves: 4,
    gain: 0.6,
  });
  const fibres = createNoiseField(context, {
    stepPx: 1,
    stepYPx: 10,
    frequency: 42,
    frequencyY: 2,
    octaves: 3,
    gain: 0.85,
  });

  return renderPixels(context, { baseColour, grainLevels: 6 }, (pixel, index) => {
    const ring = rings[index] + 0.1 * fibres[index];
    const phase = ring - Math.floor(ring);
    const latewood = Math.min(phase * phase * phase, (1 - phase) * 7);
    blendColour(pixel, darkColour, 0.42 + 0.55 * tones[index]);
    blendColour(pixel, ringColour, 0.08 + latewood * (0.6 + 0.4 * fibres[index]) + 0.2 * fibres[index]);
  });
}
