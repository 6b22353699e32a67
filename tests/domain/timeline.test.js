import { buildTimeline } from '../../domain/crm/timeline.js';

const quotes = [
  { id: 'draft', sentAt: null },
  { id: 'quote', sentAt: 10, approvedAt: 30, orderedAt: 30 },
];
const activities = [{ id: 'call', at: 20 }];

test.each([
  [false, ['quote/ordered', 'quote/approved', 'call', 'quote/sent']],
  [true, ['quote/ordered', 'quote/approved', 'call']],
])('with hasOlderActivities %s, the timeline is %j', (hasOlderActivities, expectedIds) => {
  expect(buildTimeline({ activities, quotes, hasOlderActivities }).map(({ id }) => id)).toEqual(expectedIds);
});
