import { formatTileSize, joinDetails } from '../../../domain/common/formatting.js';
import { COLORS } from '../../documents/styles.js';
import { buildOutlinedImage, buildRectangle } from './elements.js';
import { buildFooter } from './productSlides.js';
import { CONTENT_BOTTOM, MARGIN, SLIDE_SIZE, SLIDE_TEXT_STYLES } from './styles.js';
import { buildLines, stackTexts } from './textElements.js';

const { caption, heading, value } = SLIDE_TEXT_STYLES;
const GRID_TOP = 92;
const GRID = {
  x: MARGIN,
  y: GRID_TOP,
  width: SLIDE_SIZE.width - 2 * MARGIN,
  height: CONTENT_BOTTOM - GRID_TOP,
};
const MAX_THUMBNAIL_EDGE = 280;
// Each is the first whose maxItemCount admits the deck. The densest has no room for the size and finish.
const DENSITIES = [
  { maxItemCount: 12, gap: 18, nameSize: 13, nameHeight: 18, detailHeight: 14 },
  { maxItemCount: 32, gap: 10, nameSize: 10, nameHeight: 14, detailHeight: 11 },
  { maxItemCount: Infinity, gap: 4, nameSize: 7, nameHeight: 17, detailHeight: 0 },
];

/** Returns the { columnCount, edge } that gives itemCount thumbnails the largest edge. */
function calculateGrid(itemCount, { gap, nameHeight, detailHeight }) {
  const grids = Array.from({ length: itemCount }, (_, index) => {
    const columnCount = index + 1;
    const rowCount = Math.ceil(itemCount / columnCount);
    const maxWidth = (GRID.width + gap) / columnCount - gap;
    const maxHeight = GRID.height / rowCount - gap - nameHeight - detailHeight;
    return { columnCount, rowCount, edge: Math.min(maxWidth, maxHeight, MAX_THUMBNAIL_EDGE) };
  });
  return grids.reduce((best, grid) => (grid.edge > best.edge ? grid : best));
}

function buildCell({ product, thumbnail }, box, { gap, nameSize, nameHeight, detailHeight }) {
  const details = detailHeight > 0 ? joinDetails(formatTileSize(product.sizeMm), product.finish) : null;
  return [
    ...(thumbnail ? buildOutlinedImage(thumbnail, product.name, box) : [buildRectangle(COLORS.panel, box)]),
    ...stackTexts({ ...box, y: box.y + box.height + gap / 4 }, [
      { text: product.name, style: { ...value, size: nameSize }, maxHeight: nameHeight },
      { text: details, style: caption, maxHeight: detailHeight },
    ]),
  ];
}

/** Every product of the deck on one slide. */
export function buildOverviewSlide({ items, company }, slideNumber) {
  const density = DENSITIES.find(({ maxItemCount }) => items.length <= maxItemCount);
  const { gap, nameHeight, detailHeight } = density;
  const { columnCount, rowCount, edge } = calculateGrid(items.length, density);
  const rowHeight = edge + gap + nameHeight + detailHeight;
  const left = GRID.x + (GRID.width + gap - columnCount * (edge + gap)) / 2;
  const top = GRID.y + (GRID.height - rowCount * rowHeight) / 2;
  const cells = items.flatMap((item, index) => {
    const x = left + (index % columnCount) * (edge + gap);
    const y = top + Math.floor(index / columnCount) * rowHeight;
    return buildCell(item, { x, y, width: edge, height: edge }, density);
  });

  return [
    buildLines(['Overview'], heading, { ...GRID, y: MARGIN }),
    ...cells,
    ...buildFooter(company, slideNumber, GRID),
  ];
}
