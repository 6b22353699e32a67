// yup prints a value of the wrong type as indented JSON, whose size is its value count times its depth.
import { HttpsError } from 'firebase-functions/https';

const MAX_DEPTH = 8;
// The largest valid request changes every price of a full price list.
const MAX_VALUE_COUNT = 200_000;

function buildLimitError(message) {
  return new HttpsError('invalid-argument', message, { userMessage: 'This request is too large.' });
}

function isContainer(value) {
  return typeof value === 'object' && value !== null;
}

/** Throws if the data of a request is nested too deeply or has too many values to be validated cheaply. */
export function requireBoundedData(data) {
  let containers = [data].filter(isContainer);
  let valueCount = 0;
  for (let depth = 1; containers.length > 0; depth += 1) {
    if (depth > MAX_DEPTH) throw buildLimitError(`The depth of data exceeds MAX_DEPTH ${MAX_DEPTH}`);
    const valueLists = containers.map((container) =>
      Array.isArray(container) ? container : Object.values(container),
    );
    for (const values of valueLists) valueCount += values.length;
    if (valueCount > MAX_VALUE_COUNT) {
      throw buildLimitError(`valueCount ${valueCount} exceeds MAX_VALUE_COUNT ${MAX_VALUE_COUNT}`);
    }
    containers = valueLists.flat().filter(isContainer);
  }
}
