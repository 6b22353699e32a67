import Alea from 'alea';
import { addNoise, applyLighting, blurView, drawGroutLine, scaleContrast } from './photoEffects.js';
import { renderView, VIEW_SIZE_PX } from './renderView.js';

const FREE_ROTATION_PROBABILITY = 0.6;
const GROUT_PROBABILITY = 0.3;
const GLARE_PROBABILITY = 0.5;

/** Returns sampleUniform(min, max), which repeats its sequence for the same seed. */
export function createUniformSampler(seed) {
  const generateRandom = new Alea(seed);
  return (min, max) => min + (max - min) * generateRandom();
}

function sampleGeometry({ width, height }, sampleUniform) {
  const step = sampleUniform(0.8, 1.15);
  const marginPx = (step * VIEW_SIZE_PX) / 2;
  const maxSkewAngle = sampleUniform(0, 1) < FREE_ROTATION_PROBABILITY ? Math.PI / 4 : 0.1;
  const quarterTurnCount = Math.floor(sampleUniform(0, 4));
  return {
    centreX: sampleUniform(marginPx, width - marginPx),
    centreY: sampleUniform(marginPx, height - marginPx),
    stepX: step,
    stepY: step * sampleUniform(0.82, 1.22),
    angle: (quarterTurnCount * Math.PI) / 2 + sampleUniform(-maxSkewAngle, maxSkewAngle),
  };
}

function sampleLighting(sampleUniform) {
  const exposure = Math.exp(sampleUniform(-0.4, 0.2));
  const temperatureShift = sampleUniform(-0.08, 0.1);
  return {
    gains: [temperatureShift, 0, -temperatureShift].map(
      (cast) => exposure * (1 + cast + sampleUniform(-0.025, 0.025)),
    ),
    shadingX: sampleUniform(-0.25, 0.25),
    shadingY: sampleUniform(-0.25, 0.25),
    glare: {
      opacity: sampleUniform(0, 1) < GLARE_PROBABILITY ? 0.6 * sampleUniform(0, 1) ** 2 : 0,
      x: sampleUniform(-0.5, 0.5),
      y: sampleUniform(-0.5, 0.5),
      radius: sampleUniform(0.12, 0.55),
    },
  };
}

/** Returns a random view of image as a phone might photograph the laid tile. */
export function renderAugmentedView(image, sampleUniform) {
  const view = renderView(image, sampleGeometry(image, sampleUniform));
  // The product of two samples is mostly small, with rare large changes like those of raking light.
  scaleContrast(view, Math.exp(sampleUniform(-0.6, 0.9) * sampleUniform(0, 1) ** 2));
  for (const isVertical of [true, false]) {
    if (sampleUniform(0, 1) >= GROUT_PROBABILITY) continue;
    drawGroutLine(view, {
      isVertical,
      offsetPx: Math.floor(sampleUniform(0.05, 0.95) * view.size),
      widthPx: Math.floor(sampleUniform(1, 2.5)),
      intensity: sampleUniform(100, 230),
    });
  }
  applyLighting(view, sampleLighting(sampleUniform));
  blurView(view, sampleUniform(-0.8, 0.5));
  addNoise(view, { amplitude: 2.5 * sampleUniform(0, 1) ** 2, phase: sampleUniform(0, 1) });
  return view;
}
