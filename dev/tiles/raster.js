import { Buffer } from 'node:buffer';
import sharp from 'sharp';
import { clampUnit } from './fields.js';

/** Converts '#RRGGBB' to [red, green, blue]. */
export function parseColour(hexColour) {
  return Float64Array.from(Buffer.from(hexColour.slice(1), 'hex'));
}

/** Blends colour over pixel in place. opacity is clamped to 0..1. */
export function blendColour(pixel, colour, opacity) {
  const alpha = clampUnit(opacity);
  pixel[0] += (colour[0] - pixel[0]) * alpha;
  pixel[1] += (colour[1] - pixel[1]) * alpha;
  pixel[2] += (colour[2] - pixel[2]) * alpha;
}

/**
 * Returns a sharp image. Each pixel starts as baseColour, is modified by shadePixel(pixel, index, x, y), and
 * gets white noise with a range of grainLevels.
 */
export function renderPixels({ widthPx, heightPx, random }, { baseColour, grainLevels }, shadePixel) {
  const data = new Uint8ClampedArray(widthPx * heightPx * 3);
  const grain = Float32Array.from({ length: widthPx * 16 }, () => (random() - 0.5) * grainLevels);
  const pixel = new Float64Array(3);

  for (let y = 0; y < heightPx; y += 1) {
    const grainOffset = Math.floor(random() * (grain.length - widthPx));
    for (let x = 0; x < widthPx; x += 1) {
      const index = y * widthPx + x;
      for (let channel = 0; channel < 3; channel += 1) pixel[channel] = baseColour[channel];
      shadePixel(pixel, index, x, y);
      for (let channel = 0; channel < 3; channel += 1) {
        data[index * 3 + channel] = pixel[channel] + grain[grainOffset + x];
      }
    }
  }
  return sharp(data, { raw: { width: widthPx, height: heightPx, channels: 3 } });
}

/** Returns a sharp image of SVG markup whose coordinates are pixels. */
export function renderSvg({ widthPx, heightPx }, markup) {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}">${markup}</svg>`,
    ),
  );
}
