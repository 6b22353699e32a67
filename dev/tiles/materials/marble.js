import { clampUnit, createField, createFractalNoise, createNoiseField } from '../fields.js';
import { blendColour, parseColour, renderPixels } from '../raster.js';

/** Returns index → opacity for veins that follow the integer contours of a noise-warped linear ramp. */
function createVeinLayer(context, { angle, veinCount, veinWidth, warp }) {
  const sampleWarp = createFractalNoise(context.random, {
    frequency: 1.1,
    frequencyY: 0.75,
    octaves: 7,
    gain: 0.55,
  });
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const phases = createField(context, { stepPx: 4 }, (x, y) => {
    const across = x * cosine + y * sine;
    return (across + warp * sampleWarp(across, y * cosine - x * sine)) * veinCount;
  });
  const strengths = createNoiseField(context, { stepPx: 8, frequency: 1.5, octaves: 5, gain: 0.68 });

  return (index) => {
    const strength = clampUnit(0.6 + 0.65 * strengths[index]);
    const phase = phases[index] - Math.floor(phases[index] + 0.5);
    const distance = Math.abs(phase) / (veinCount * veinWidth * (0.25 + strength * strength));
    const core = 0.66 / (1 + distance * distance);
    const halo = (0.36 * (1 - 2 * Math.abs(phase))) / (1 + distance * (phase > 0 ? 0.12 : 0.5));
    return (core + halo * strength) * strength;
  };
}

/** palette: [base, cloud, vein, secondary vein]. veinWidth is in image widths; veinCount is per width. */
export function renderMarble(context, { palette, veinWidth = 0.006, veinCount = 2.6 }) {
  const { random } = context;
  const [baseColour, cloudColour, veinColour, secondaryColour] = palette.map(parseColour);
  const angle = (0.45 + random() * 0.55) * Math.sign(random() - 0.35);
  const clouds = createNoiseField(context, { stepPx: 4, frequency: 1.6, octaves: 6, gain: 0.76 });
  const getPrimaryOpacity = createVeinLayer(context, { angle, veinCount, veinWidth, warp: 0.24 });
  const getSecondaryOpacity = createVeinLayer(context, {
    angle: angle + 0.4,
    veinCount: 3.6,
    veinWidth: 0.003,
    warp: 0.3,
  });
  const getHairlineOpacity = createVeinLayer(context, {
    angle: angle - 0.7,
    veinCount: 5,
    veinWidth: 0.003,
    warp: 0.5,
  });

  return renderPixels(context, { baseColour, grainLevels: 4 }, (pixel, index) => {
    blendColour(pixel, cloudColour, 0.4 + 0.5 * clouds[index]);
    blendColour(pixel, secondaryColour, 0.3 * getHairlineOpacity(index) + 0.6 * getSecondaryOpacity(index));
    blendColour(pixel, veinColour, getPrimaryOpacity(index));
  });
}
