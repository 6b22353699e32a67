import { renderPdf } from '../documents/page.js';
import { createSingleLine } from '../documents/text.js';
import { buildSlides } from './slides/buildSlides.js';
import { SLIDE_SIZE } from './slides/styles.js';
import { groupParagraphs } from './slides/textElements.js';

function drawRectangle({ pdf }, { x, y, width, height, color }) {
  pdf.rect(x, y, width, height).fill(color);
}

function drawImage({ pdf, imageCache }, { x, y, width, height, image }) {
  // pdfkit embeds a Buffer on each use, and an opened image once.
  if (!imageCache.has(image)) imageCache.set(image, pdf.openImage(image.bytes));
  pdf.save().rect(x, y, width, height).clip();
  pdf.image(imageCache.get(image), x, y, { cover: [width, height], align: 'center', valign: 'center' });
  pdf.restore();
}

function drawText({ pdf }, { x, y, width, lines, lineHeight, style }) {
  const blocks = groupParagraphs(lines).flatMap(({ lines: paragraphLines, direction }) =>
    paragraphLines.map((line) => createSingleLine(pdf, line, { ...style, width, direction })),
  );
  blocks.forEach((block, index) => block.draw(x, y + index * lineHeight));
}

const RENDERERS_BY_TYPE = { rectangle: drawRectangle, image: drawImage, text: drawText };

/** Resolves to the bytes of the PDF. content comes from getDeckContent. */
export function renderDeckPdf(content) {
  const size = [SLIDE_SIZE.width, SLIDE_SIZE.height];
  return renderPdf({ title: content.deck.title, author: content.company.name, size }, (pdf) => {
    const context = { pdf, imageCache: new Map() };
    buildSlides(content).forEach((elements, slideIndex) => {
      if (slideIndex > 0) pdf.addPage();
      for (const element of elements) RENDERERS_BY_TYPE[element.type](context, element);
    });
  });
}
