// A texel is an sRGB colour packed as 0xRRGGBB, so that one read and one multiplication serve several channels.
import { encodeSrgb, LINEAR_VALUES } from './colourSpaces.js';

const LINEAR_STEP_COUNT = 8192;
const SRGB_LEVELS = Uint8ClampedArray.from({ length: LINEAR_STEP_COUNT + 1 }, (_, step) =>
  encodeSrgb(step / LINEAR_STEP_COUNT),
);

export function packTexel(red, green, blue) {
  return (red << 16) | (green << 8) | blue;
}

/** Returns the linear [red, green, blue]. */
export function decodeTexel(texel) {
  return [16, 8, 0].map((shift) => LINEAR_VALUES[(texel >> shift) & 255]);
}

/** Averages in linear light, so a fine black and white pattern keeps its brightness in the distance. */
export function averageTexels(first, second, third, fourth) {
  let texel = 0;
  for (let shift = 0; shift <= 16; shift += 8) {
    const sum =
      LINEAR_VALUES[(first >> shift) & 255] +
      LINEAR_VALUES[(second >> shift) & 255] +
      LINEAR_VALUES[(third >> shift) & 255] +
      LINEAR_VALUES[(fourth >> shift) & 255];
    texel |= SRGB_LEVELS[((sum * LINEAR_STEP_COUNT) / 4 + 0.5) | 0] << shift;
  }
  return texel;
}

/** weight is the share of second, in 256ths. Red and blue are 16 bits apart, so they share a multiplication. */
export function interpolateTexels(first, second, weight) {
  const redBlue = Math.imul(first & 0xff00ff, 256 - weight) + Math.imul(second & 0xff00ff, weight) + 0x800080;
  const green = Math.imul(first & 0xff00, 256 - weight) + Math.imul(second & 0xff00, weight) + 0x8000;
  return ((redBlue >> 8) & 0xff00ff) | ((green >> 8) & 0xff00);
}
