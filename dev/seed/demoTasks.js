/** Each row is [status, dayOffset, time, title]. */
export const DEMO_TASKS_BY_LEAD = {
  banyan: [
    ['open', 0, '16:00', 'Drop off the zellige sample'],
    ['open', 4, '11:00', 'Ask for a decision on the villa quote'],
    ['done', -4, '17:00', 'Send the Lakeview villa quote'],
  ],
  northgate: [
    ['open', -1, '15:00', 'Follow up on the Tower B quote'],
    ['done', -7, '10:30', 'Measure the Tower B lobby'],
  ],
  sunrise: [['open', -3, '13:30', 'Offer to renew the expired quote']],
  courtyard: [['open', 0, '17:30', 'Call about the counter tiles']],
  kulkarni: [
    ['open', 1, '10:30', 'Confirm the kitchen order'],
    ['done', -6, '12:00', 'Share grout colours'],
  ],
  dsouza: [['open', 2, '12:00', 'Send the pool deck quote']],
  iyer: [['open', 3, '11:30', 'Make an introductory call']],
  greenfield: [['open', 9, '10:00', 'Present samples to the trustees']],
  palmgrove: [
    ['open', -2, '11:00', 'Follow up on the Phase 2 quote'],
    ['done', -5, '16:00', 'Send the Phase 2 quote'],
  ],
  menon: [['open', 0, '17:00', 'Confirm the backwater house order']],
  rao: [['open', 2, '10:30', 'Show outdoor tile samples']],
  amber: [
    ['open', 0, '16:30', 'Finish the spa quote'],
    ['open', 6, '11:00', 'Review the suite mock-up'],
    ['done', -2, '10:00', 'Measure the spa'],
  ],
  singh: [['open', -1, '12:00', 'Confirm the display board sizes']],
};
