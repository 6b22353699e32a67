// Reads a PPTX back with a ZIP reader and a strict XML parser that share no code with the library that wrote it.
import { strFromU8, unzipSync } from 'fflate';
import { SaxesParser } from 'saxes';

/** Returns each element as { name, attributes, text } in document order, and throws on malformed XML. */
function parseXml(bytes) {
  const elements = [];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => elements.push({ name, attributes, text: '' }));
  parser.on('text', (text) => {
    if (text.trim()) elements.at(-1).text += text;
  });
  parser.write(strFromU8(bytes)).close();
  return elements;
}

function filterByName(elements, elementName) {
  return elements.filter(({ name }) => name === elementName);
}

/** Returns the elements of every XML part, by path. */
export function parsePptxParts(pptxBytes) {
  const files = unzipSync(new Uint8Array(pptxBytes), { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  return Object.fromEntries(Object.entries(files).map(([path, bytes]) => [path, parseXml(bytes)]));
}

function parseSlides(pptxBytes) {
  const parts = parsePptxParts(pptxBytes);
  const relationships = parts['ppt/_rels/presentation.xml.rels'].map(({ attributes }) => attributes);
  return filterByName(parts['ppt/presentation.xml'], 'p:sldId').map(({ attributes }) => {
    const relationship = relationships.find(({ Id }) => Id === attributes['r:id']);
    return parts[`ppt/${relationship.Target}`];
  });
}

/** Returns the text of each slide in presentation order, with a space between paragraphs. */
export function extractSlideTexts(pptxBytes) {
  return parseSlides(pptxBytes).map((elements) =>
    filterByName(elements, 'a:t')
      .map(({ text }) => text)
      .join(' '),
  );
}

/** Returns the height ÷ width of the first picture's frame on a slide, and the crop of its image. */
export function getPictureGeometry(pptxBytes, slideIndex) {
  const elements = parseSlides(pptxBytes)[slideIndex];
  const pictureElements = elements.slice(elements.findIndex(({ name }) => name === 'p:pic'));
  const [{ attributes: frame }] = filterByName(pictureElements, 'a:ext');
  const [{ attributes: crop }] = filterByName(pictureElements, 'a:srcRect');
  return { aspectRatio: frame.cy / frame.cx, crop };
}
