// Converts between the lines of a quote's room and the design of a room preview.
import isEqual from 'fast-deep-equal';
import { isQuotable } from '../catalogue/priceLists.js';
import { omitFields } from '../common/changes.js';
import { Decimal } from '../common/decimal.js';
import { chooseDefaultSurface, placeTile } from '../rooms/designs.js';
import { getSuggestedWastePct } from '../rooms/layouts.js';
import { SCENES } from '../rooms/scenes/index.js';
import { replaceLineTile } from './lineTiles.js';
import { DEFAULT_WASTE_PCT, selectMainLines } from './pricing.js';
import { buildLine } from './quoteDrafts.js';
import { ZERO_DIMENSION } from './roomGeometry.js';

const ROOM_NAME_PATTERNS_BY_SCENE_ID = {
  bathroom: /bath|toilet|shower|powder|washroom|\bwc\b/i,
  kitchen: /kitchen|pantry|utility/i,
  terrace: /terrace|balcony|patio|porch|veranda|courtyard|parking/i,
  livingRoom: /living|bed|hall|lounge|dining|study|lobby/i,
};

function listPreferredSurfaceIds({ surface, productId }, sceneId, productsById) {
  const walls = SCENES[sceneId].surfaces.filter(({ kind }) => kind === 'wall');
  const featureIds = walls.filter(({ isFeature }) => isFeature).map(({ id }) => id);
  const plainIds = walls.filter(({ isFeature }) => !isFeature).map(({ id }) => id);
  if (surface === null) {
    return [chooseDefaultSurface(productsById.get(productId), sceneId).surfaceId, ...plainIds, ...featureIds];
  }

  const { kind } = surface.kind === 'pooled' ? surface.parts[0].surface : surface;
  const idsByKind = {
    floor: ['floor'],
    wall: [...plainIds, ...featureIds],
    other: [...featureIds, ...plainIds],
    skirting: [],
  };
  return idsByKind[kind];
}

/** Returns a Map of lines by surface ID. A scene has few surfaces, so the largest areas are assigned first. */
function assignSurfaces(lines, sceneId, productsById) {
  const linesBySurfaceId = new Map();
  const sortedLines = [...selectMainLines(lines)].sort((first, second) =>
    new Decimal(second.areaM2).comparedTo(first.areaM2),
  );
  for (const line of sortedLines) {
    const surfaceId = listPreferredSurfaceIds(line, sceneId, productsById).find(
      (id) => !linesBySurfaceId.has(id),
    );
    if (surfaceId) linesBySurfaceId.set(surfaceId, line);
  }
  return linesBySurfaceId;
}

/** Returns a design with the tiles of lines, in the scene that suits roomName or else the first tile. */
export function buildRoomDesign(roomName, lines, productsById) {
  const namedSceneId = Object.keys(SCENES).find((id) => ROOM_NAME_PATTERNS_BY_SCENE_ID[id].test(roomName));
  const sceneId = namedSceneId ?? chooseDefaultSurface(productsById.get(lines[0].productId)).sceneId;
  let design = { sceneId, surfaces: {} };
  for (const [surfaceId, { productId }] of assignSurfaces(lines, sceneId, productsById)) {
    design = placeTile(design, surfaceId, productsById.get(productId));
  }
  return design;
}

/** The main wall of a scene stands for all the room's walls. The user types the area of any other. */
function buildRoomSurface(sceneId, { id, kind }) {
  if (kind === 'floor') return { kind };
  const mainWall = SCENES[sceneId].surfaces.find((surface) => surface.kind === 'wall' && !surface.isFeature);
  return id === mainWall?.id ? { kind, bottom: ZERO_DIMENSION, top: null } : { kind: 'other', area: '' };
}

/** Only an angled layout changes the waste, and never lowers it. */
function applySuggestedWaste(line, layout) {
  const suggestedPct = getSuggestedWastePct(layout);
  return suggestedPct === DEFAULT_WASTE_PCT
    ? line
    : { ...line, wastePct: Decimal.max(line.wastePct, suggestedPct).toFixed() };
}

/**
 * Puts design's tiles on roomLines, which is empty for a new room. Returns { lines, omittedProducts, raisedWastePct }.
 * An added line lacks its area, which the room sheet derives. raisedWastePct is null unless a layout raised a line's waste.
 */
export function applyRoomDesign(roomLines, { sceneId, surfaces }, { productsById, priceList }) {
  const linesBySurfaceId = assignSurfaces(roomLines, sceneId, productsById);
  const linesById = new Map(roomLines.map((line) => [line.id, line]));
  const omittedProducts = new Set();
  let raisedWastePct = null;

  for (const sceneSurface of SCENES[sceneId].surfaces.filter(({ id }) => id in surfaces)) {
    const { productId, layout } = surfaces[sceneSurface.id];
    const product = productsById.get(productId);
    let line = linesBySurfaceId.get(sceneSurface.id);
    if (line?.productId !== productId) {
      if (!isQuotable(product, priceList)) {
        omittedProducts.add(product);
        continue;
      }
      line = line
        ? replaceLineTile(line, product, priceList)
        : { ...buildLine(product, priceList), surface: buildRoomSurface(sceneId, sceneSurface) };
    }
    const designedLine = applySuggestedWaste(line, layout);
    if (designedLine.wastePct !== line.wastePct) raisedWastePct = designedLine.wastePct;
    // A pooled part shares its tile and waste with other rooms, so a changed one leaves its pool.
    const isChanged = !isEqual(designedLine, linesById.get(line.id));
    if (isChanged) linesById.set(line.id, omitFields(designedLine, ['poolId']));
  }
  return { lines: [...linesById.values()], omittedProducts: [...omittedProducts], raisedWastePct };
}
