// A stroke is { points: [x0, y0, x1, y1, ...] }, with integers inside SIGNATURE_SIZE. Firestore cannot nest arrays.
import { array, object } from 'yup';
import { splitIntoChunks } from '../common/arrays.js';
import { buildFieldTest, buildRequiredTextSchema } from '../common/fields.js';

export const SIGNATURE_SIZE = { width: 600, height: 240 };
export const MAX_SIGNATURE_POINT_COUNT = 4000;

function isCoordinate(value, index) {
  return (
    Number.isInteger(value) &&
    value >= 0 &&
    value <= (index % 2 === 0 ? SIGNATURE_SIZE.width : SIGNATURE_SIZE.height)
  );
}

function isStroke(stroke) {
  if (!Array.isArray(stroke?.points) || Object.keys(stroke).length !== 1) return false;
  const { points } = stroke;
  return points.length > 0 && points.length % 2 === 0 && points.every(isCoordinate);
}

function areStrokesValid(strokes) {
  return (
    strokes.every(isStroke) && strokes.flatMap(({ points }) => points).length <= 2 * MAX_SIGNATURE_POINT_COUNT
  );
}

export const signatureSchema = object({
  name: buildRequiredTextSchema('Enter the signer’s name'),
  strokes: array()
    .required()
    .min(1, 'Sign in the box')
    .test(buildFieldTest('strokes', areStrokesValid, 'Clear the signature and sign again.')),
}).noUnknown();

/** Returns SVG path data. Each stroke repeats its first point, so a single point shows as a dot with round caps. */
export function buildSignaturePath(strokes) {
  return strokes
    .map(({ points }) => {
      const positions = splitIntoChunks(points, 2).map((position) => position.join(' '));
      return `M${positions[0]}L${positions.join('L')}`;
    })
    .join('');
}
