// Text is drawn as glyph outlines, because sharp would take fonts from the host, which may lack the script.
import { convertToPrintableLine } from './printableText.js';
import { getTextDirection, listVisualRuns } from './textDirection.js';
import { wrapText } from './wrapText.js';

/** Returns the SVG paths of line at a font size of 1, and their widthEm. */
function outlineLine(line, weight) {
  const paths = [];
  let widthEm = 0;
  for (const { text, font } of listVisualRuns(line, { weight, direction: getTextDirection(line) })) {
    const { glyphs, positions } = font.layout(text);
    const scale = 1 / font.unitsPerEm;
    glyphs.forEach((glyph, index) => {
      const { xAdvance, xOffset, yOffset } = positions[index];
      const transform = `translate(${widthEm + xOffset * scale} ${-yOffset * scale}) scale(${scale} ${-scale})`;
      paths.push(`<path transform="${transform}" d="${glyph.path.toSVG()}"/>`);
      widthEm += xAdvance * scale;
    });
  }
  return { paths, widthEm };
}

function truncateLine(line, { size, weight, width }) {
  const fitsLine = (text) => outlineLine(text, weight).widthEm * size <= width;
  return fitsLine(line) ? line : `${wrapText(line, (text) => fitsLine(`${text}…`))[0].trimEnd()}…`;
}

/** Returns an SVG element with text on the baseline y, from x or, if isRightAligned, up to x + width. */
export function buildSvgText(text, { x, y, width, size, weight, color, isRightAligned = false }) {
  const line = truncateLine(convertToPrintableLine(text), { size, weight, width });
  const { paths, widthEm } = outlineLine(line, weight);
  const left = isRightAligned ? x + width - widthEm * size : x;
  return `<g fill="${color}" transform="translate(${left} ${y}) scale(${size})">${paths.join('')}</g>`;
}
