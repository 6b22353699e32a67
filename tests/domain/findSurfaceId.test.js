import { findSurfaceId } from '../../domain/rooms/findSurfaceId.js';

test.each([
  { name: 'the floor', x: 0.5, y: 0.9, expected: 'floor' },
  { name: 'the wall above the bath', x: 0.35, y: 0.25, expected: 'walls' },
  { name: 'the wall above the mirror', x: 0.8, y: 0.12, expected: 'feature' },
  { name: 'the mirror', x: 0.75, y: 0.3, expected: null },
  { name: 'a point outside the picture', x: -0.1, y: 1.2, expected: null },
])('$name of the bathroom is $expected', ({ x, y, expected }) => {
  expect(findSurfaceId('bathroom', { x, y })).toBe(expected);
});
