import { renderCementSurface } from './cementSurface.js';

// Radii are in image widths and attempts are per square image. Large chips go first, while they still fit.
const CHIP_GRADES = [
  { radius: 0.044, attemptCount: 26 },
  { radius: 0.02, attemptCount: 190 },
  { radius: 0.008, attemptCount: 900 },
  { radius: 0.003, attemptCount: 1300 },
];

function hasOverlap(first, second) {
  return (first.x - second.x) ** 2 + (first.y - second.y) ** 2 < (first.radius + second.radius) ** 2;
}

function generateChips({ widthPx, heightPx, random }, chipScale) {
  const chips = [];
  for (const grade of CHIP_GRADES) {
    for (let attempt = 0; attempt < (grade.attemptCount * heightPx) / widthPx / chipScale; attempt += 1) {
      const radius = grade.radius * chipScale * widthPx * (0.6 + random() * 0.7);
      const candidate = { x: random() * widthPx, y: random() * heightPx, radius };
      if (!chips.some((chip) => hasOverlap(chip, candidate))) chips.push(candidate);
    }
  }
  return chips;
}

function drawChip({ x, y, radius }, colours, random) {
  const vertexCount = 4 + Math.floor(random() * 4);
  const rotation = random() * Math.PI;
  const points = Array.from({ length: vertexCount }, (_, index) => {
    const angle = rotation + ((index + random() * 0.7) / vertexCount) * 2 * Math.PI;
    const distance = radius * (0.7 + random() * 0.4);
    return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance].map((value) => value.toFixed(1));
  });
  const colour = colours[Math.floor(random() * colours.length)];
  return `<polygon points="${points.join(' ')}" fill="${colour}" fill-opacity="${0.7 + random() * 0.3}"/>`;
}

/** palette: [binder, ...chip colours]. */
export function renderTerrazzo(context, { palette: [binderColour, ...chipColours], chipScale = 1 }) {
  const polygons = generateChips(context, chipScale).map((chip) =>
    drawChip(chip, chipColours, context.random),
  );
  return renderCementSurface(
    context,
    `<rect width="100%" height="100%" fill="${binderColour}"/>${polygons.join('')}`,
  );
}
