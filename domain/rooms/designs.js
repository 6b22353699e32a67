// A design is { sceneId, surfaces }. surfaces holds a tile and how it is laid, by surface ID; the others stay plain.
import { boolean, lazy, number, object, string } from 'yup';
import { ID_PATTERN } from '../media/mediaPaths.js';
import { JOINT_COLOURS, JOINT_WIDTHS_MM } from './joints.js';
import { LAYOUT_LABELS, listLayouts } from './layouts.js';
import { SCENES } from './scenes/index.js';
import { buildDefaultSurface, chooseDefaultSurface } from './tileDefaults.js';

export { chooseDefaultSurface };

const surfaceSchema = object({
  productId: string().required().matches(ID_PATTERN),
  layout: string().required().oneOf(Object.keys(LAYOUT_LABELS)),
  isTurned: boolean().required(),
  jointWidthMm: number().required().oneOf(JOINT_WIDTHS_MM),
  jointColour: string().required().oneOf(Object.keys(JOINT_COLOURS)),
}).noUnknown();

function buildSurfacesSchema(sceneId) {
  const surfaces = Object.values(SCENES).find(({ id }) => id === sceneId)?.surfaces ?? [];
  return object(Object.fromEntries(surfaces.map(({ id }) => [id, surfaceSchema])))
    .required()
    .noUnknown();
}

export const roomDesignSchema = object({
  sceneId: string().required().oneOf(Object.keys(SCENES)),
  surfaces: lazy((_, { parent }) => buildSurfacesSchema(parent.sceneId)),
})
  .required()
  .noUnknown()
  .strict();

export function listDesignProductIds(design) {
  return [...new Set(Object.values(design.surfaces).map(({ productId }) => productId))];
}

/** Returns design with product on surfaceId. A tiled surface keeps its joint, and its layout if product allows it. */
export function placeTile(design, surfaceId, product) {
  const defaultSurface = buildDefaultSurface(product);
  const surface = { ...defaultSurface, ...design.surfaces[surfaceId], productId: product.id };
  if (!listLayouts(product.sizeMm).includes(surface.layout)) surface.layout = defaultSurface.layout;
  return { ...design, surfaces: { ...design.surfaces, [surfaceId]: surface } };
}

export function buildDefaultDesign(product) {
  const { sceneId, surfaceId } = chooseDefaultSurface(product);
  return placeTile({ sceneId, surfaces: {} }, surfaceId, product);
}

/** Returns the IDs of a scene's surfaces of one kind, the feature wall first. */
function listSurfaceIds(sceneId, kind) {
  const surfaces = SCENES[sceneId].surfaces.filter((surface) => surface.kind === kind);
  return [
    ...surfaces.filter(({ isFeature }) => isFeature),
    ...surfaces.filter(({ isFeature }) => !isFeature),
  ].map(({ id }) => id);
}

/** Moves each tile to the corresponding surface of another scene. */
export function changeScene(design, sceneId) {
  const entries = ['floor', 'wall'].flatMap((kind) => {
    const targetIds = listSurfaceIds(sceneId, kind);
    const surfaces = listSurfaceIds(design.sceneId, kind).map((id) => design.surfaces[id]);
    // With fewer walls in the new scene, the plain ones are dropped first.
    const keptSurfaces = surfaces.length > targetIds.length ? surfaces.filter(Boolean) : surfaces;
    return targetIds.map((id, index) => [id, keptSurfaces[index]]);
  });
  return { sceneId, surfaces: Object.fromEntries(entries.filter(([, surface]) => surface)) };
}
