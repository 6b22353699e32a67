import { buildContactUrls } from '../../domain/leads.js';
import { normalizePhoneNumber } from '../../domain/phoneNumbers.js';

test.each([
  ['090000 00001', '+919000000001'],
  ['+91 90000-00001', '+919000000001'],
  ['+971 50 123 4567', '+971501234567'],
  ['9000', null],
  ['', null],
])('normalises the phone number %j to %j', (text, expectedPhone) => {
  expect(normalizePhoneNumber(text, 'IN')).toBe(expectedPhone);
});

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
