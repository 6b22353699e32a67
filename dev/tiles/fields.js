import { createNoise2D } from 'simplex-noise';

export function interpolateLinear(start, end, fraction) {
  return start + (end - start) * fraction;
}

export function clampUnit(value) {
  return Math.min(1, Math.max(0, value));
}

/** Returns fractal simplex noise (x, y) → about -1..1. gain is the amplitude ratio of successive octaves. */
export function createFractalNoise(random, { frequency, frequencyY = frequency, octaves, gain = 0.5 }) {
  const sampleNoise = createNoise2D(random);
  // Simplex noise is 0 at the origin for every seed.
  const offset = random() * 100;

  return (x, y) => {
    let sum = 0;
    let amplitude = 0.6;
    let scale = 1;
    for (let octave = 0; octave < octaves; octave += 1) {
      sum += amplitude * sampleNoise(x * frequency * scale + offset, y * frequencyY * scale + octave * 17.3);
      amplitude *= gain;
      scale *= 2.03;
    }
    return sum;
  };
}

/**
 * Returns one value per pixel. sampleValue(x, y) takes coordinates in image widths. It is the main cost of a
 * render, so it runs once per stepPx × stepYPx cell and the other pixels are interpolated bilinearly.
 */
export function createField({ widthPx, heightPx }, { stepPx, stepYPx = stepPx }, sampleValue) {
  const samples = new Float32Array(Math.ceil(widthPx / stepPx) + 1);
  const rowCount = Math.ceil(heightPx / stepYPx) * stepYPx + 1;
  const field = new Float32Array(widthPx * rowCount);

  for (let y = 0; y < rowCount; y += stepYPx) {
    for (let column = 0; column < samples.length; column += 1) {
      samples[column] = sampleValue((column * stepPx) / widthPx, y / widthPx);
    }
    for (let x = 0; x < widthPx; x += 1) {
      const column = Math.floor(x / stepPx);
      field[y * widthPx + x] = interpolateLinear(samples[column], samples[column + 1], x / stepPx - column);
    }
  }
  for (let y = 0; y < heightPx; y += 1) {
    const topIndex = (y - (y % stepYPx)) * widthPx;
    const bottomIndex = topIndex + stepYPx * widthPx;
    const fraction = (y % stepYPx) / stepYPx;
    for (let x = 0; x < widthPx; x += 1) {
      field[y * widthPx + x] = interpolateLinear(field[topIndex + x], field[bottomIndex + x], fraction);
    }
  }
  return field;
}

/** options holds those of both createFractalNoise and createField. */
export function createNoiseField(context, options) {
  return createField(context, options, createFractalNoise(context.random, options));
}
