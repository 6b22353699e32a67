import sharp from 'sharp';
import { COLORS } from '../../documents/styles.js';
import { buildSvgText } from '../../documents/svgText.js';

// Lengths are in pixels.
const MARGIN = 32;
const PANEL_GAP = 8;
const HEADER_HEIGHT = 92;
const CAPTION_HEIGHT = 92;
const FOOTER_HEIGHT = 80;
const RATE_WIDTH = 250;
const TEXT_STYLES = {
  company: { size: 36, weight: 'bold', color: COLORS.onAccent },
  title: { size: 26, weight: 'regular', color: COLORS.onAccent, isRightAligned: true },
  name: { size: 30, weight: 'bold', color: COLORS.text },
  rate: { size: 26, weight: 'bold', color: COLORS.accent, isRightAligned: true },
  detail: { size: 22, weight: 'regular', color: COLORS.secondaryText },
};

function listCaptionElements({ name, detail, rate }, { x, top, width }) {
  return [
    buildSvgText(name, { ...TEXT_STYLES.name, x, y: top + 52, width: rate ? width - RATE_WIDTH : width }),
    buildSvgText(rate, { ...TEXT_STYLES.rate, x, y: top + 52, width }),
    buildSvgText(detail, { ...TEXT_STYLES.detail, x, y: top + 86, width }),
  ];
}

/** Returns a JPEG of images, which are squares of sizePx, side by side. The texts come from buildSharedTexts. */
export function composeSharedImage(images, sizePx, { companyName, title, captionLists, notice }) {
  const width = images.length * (sizePx + PANEL_GAP) - PANEL_GAP;
  const captionsTop = HEADER_HEIGHT + sizePx;
  const captionCount = Math.max(...captionLists.map((captions) => captions.length));
  const height = captionsTop + captionCount * CAPTION_HEIGHT + FOOTER_HEIGHT;
  const getPanelLeft = (panelIndex) => panelIndex * (sizePx + PANEL_GAP);
  const fullRow = { x: MARGIN, width: width - 2 * MARGIN };

  const elements = [
    `<rect width="${width}" height="${height}" fill="white"/>`,
    `<rect width="${width}" height="${HEADER_HEIGHT}" fill="${COLORS.accent}"/>`,
    buildSvgText(companyName, { ...TEXT_STYLES.company, x: MARGIN, y: 59, width: fullRow.width * 0.8 }),
    buildSvgText(title, { ...TEXT_STYLES.title, ...fullRow, y: 57 }),
    ...captionLists.flatMap((captions, panelIndex) =>
      captions.flatMap((caption, index) =>
        listCaptionElements(caption, {
          x: getPanelLeft(panelIndex) + MARGIN,
          top: captionsTop + index * CAPTION_HEIGHT,
          width: sizePx - 2 * MARGIN,
        }),
      ),
    ),
    buildSvgText(notice, { ...TEXT_STYLES.detail, ...fullRow, y: height - 26 }),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${elements.join('')}</svg>`;
  return sharp(Buffer.from(svg))
    .composite(images.map((input, index) => ({ input, left: getPanelLeft(index), top: HEADER_HEIGHT })))
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
