import { TAP_MAP } from './tapMaps/bathroom.js';

export const BATHROOM = {
  id: 'bathroom',
  name: 'Bathroom',
  exposure: 0.66,
  camera: { position: [2.55, 1.3, 0.15], yawDegrees: -14, focalLength: 0.76, shiftY: -0.105 },
  tapMap: TAP_MAP,
  surfaces: [
    {
      id: 'floor',
      name: 'Floor',
      kind: 'floor',
      plainColour: '#CFC9BF',
      planes: [{ origin: [0, 0, 3.7], xAxis: [1, 0, 0], yAxis: [0, 0, -1] }],
    },
    {
      id: 'walls',
      name: 'Walls',
      kind: 'wall',
      plainColour: '#E8E4DC',
      planes: [
        { origin: [0, 0, 3.7], xAxis: [1, 0, 0], yAxis: [0, -1, 0] },
        { origin: [0, 0, 3.7], xAxis: [0, 0, 1], yAxis: [0, -1, 0] },
      ],
    },
    {
      id: 'feature',
      name: 'Feature',
      kind: 'wall',
      isFeature: true,
      plainColour: '#DDD6CA',
      planes: [{ origin: [1.956, 0, 3.7], xAxis: [1, 0, 0], yAxis: [0, -1, 0] }],
    },
  ],
};
