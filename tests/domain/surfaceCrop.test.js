import { findSurfaceId } from '../../domain/rooms/findSurfaceId.js';
import { SCENES } from '../../domain/rooms/scenes/index.js';
import { calculateCropPosition } from '../../domain/rooms/surfaceCrop.js';

const FRACTIONS = Array.from({ length: 30 }, (_, index) => (index + 0.5) / 30);
const SURFACE_CASES = Object.values(SCENES).flatMap((scene) =>
  scene.surfaces.map((surface) => ({ sceneId: scene.id, surface })),
);

test.each(SURFACE_CASES)(
  '$sceneId $surface.id fills over a tenth of its 2:1 crop',
  ({ sceneId, surface }) => {
    const cropTop = calculateCropPosition(sceneId, surface, 2) / 2;

    const surfaceIds = FRACTIONS.flatMap((x) =>
      FRACTIONS.map((y) => findSurfaceId(sceneId, { x, y: cropTop + y / 2 })),
    );

    expect(surfaceIds.filter((id) => id === surface.id).length / surfaceIds.length).toBeGreaterThan(0.1);
  },
);
