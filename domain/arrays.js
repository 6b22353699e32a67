export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function splitIntoChunks(values, chunkSize) {
  const chunkCount = Math.ceil(values.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
