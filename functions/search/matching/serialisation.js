export function encodeFloatRows(rows) {
  return Buffer.from(Float32Array.from(rows.flat()).buffer);
}

/** Returns the Float32Array rows of rowLength values that bytes holds. */
export function decodeFloatRows(bytes, rowLength) {
  const rowCount = bytes.length / (rowLength * Float32Array.BYTES_PER_ELEMENT);
  if (!Number.isInteger(rowCount)) {
    throw new RangeError(`bytes.length ${bytes.length} does not hold whole rows of ${rowLength} floats`);
  }
  // Copied, because a Buffer's byteOffset need not be aligned for floats.
  const values = new Float32Array(new Uint8Array(bytes).buffer);
  return Array.from({ length: rowCount }, (_, row) =>
    values.subarray(row * rowLength, (row + 1) * rowLength),
  );
}
