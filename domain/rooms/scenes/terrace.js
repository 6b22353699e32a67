import { TAP_MAP } from './tapMaps/terrace.js';

export const TERRACE = {
  id: 'terrace',
  name: 'Terrace',
  exposure: 0.82,
  camera: { position: [3.55, 1.45, 0.75], yawDegrees: -27, focalLength: 0.8, shiftY: -0.14 },
  tapMap: TAP_MAP,
  surfaces: [
    {
      id: 'floor',
      name: 'Floor',
      kind: 'floor',
      plainColour: '#CFC9BF',
      planes: [{ origin: [0, 0, 5], xAxis: [1, 0, 0], yAxis: [0, 0, -1] }],
    },
    {
      id: 'wall',
      name: 'Wall',
      kind: 'wall',
      isFeature: true,
      plainColour: '#EEE8DC',
      planes: [{ origin: [0, 0, 5], xAxis: [0, 0, 1], yAxis: [0, -1, 0] }],
    },
    {
      id: 'parapet',
      name: 'Parapet',
      kind: 'wall',
      plainColour: '#EEE8DC',
      planes: [{ origin: [0, 0, 5], xAxis: [1, 0, 0], yAxis: [0, -1, 0] }],
    },
  ],
};
