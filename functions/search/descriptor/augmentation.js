import { addNoise, applyLighting, blurView, drawGroutLine, scaleContrast } from './photoEffects.js';
import { renderView, VIEW_SIZE_PX } from './renderView.js';

const FREE_ROTATION_PROBABILITY = 0.6;
const GROUT_PROBABILITY = 0.35;

function sampleGeometry({ width, height }, sampleUniform) {
  const step = sampleUniform(0.75, 1.22);
  const marginPx = (step * VIEW_SIZE_PX) / 2;
  const maxSkewAngle = sampleUniform(0, 1) < FREE_ROTATION_PROBABILITY ? Math.PI / 4 : 0.1;
  const quarterTurnCount = Math.floor(sampleUniform(0, 4));
  return {
    centerX: sampleUniform(marginPx, width - marginPx),
    centerY: sampleUniform(marginPx, height - marginPx),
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
    shadingX: sampleUniform(-0.18, 0.18),
    shadingY: sampleUniform(-0.18, 0.18),
    glare: {
      // Half of the views have no glare.
      opacity: 0.6 * Math.max(0, sampleUniform(-1, 1)) ** 2,
      x: sampleUniform(-0.5, 0.5),
      y: sampleUniform(-0.5, 0.5),
      radius: sampleUniform(0.12, 0.55),
    },
  };
}

/** Returns up to two grout lines, parallel to the edges of an image that the view rotates by viewAngle. */
function sampleGroutLines(viewAngle, sampleUniform) {
  return [0, Math.PI / 2]
    .map((edgeAngle) => ({
      isVisible: sampleUniform(0, 1) < GROUT_PROBABILITY,
      angle: edgeAngle - viewAngle,
      offsetPx: sampleUniform(-0.45, 0.45) * VIEW_SIZE_PX,
      widthPx: sampleUniform(0.7, 2),
      intensity: sampleUniform(100, 230),
    }))
    .filter(({ isVisible }) => isVisible);
}

/**
 * Returns a random view of image as a phone might photograph the laid tile. No call of sampleUniform may be
 * conditional, because the stratification identifies a parameter by its call's index.
 */
export function renderAugmentedView(image, sampleUniform) {
  const geometry = sampleGeometry(image, sampleUniform);
  const view = renderView(image, geometry);
  // The cube is mostly small, with rare large changes like those of raking light.
  scaleContrast(view, Math.exp(0.6 * sampleUniform(-0.85, 1) ** 3));
  for (const groutLine of sampleGroutLines(geometry.angle, sampleUniform)) drawGroutLine(view, groutLine);
  applyLighting(view, sampleLighting(sampleUniform));
  blurView(view, sampleUniform(-0.7, 0.9));
  addNoise(view, { amplitude: 2.5 * sampleUniform(0, 1) ** 2, phase: sampleUniform(0, 1) });
  return view;
}
