import {
  calculateColourDistance,
  calculatePhotoDistance,
  splitVectors,
} from '../../../../functions/search/matching/photoDistance.js';

test('splitVectors separates the mean colour from the textures', () => {
  expect(
    splitVectors(
      [
        [1, 7],
        [3, 8],
      ],
      1,
    ),
  ).toEqual({ colour: Float32Array.of(2), textures: [[7], [8]] });
});

test.each([
  [0.5, 0.25],
  [20, 37.14],
])('calculateColourDistance of a difference of %d is %d', (difference, expectedDistance) => {
  expect(calculateColourDistance([1], [1 + difference])).toBeCloseTo(expectedDistance);
});

test('calculatePhotoDistance separates two shades of one texture', () => {
  const textures = [[4, 5]];

  expect(calculatePhotoDistance({ colour: [0], textures }, { colour: [2], textures })).toBeCloseTo(5.05);
});
