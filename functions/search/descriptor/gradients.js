import { blurPlane, createPlane, downsamplePlane } from './planes.js';
import { estimateQuantiles } from './statistics.js';

const { sqrt } = Math;
const MIN_ENERGY = 1e-6;
const ENERGY_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9, 0.98];
const COHERENCE_FRACTIONS = [0.2, 0.5, 0.8];

/** Returns each pixel's squared gradient (energy) and that times the cosine and sine of twice its angle. */
export function calculateStructureTensor({ size, values }) {
  const [energy, cosine, sine] = [size - 2, size - 2, size - 2].map(createPlane);
  for (let y = 0; y < energy.size; y += 1) {
    for (let x = 0; x < energy.size; x += 1) {
      const sourceIndex = (y + 1) * size + x + 1;
      const gradientX = values[sourceIndex + 1] - values[sourceIndex - 1];
      const gradientY = values[sourceIndex + size] - values[sourceIndex - size];
      const index = y * energy.size + x;
      energy.values[index] = gradientX * gradientX + gradientY * gradientY + MIN_ENERGY;
      cosine.values[index] = gradientX * gradientX - gradientY * gradientY;
      sine.values[index] = 2 * gradientX * gradientY;
    }
  }
  return { energy, cosine, sine };
}

/** Returns the magnitudes, from 0 to 1, of the orientation harmonics for stripes (2nd) and grids (4th). */
export function calculateOrientationHarmonics({ energy, cosine, sine }) {
  const second = { real: 0, imaginary: 0 };
  const fourth = { real: 0, imaginary: 0 };
  let magnitudeSum = 0;
  for (let index = 0; index < energy.values.length; index += 1) {
    const magnitude = sqrt(energy.values[index]);
    const real = cosine.values[index] / energy.values[index];
    const imaginary = sine.values[index] / energy.values[index];
    second.real += magnitude * real;
    second.imaginary += magnitude * imaginary;
    fourth.real += magnitude * (real * real - imaginary * imaginary);
    fourth.imaginary += magnitude * 2 * real * imaginary;
    magnitudeSum += magnitude;
  }
  return [second, fourth].map(({ real, imaginary }) => Math.hypot(real, imaginary) / magnitudeSum);
}

/** Returns quantiles of local coherence (veins are coherent, speckles are not), then of log local energy. */
export function calculateLocalStructure(tensor) {
  const [energy, cosine, sine] = [tensor.energy, tensor.cosine, tensor.sine].map(
    (plane) => blurPlane(downsamplePlane(plane)).values,
  );
  const coherence = energy.map((value, index) => sqrt(cosine[index] ** 2 + sine[index] ** 2) / value);
  return [
    ...estimateQuantiles(coherence, COHERENCE_FRACTIONS),
    ...estimateQuantiles(energy, ENERGY_FRACTIONS).map(Math.log),
  ];
}
