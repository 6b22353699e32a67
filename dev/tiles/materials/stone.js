import { createField, createFractalNoise, createNoiseField } from '../fields.js';
import { blendColour, parseColour, renderPixels } from '../raster.js';

function renderPittedStone(context, { palette, tones, pitFrequency, pitThreshold }) {
  const [baseColour, darkColour, pitColour] = palette.map(parseColour);
  const pits = createNoiseField(context, {
    stepPx: 2,
    frequency: pitFrequency,
    frequencyY: 60,
    octaves: 2,
    gain: 0.8,
  });

  return renderPixels(context, { baseColour, grainLevels: 11 }, (pixel, index) => {
    blendColour(pixel, darkColour, 0.48 + 0.45 * tones[index] + 0.1 * pits[index]);
    blendColour(pixel, pitColour, 3.5 * (pits[index] + 0.22 * tones[index] - pitThreshold));
  });
}

/** palette: [light, dark, pit]. */
export function renderConcrete(context, { palette }) {
  const tones = createNoiseField(context, { stepPx: 3, frequency: 1.3, octaves: 7, gain: 0.76 });
  return renderPittedStone(context, { palette, tones, pitFrequency: 60, pitThreshold: 0.82 });
}

/** palette: [light, dark, pit]. slope is the gradient of the bands; 0 is horizontal. */
export function renderTravertine(context, { palette, slope = 0 }) {
  const sampleWarp = createFractalNoise(context.random, { frequency: 1.4, octaves: 3 });
  const sampleBands = createFractalNoise(context.random, {
    frequency: 0.25,
    frequencyY: 4,
    octaves: 6,
    gain: 0.76,
  });
  const tones = createField(context, { stepPx: 5, stepYPx: 2 }, (x, y) =>
    sampleBands(x, y + x * slope + 0.018 * sampleWarp(x, y)),
  );
  return renderPittedStone(context, { palette, tones, pitFrequency: 17, pitThreshold: 0.68 });
}
