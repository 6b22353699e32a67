import { convertAreaFromM2, convertAreaToM2 } from '../../domain/quotes/area.js';

const EXACT_CONVERSIONS = [
  ['155', 'sqft', '14.3999712'],
  ['0.01', 'sqft', '0.0009290304'],
  ['12.5', 'm2', '12.5'],
];

test.each(EXACT_CONVERSIONS)('converts %s %s to exactly %s m²', (area, areaUnit, areaM2) => {
  expect(convertAreaToM2(area, areaUnit)).toBe(areaM2);
});

test.each(EXACT_CONVERSIONS)('restores %s %s from %s m²', (area, areaUnit, areaM2) => {
  expect(convertAreaFromM2(areaM2, areaUnit)).toBe(area);
});

test.each([
  ['20', 'sqft', '215.28'],
  ['1.005', 'm2', '1.01'],
])('rounds %s m² half up for display in %s', (areaM2, areaUnit, expectedArea) => {
  expect(convertAreaFromM2(areaM2, areaUnit)).toBe(expectedArea);
});
