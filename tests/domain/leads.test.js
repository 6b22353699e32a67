import { buildContactUrls } from '../../domain/crm/leads.js';

test.each([
  ['ios', 'maps://?daddr=Plot%20%234%20%26%205'],
  ['android', 'geo:0,0?q=Plot%20%234%20%26%205'],
])('encodes the contact URLs on %s', (platform, expectedDirectionsUrl) => {
  const lead = { phone: null, email: 'a?cc=b@example.com', siteAddress: 'Plot #4 & 5' };

  expect(buildContactUrls(lead, platform)).toEqual({
    call: null,
    whatsApp: null,
    email: 'mailto:a%3Fcc%3Db@example.com',
    directions: expectedDirectionsUrl,
  });
});
