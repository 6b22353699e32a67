const graphemeSegmenter = new Intl.Segmenter();

/** Joins consecutive parts into the fewest lines that fit. */
function fillLines(parts, fitsLine) {
  const lines = parts.slice(0, 1);
  for (const part of parts.slice(1)) {
    const extendedLine = lines.at(-1) + part;
    if (fitsLine(extendedLine)) lines[lines.length - 1] = extendedLine;
    else lines.push(part);
  }
  return lines;
}

function breakLongWord(word, fitsLine) {
  if (fitsLine(word)) return [word];
  const graphemes = Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment);
  return fillLines(graphemes, fitsLine);
}

function wrapParagraph(paragraph, fitsLine) {
  if (fitsLine(paragraph)) return [paragraph];
  const parts = paragraph.split(/(?<= )/).flatMap((word) => breakLongWord(word, fitsLine));
  return fillLines(parts, fitsLine);
}

/** Returns lines that satisfy fitsLine. Each keeps its trailing space or newline, so they concatenate to text. */
export function wrapText(text, fitsLine) {
  const fitsTrimmedLine = (line) => fitsLine(line.trimEnd());
  return text.split(/(?<=\n)/).flatMap((paragraph) => wrapParagraph(paragraph, fitsTrimmedLine));
}
