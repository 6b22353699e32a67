import { countSequentialRequests } from '../../benchmarks/helpers/measureRoundTrips.js';

test.each([
  {
    name: 'overlapping requests',
    spans: [
      [0, 260],
      [5, 300],
    ],
    expected: 1,
  },
  {
    name: 'consecutive requests',
    spans: [
      [0, 260],
      [260, 520],
    ],
    expected: 2,
  },
  {
    name: 'a chain beside one slow request',
    spans: [
      [0, 900],
      [1, 260],
      [265, 530],
    ],
    expected: 2,
  },
])('counts $expected for $name', ({ spans, expected }) => {
  expect(countSequentialRequests(spans.map(([startedAt, endedAt]) => ({ startedAt, endedAt })))).toBe(
    expected,
  );
});
