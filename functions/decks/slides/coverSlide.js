import { COLORS } from '../../documents/styles.js';
import { buildImage, buildRectangle } from './elements.js';
import { SLIDE_SIZE, SLIDE_TEXT_STYLES } from './styles.js';
import { buildTitlePanel, TITLE_PANEL_WIDTH } from './titlePanel.js';

const MAX_COLLAGE_IMAGE_COUNT = 4;
const COLLAGE_GAP = 3;
const COLLAGE_BOX = {
  ...SLIDE_SIZE,
  x: TITLE_PANEL_WIDTH,
  y: 0,
  width: SLIDE_SIZE.width - TITLE_PANEL_WIDTH,
};

function buildCollage(items) {
  const collageItems = items.filter(({ image }) => image).slice(0, MAX_COLLAGE_IMAGE_COUNT);
  if (collageItems.length === 0) return [buildRectangle(COLORS.panel, COLLAGE_BOX)];
  const columnWidth = COLLAGE_BOX.width / collageItems.length;
  return collageItems.map(({ image, product }, index) => {
    const x = COLLAGE_BOX.x + index * columnWidth + COLLAGE_GAP;
    return buildImage(image, product.name, { ...COLLAGE_BOX, x, width: columnWidth - COLLAGE_GAP });
  });
}

export function buildCoverSlide(content) {
  const { title, clientName } = content.deck;
  return [
    ...buildTitlePanel(content, [
      { text: title, style: SLIDE_TEXT_STYLES.title, maxHeight: 220 },
      { text: clientName && 'Prepared for', style: SLIDE_TEXT_STYLES.overline, maxHeight: 18, marginTop: 20 },
      { text: clientName, style: SLIDE_TEXT_STYLES.subtitle, maxHeight: 80 },
    ]),
    ...buildCollage(content.items),
  ];
}
