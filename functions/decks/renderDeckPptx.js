import PptxGenJS from 'pptxgenjs';
import { repairPptxPackage } from './repairPptxPackage.js';
import { buildSlides } from './slides/buildSlides.js';
import { SLIDE_SIZE } from './slides/styles.js';
import { groupParagraphs, sanitizeText } from './slides/textElements.js';

const POINTS_PER_INCH = 72;
// The file embeds no font, so it names one that viewers have. They substitute their own for other scripts.
const FONT_FACE = 'Arial';

function convertToInches({ x = 0, y = 0, width, height }) {
  return {
    x: x / POINTS_PER_INCH,
    y: y / POINTS_PER_INCH,
    w: width / POINTS_PER_INCH,
    h: height / POINTS_PER_INCH,
  };
}

function addRectangle(slide, { color, ...box }) {
  slide.addShape('rect', { ...convertToInches(box), fill: { color: color.slice(1) } });
}

function addImage(slide, { image, altText, ...box }) {
  const { x, y, w, h } = convertToInches(box);
  const longEdgePx = Math.max(image.width, image.height);
  slide.addImage({
    data: `image/${image.format};base64,${image.bytes.toString('base64')}`,
    altText: sanitizeText(altText),
    x,
    y,
    // With sizing, w and h only give pptxgenjs the image's aspect ratio.
    w: image.width / longEdgePx,
    h: image.height / longEdgePx,
    sizing: { type: 'cover', w, h },
  });
}

function addText(slide, { lines, lineHeight, style, ...box }) {
  if (lines.length === 0) return;
  // The lines are joined, so that the text reflows when it is edited.
  const paragraphs = groupParagraphs(lines).map((paragraph) => ({
    text: paragraph.lines.join('').trimEnd(),
    options: { breakLine: true, rtlMode: paragraph.direction === 'rtl' },
  }));
  slide.addText(paragraphs, {
    ...convertToInches(box),
    fontFace: FONT_FACE,
    fontSize: style.size,
    bold: style.weight === 'bold',
    color: style.color.slice(1),
    align: style.align,
    valign: 'top',
    lineSpacing: lineHeight,
    margin: 0,
  });
}

const RENDERERS_BY_TYPE = { rectangle: addRectangle, image: addImage, text: addText };

/** Resolves to the bytes of the PPTX. content comes from getDeckContent. */
export async function renderDeckPptx(content) {
  const presentation = new PptxGenJS();
  const { w: width, h: height } = convertToInches(SLIDE_SIZE);
  presentation.defineLayout({ name: 'deck', width, height });
  presentation.layout = 'deck';
  presentation.theme = { headFontFace: FONT_FACE, bodyFontFace: FONT_FACE };
  presentation.title = sanitizeText(content.deck.title);
  presentation.subject = sanitizeText(content.deck.clientName);
  presentation.author = sanitizeText(content.company.name);
  // pptxgenjs escapes every property but company.
  presentation.company = presentation.author.replace(
    /[&<>]/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );

  for (const elements of buildSlides(content)) {
    const slide = presentation.addSlide();
    for (const element of elements) RENDERERS_BY_TYPE[element.type](slide, element);
  }
  return repairPptxPackage(await presentation.write({ outputType: 'uint8array' }));
}
