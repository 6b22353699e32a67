import { calculateGuideCrop } from '../../domain/catalogue/visualSearch.js';

const VIEWFINDER = { width: 400, height: 500, guideSize: 200 };

test.each([
  ['portrait', { width: 3000, height: 4000 }, { originX: 750, originY: 1250, width: 1500, height: 1500 }],
  ['landscape', { width: 4000, height: 3000 }, { originX: 1400, originY: 900, width: 1200, height: 1200 }],
])('crops a %s photo to the guide', (orientation, photo, expectedCrop) => {
  expect(calculateGuideCrop(photo, VIEWFINDER)).toEqual(expectedCrop);
});
