import { calculateDotProduct, calculateRootMeanSquare, estimateQuantiles } from './statistics.js';

const CONTRAST_FRACTIONS = [0.005, 0.03, 0.1, 0.25, 0.5, 0.75, 0.9, 0.97, 0.995];
// About the quantization noise of an 8-bit image in log intensity.
const NOISE_FLOOR = 0.001;
// Faint chroma detail depends on JPEG compression more than on the surface.
const CHROMA_AMPLITUDE_OFFSET = 0.03;

/** Returns signed, log-compressed quantiles, which separate dark veins on light from light veins on dark. */
export function calculateLuminanceContrast(bandPass) {
  const quantiles = estimateQuantiles(bandPass.values, CONTRAST_FRACTIONS);
  return quantiles.map((quantile) => Math.asinh(quantile / NOISE_FLOOR));
}

/** Returns the log amplitude of the chroma detail, and its correlation with and slope over luminance. */
export function calculateChromaContrast(chromaBandPass, luminanceBandPass) {
  const [chroma, luminance] = [chromaBandPass.values, luminanceBandPass.values];
  const chromaAmplitude = calculateRootMeanSquare(chroma) + NOISE_FLOOR;
  const luminanceAmplitude = calculateRootMeanSquare(luminance) + NOISE_FLOOR;
  const covariance = calculateDotProduct(chroma, luminance) / chroma.length;
  return [
    Math.log(chromaAmplitude + CHROMA_AMPLITUDE_OFFSET),
    covariance / (chromaAmplitude * luminanceAmplitude),
    Math.tanh(covariance / luminanceAmplitude ** 2),
  ];
}
