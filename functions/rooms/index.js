import { array, number, string } from 'yup';
import { MAX_COMPARED_TILE_COUNT } from '../../domain/common/limits.js';
import { AREA_UNIT_LABELS } from '../../domain/quotes/area.js';
import { roomDesignSchema } from '../../domain/rooms/designs.js';
import { createCallable } from '../requests/createCallable.js';
import { idSchema } from '../requests/schemas.js';
import { renderPreview } from './renderDesign.js';
import { exportRoomImage } from './sharing/exportRoomImage.js';

// Rendering is CPU-bound, so concurrent requests on one instance delay each other.
const ROOM_RUNTIME = { memory: '2GiB', timeoutSeconds: 60, concurrency: 4 };

const PREVIEW_FIELDS = { design: roomDesignSchema, sizePx: number().required().oneOf([720, 1080]) };
const EXPORT_FIELDS = {
  designs: array(roomDesignSchema).required().min(1).max(MAX_COMPARED_TILE_COUNT),
  priceListId: idSchema.nullable(),
  areaUnit: string().required().oneOf(Object.keys(AREA_UNIT_LABELS)),
};

export function createRoomFunctions(services) {
  return {
    exportRoomImage: createCallable(services, exportRoomImage, EXPORT_FIELDS, ROOM_RUNTIME),
    renderRoom: createCallable(services, renderPreview, PREVIEW_FIELDS, ROOM_RUNTIME),
  };
}
