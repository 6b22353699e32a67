/** Each row is [type, dayOffset, time, notes, outcome]. outcome is optional. */
export const DEMO_ACTIVITIES_BY_LEAD = {
  banyan: [
    ['site_visit', -1, '11:30', 'Measured the ground floor. Wants a warm white marble look.'],
    ['call', -4, '10:15', 'Budget agreed for three rooms.'],
    ['meeting', -11, '15:00', 'Showroom walk-through.'],
  ],
  northgate: [
    ['call', -3, '12:00', 'Purchase team is comparing two suppliers for Tower B.', 'Decision this week'],
    ['site_visit', -7, '10:30', 'Measured the Tower B lobby. The screed is ready.', 'Quote requested'],
    ['meeting', -20, '16:00', 'Agreed finishes for the show apartment.', 'Order to follow'],
  ],
  courtyard: [
    ['site_visit', -7, '09:30', 'Needs a slip-resistant floor, laid overnight.', 'Quote requested'],
    ['call', -8, '17:15', 'Saw the patterned tiles on Instagram.', 'Visit booked'],
  ],
  kulkarni: [
    ['call', -5, '18:00', 'Happy with the kitchen quote.', 'Approved'],
    ['meeting', -15, '12:30', 'Chose bathroom tiles at the showroom with her contractor.'],
  ],
  dsouza: [
    ['site_visit', -4, '11:00', 'Pool deck and six cottages. Must finish before the season.'],
    ['call', -30, '15:30', 'Followed up after the exhibition.', 'Catalogue sent'],
  ],
  merchant: [['meeting', -2, '14:30', 'Wants large slabs with thin joints.', 'Shortlisted three marbles']],
  patel: [
    ['call', -9, '11:15', 'Went through the display quote.', 'Approved'],
    ['site_visit', -14, '12:00', 'Has room for eight display panels by the entrance.'],
  ],
  joshi: [
    ['call', -35, '16:45', 'Prefers natural stone from a local quarry.', 'Not going ahead'],
    ['site_visit', -40, '10:00', 'Measured the farmhouse verandah.'],
  ],
  sunrise: [
    ['call', -10, '13:30', '', 'No answer'],
    ['site_visit', -26, '14:00', 'Wants a floor that is easy to disinfect.', 'Quote requested'],
  ],
  greenfield: [
    ['meeting', -5, '10:00', 'The library floor is due in the holidays.', 'Needs trustee approval'],
  ],
  palmgrove: [
    ['meeting', -6, '11:00', 'Phase 2 repeats the Phase 1 finishes.', 'Quote requested'],
    ['site_visit', -24, '10:30', 'Checked the first floors laid in Phase 1.', 'No complaints'],
  ],
  menon: [
    ['call', -7, '15:00', 'Her client has signed off the backwater house.', 'Approved'],
    ['site_visit', -12, '11:30', 'The verandah gets rain, so it needs a matt finish.'],
  ],
  rao: [['call', -2, '17:30', 'Now planning a terrace garden on a smaller budget.', 'Quote requested']],
  amber: [
    ['site_visit', -2, '10:00', 'Measured the spa and both steam rooms.', 'Quote requested'],
    ['meeting', -13, '15:30', 'Reviewed the courtyard suites with the heritage architect.'],
  ],
  singh: [['call', -4, '12:15', 'The wood-look range is selling well.', 'Wants display boards']],
};
