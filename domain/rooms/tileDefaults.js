// A product's tags suggest where and how it is first shown. Without them, its name, finish and size do.
import { SCENES } from './scenes/index.js';

const OUTDOOR_PATTERN = /\b(anti.?(skid|slip)|rustic|outdoor|parking|paver|terrace)\b/i;
const WALL_PATTERN = /\b(wall|mosaic|subway|highlighter|dado)\b/i;
const GLOSS_PATTERN = /gloss/i;
const MAX_WALL_TILE_WIDTH_MM = 300;
const MIN_PLANK_ASPECT_RATIO = 4;
const JOINT_COLOUR_PATTERNS = {
  charcoal: /black|charcoal|anthracite/i,
  brown: /brown/i,
  grey: /gr[ae]y/i,
  beige: /beige|terracotta/i,
};

function isWallTile({ name, finish, sizeMm, tags }) {
  if (tags.includes('Floor')) return false;
  if (tags.includes('Wall')) return true;
  // A small glossy tile is too slippery for a floor.
  const isSmall = Math.min(sizeMm.w, sizeMm.h) <= MAX_WALL_TILE_WIDTH_MM;
  return WALL_PATTERN.test(name) || (isSmall && GLOSS_PATTERN.test(finish));
}

function isPlank({ sizeMm: { w, h } }) {
  return Math.max(w, h) / Math.min(w, h) >= MIN_PLANK_ASPECT_RATIO;
}

function chooseSceneId(product) {
  if (isWallTile(product)) return 'bathroom';
  if (OUTDOOR_PATTERN.test(`${product.name} ${product.finish} ${product.tags.join(' ')}`)) return 'terrace';
  return Math.max(product.sizeMm.w, product.sizeMm.h) <= MAX_WALL_TILE_WIDTH_MM ? 'kitchen' : 'livingRoom';
}

/** Returns the { sceneId, surfaceId } that suits product, within sceneId if one is given. */
export function chooseDefaultSurface(product, sceneId = chooseSceneId(product)) {
  const [floor, ...walls] = SCENES[sceneId].surfaces;
  const wall = walls.find(({ isFeature }) => isFeature) ?? walls[0];
  return { sceneId, surfaceId: (isWallTile(product) && wall ? wall : floor).id };
}

/** Returns a surface of a design, with the usual layout for product and a joint near its colour. */
export function buildDefaultSurface(product) {
  const jointColour = Object.keys(JOINT_COLOUR_PATTERNS).find((name) =>
    JOINT_COLOUR_PATTERNS[name].test(product.colour),
  );
  return {
    productId: product.id,
    layout: isPlank(product) ? 'thirdOffset' : 'straight',
    isTurned: false,
    jointWidthMm: 2,
    jointColour: jointColour ?? 'ivory',
  };
}
