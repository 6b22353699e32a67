import { TAP_MAP } from './tapMaps/kitchen.js';

export const KITCHEN = {
  id: 'kitchen',
  name: 'Kitchen',
  exposure: 0.76,
  camera: { position: [2.7, 1.38, 0.35], yawDegrees: -17, focalLength: 0.8, shiftY: -0.12 },
  tapMap: TAP_MAP,
  surfaces: [
    {
      id: 'floor',
      name: 'Floor',
      kind: 'floor',
      plainColour: '#CFC9BF',
      planes: [{ origin: [0, 0, 4], xAxis: [1, 0, 0], yAxis: [0, 0, -1] }],
    },
    {
      id: 'backsplash',
      name: 'Backsplash',
      kind: 'wall',
      isFeature: true,
      plainColour: '#E8E4DC',
      planes: [{ origin: [0, 0.9, 4], xAxis: [1, 0, 0], yAxis: [0, -1, 0] }],
    },
    {
      id: 'wall',
      name: 'Side wall',
      kind: 'wall',
      plainColour: '#F2EFE8',
      planes: [{ origin: [0, 0.9, 4], xAxis: [0, 0, 1], yAxis: [0, -1, 0] }],
    },
  ],
};
