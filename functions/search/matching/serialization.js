/** Returns views of the consecutive rows of rowLength in a typed array. */
export function splitRows(values, rowLength) {
  return Array.from({ length: values.length / rowLength }, (_, row) =>
    values.subarray(row * rowLength, (row + 1) * rowLength),
  );
}

export function encodeFloatRows(rows) {
  return Buffer.from(Float32Array.from(rows.flatMap((row) => Array.from(row))).buffer);
}

export function decodeFloatRows(bytes, rowLength) {
  if (bytes.length % (rowLength * Float32Array.BYTES_PER_ELEMENT) !== 0) {
    throw new RangeError(`bytes.length ${bytes.length} does not hold whole rows of ${rowLength} floats`);
  }
  // Copied, because a Buffer's byteOffset need not be aligned for floats.
  return splitRows(new Float32Array(new Uint8Array(bytes).buffer), rowLength);
}
