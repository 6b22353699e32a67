import { calculateFrameCrop, transformFrame } from '../../domain/catalogue/photoFrame.js';

const BOUNDS = { width: 400, height: 300 };
const FRAME = { centerX: 200, centerY: 150, edge: 100 };

test.each([
  [
    { offsetX: 30, offsetY: -20 },
    { centerX: 230, centerY: 130, edge: 100 },
  ],
  [
    { offsetX: 900, offsetY: -900 },
    { centerX: 350, centerY: 50, edge: 100 },
  ],
  [{ scale: 10 }, { centerX: 200, centerY: 150, edge: 300 }],
  [{ scale: 0.01 }, { centerX: 200, centerY: 150, edge: 45 }],
])('the change %j gives the frame %j', (change, expectedFrame) => {
  expect(transformFrame(FRAME, change, BOUNDS)).toEqual(expectedFrame);
});

test('a frame in the corner crops inside a photo whose aspect ratio was rounded', () => {
  const framing = { frame: { centerX: 350, centerY: 250, edge: 100 }, bounds: BOUNDS };

  expect(calculateFrameCrop({ width: 4000, height: 2998 }, framing)).toEqual({
    originX: 3000,
    originY: 1998,
    width: 1000,
    height: 1000,
  });
});
