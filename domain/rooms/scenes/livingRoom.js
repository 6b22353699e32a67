import { TAP_MAP } from './tapMaps/livingRoom.js';

export const LIVING_ROOM = {
  id: 'livingRoom',
  name: 'Living room',
  exposure: 0.66,
  camera: { position: [3.7, 1.6, 0.5], yawDegrees: -21.5, focalLength: 0.85, shiftY: -0.28 },
  tapMap: TAP_MAP,
  surfaces: [
    {
      id: 'floor',
      name: 'Floor',
      kind: 'floor',
      plainColour: '#CFC9BF',
      planes: [{ origin: [0, 0, 5.2], xAxis: [1, 0, 0], yAxis: [0, 0, -1] }],
    },
    {
      id: 'wall',
      name: 'Wall',
      kind: 'wall',
      isFeature: true,
      plainColour: '#E8E4DC',
      planes: [{ origin: [0, 0, 5.2], xAxis: [1, 0, 0], yAxis: [0, -1, 0] }],
    },
  ],
};
