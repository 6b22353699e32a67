import { BATHROOM } from './bathroom.js';
import { KITCHEN } from './kitchen.js';
import { LIVING_ROOM } from './livingRoom.js';
import { TERRACE } from './terrace.js';

/** dev/rooms/README.md describes a scene's fields. */
export const SCENES = { livingRoom: LIVING_ROOM, bathroom: BATHROOM, kitchen: KITCHEN, terrace: TERRACE };
