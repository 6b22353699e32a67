import { useState } from 'react';
import { omitFields } from '../../domain/common/changes.js';
import { changeScene, listDesignProductIds, placeTile } from '../../domain/rooms/designs.js';
import { SCENES } from '../../domain/rooms/scenes/index.js';
import { useProductsById } from '../../hooks/useCatalogue.js';

/** Returns the surface that holds productId, or else the first tiled one. */
function chooseSurfaceId({ sceneId, surfaces }, productId) {
  const surfaceIds = SCENES[sceneId].surfaces.map(({ id }) => id);
  const tiledIds = surfaceIds.filter((id) => surfaces[id]);
  return tiledIds.find((id) => surfaces[id].productId === productId) ?? tiledIds[0] ?? surfaceIds[0];
}

/**
 * The design being edited and its selected surface. A surface is { id, name, tiling, product }, without the last
 * two when it is plain. removeTile is null for the design's only tile.
 */
export function useRoomDesign(initialDesign, { productId, surfaceId: initialSurfaceId }) {
  const productsById = useProductsById(listDesignProductIds(initialDesign));
  const [design, setDesign] = useState(initialDesign);
  const [surfaceId, setSurfaceId] = useState(initialSurfaceId ?? chooseSurfaceId(initialDesign, productId));
  const scene = SCENES[design.sceneId];
  const surfaces = scene.surfaces.map(({ id, name }) => {
    const tiling = design.surfaces[id];
    return { id, name, tiling, product: productsById.get(tiling?.productId) };
  });
  const surface = surfaces.find(({ id }) => id === surfaceId);

  function selectScene(sceneId) {
    const nextDesign = changeScene(design, sceneId);
    setDesign(nextDesign);
    setSurfaceId(chooseSurfaceId(nextDesign, surface.product?.id));
  }

  function changeTiling(changes) {
    setDesign((current) => ({
      ...current,
      surfaces: { ...current.surfaces, [surfaceId]: { ...current.surfaces[surfaceId], ...changes } },
    }));
  }

  const removeTile = () => setDesign({ ...design, surfaces: omitFields(design.surfaces, [surfaceId]) });

  return {
    design,
    scene,
    surfaces,
    surface,
    selectScene,
    selectSurface: setSurfaceId,
    selectTile: (product) => setDesign((current) => placeTile(current, surfaceId, product)),
    changeTiling,
    removeTile: Object.keys(design.surfaces).length > 1 ? removeTile : null,
  };
}
