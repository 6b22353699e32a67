import { createNoiseField } from '../fields.js';
import { parseColour, renderPixels, renderSvg } from '../raster.js';

/** Renders opaque SVG markup with the mottling and grain of pigmented cement. */
export async function renderCementSurface(context, markup) {
  const pattern = await renderSvg(context, markup).removeAlpha().raw().toBuffer();
  const mottling = createNoiseField(context, { stepPx: 4, frequency: 5, octaves: 5, gain: 0.85 });

  return renderPixels(context, { baseColour: parseColour('#000000'), grainLevels: 10 }, (pixel, index) => {
    for (let channel = 0; channel < 3; channel += 1) {
      pixel[channel] = pattern[index * 3 + channel] + 5 * mottling[index];
    }
  });
}
