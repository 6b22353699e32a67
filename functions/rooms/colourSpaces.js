const SHOULDER_START = 0.6;
const TONE_STEPS_PER_UNIT = 4096;
// The shoulder has reached white well before this linear value.
const MAX_TONE_INDEX = 4 * TONE_STEPS_PER_UNIT;

function decodeSrgb(level) {
  const fraction = level / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

/** The linear value, from 0 to 1, of each 8-bit sRGB level. */
export const LINEAR_VALUES = Float32Array.from({ length: 256 }, (_, level) => decodeSrgb(level));

/** Returns the unrounded sRGB level of a linear value. */
export function encodeSrgb(value) {
  return 255 * (value <= 0.0031308 ? 12.92 * value : 1.055 * value ** (1 / 2.4) - 0.055);
}

/** Returns the linear [red, green, blue] of '#RRGGBB'. */
export function parseLinearColour(hexColour) {
  return Array.from(Buffer.from(hexColour.slice(1), 'hex'), (level) => LINEAR_VALUES[level]);
}

/** Compresses the values above SHOULDER_START into the range below 1, so sunlit tiles keep their pattern. */
export function applyShoulder(value) {
  if (value <= SHOULDER_START) return value;
  return 1 - (1 - SHOULDER_START) * Math.exp((SHOULDER_START - value) / (1 - SHOULDER_START));
}

const TONE_LEVELS = Uint8ClampedArray.from({ length: MAX_TONE_INDEX + 1 }, (_, index) =>
  encodeSrgb(applyShoulder(index / TONE_STEPS_PER_UNIT)),
);

/** Returns the 8-bit sRGB levels of linear values, after the shoulder. */
export function applyToneCurve(values) {
  const levels = new Uint8Array(values.length);
  for (let index = 0; index < values.length; index += 1) {
    levels[index] =
      TONE_LEVELS[Math.max(0, Math.min(MAX_TONE_INDEX, (values[index] * TONE_STEPS_PER_UNIT) | 0))];
  }
  return levels;
}
