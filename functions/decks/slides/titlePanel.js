import { COLORS } from '../../documents/styles.js';
import { buildImage, buildRectangle, fitImageBox, getBottom } from './elements.js';
import { MARGIN, SLIDE_SIZE, SLIDE_TEXT_STYLES } from './styles.js';
import { buildText, stackTexts } from './textElements.js';

export const TITLE_PANEL_WIDTH = 420;
const LETTERHEAD_HEIGHT = 124;
const LOGO_BOUNDS = { x: MARGIN, y: 36, width: 130, height: 52 };
const LOGO_GAP = 14;

function buildCompanyName(name, x) {
  const box = { x, y: 0, width: TITLE_PANEL_WIDTH - MARGIN - x, maxHeight: 76 };
  const element = buildText(name, SLIDE_TEXT_STYLES.subheading, box);
  return { ...element, y: (LETTERHEAD_HEIGHT - element.height) / 2 };
}

// The letterhead is on white, because a logo may be transparent and in any colour.
function buildLetterhead({ company, logo }) {
  if (!logo) return [buildCompanyName(company.name, MARGIN)];
  const logoBox = { ...fitImageBox(logo, LOGO_BOUNDS), x: MARGIN };
  return [
    buildImage(logo, `${company.name} logo`, logoBox),
    buildCompanyName(company.name, MARGIN + logoBox.width + LOGO_GAP),
  ];
}

/** Returns the letterhead above an accent panel, whose text rows end at the bottom margin. */
export function buildTitlePanel(content, rows) {
  const height = SLIDE_SIZE.height - LETTERHEAD_HEIGHT;
  const texts = stackTexts({ x: MARGIN, y: 0, width: TITLE_PANEL_WIDTH - 2 * MARGIN }, rows);
  const offsetY = SLIDE_SIZE.height - MARGIN - getBottom(texts.at(-1));
  return [
    buildRectangle(COLORS.accent, { x: 0, y: LETTERHEAD_HEIGHT, width: TITLE_PANEL_WIDTH, height }),
    ...texts.map((element) => ({ ...element, y: element.y + offsetY })),
    ...buildLetterhead(content),
  ];
}
