// Each effect modifies an RGB view { size, pixels } in place.
import Alea from 'alea';

// One table read from varying offsets is much cheaper than a random number per pixel.
const NOISE_LENGTH = 2 ** 16;
const generateRandom = new Alea('noise');
const NOISE = Float32Array.from({ length: NOISE_LENGTH }, () => 2 * generateRandom() - 1);

/** Draws an antialiased line whose normal points at angle, offsetPx from the view's center. */
export function drawGroutLine({ size, pixels }, { angle, offsetPx, widthPx, intensity }) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  for (let y = 0; y < size; y += 1) {
    for (let x = 0; x < size; x += 1) {
      const distancePx = Math.abs((x - size / 2) * cosine + (y - size / 2) * sine - offsetPx);
      const coverage = (widthPx + 1) / 2 - distancePx;
      if (coverage <= 0) continue;
      for (let channel = 0; channel < 3; channel += 1) {
        const index = 3 * (y * size + x) + channel;
        pixels[index] += Math.min(1, coverage) * (intensity - pixels[index]);
      }
    }
  }
}

/** Applies per-channel gains, linear shading and a white glare spot. Positions run from -0.5 to 0.5. */
export function applyLighting({ size, pixels }, { gains, shadingX, shadingY, glare }) {
  for (let row = 0; row < size; row += 1) {
    for (let column = 0; column < size; column += 1) {
      const x = column / size - 0.5;
      const y = row / size - 0.5;
      const glareFalloff = 1 + ((x - glare.x) ** 2 + (y - glare.y) ** 2) / glare.radius ** 2;
      const glareOpacity = glare.opacity / glareFalloff ** 2;
      const surfaceGain = (1 + shadingX * x + shadingY * y) * (1 - glareOpacity);
      for (let channel = 0; channel < 3; channel += 1) {
        const index = 3 * (row * size + column) + channel;
        pixels[index] = pixels[index] * gains[channel] * surfaceGain + 255 * glareOpacity;
      }
    }
  }
}

/** Moves each interior pixel by strength towards its neighbors' mean. A negative strength sharpens. */
export function blurView({ size, pixels }, strength) {
  const source = pixels.slice();
  const rowLength = 3 * size;
  for (let row = 1; row < size - 1; row += 1) {
    for (let index = row * rowLength + 3; index < (row + 1) * rowLength - 3; index += 1) {
      const neighborSum =
        source[index - 3] + source[index + 3] + source[index - rowLength] + source[index + rowLength];
      pixels[index] = source[index] + strength * (neighborSum / 4 - source[index]);
    }
  }
}

/** Adds luminance noise of up to amplitude. phase, from 0 to 1, selects the noise sequence. */
export function addNoise({ size, pixels }, { amplitude, phase }) {
  const offset = Math.floor(phase * NOISE_LENGTH);
  for (let index = 0; index < size * size; index += 1) {
    const noise = amplitude * NOISE[(offset + index) % NOISE_LENGTH];
    for (let channel = 0; channel < 3; channel += 1) pixels[3 * index + channel] += noise;
  }
}

/** Multiplies each pixel's difference from its channel's mean by factor. */
export function scaleContrast({ size, pixels }, factor) {
  for (let channel = 0; channel < 3; channel += 1) {
    let sum = 0;
    for (let index = channel; index < pixels.length; index += 3) sum += pixels[index];
    const mean = sum / (size * size);
    for (let index = channel; index < pixels.length; index += 3) {
      pixels[index] = mean + factor * (pixels[index] - mean);
    }
  }
}
