import { normalizePhoneNumber } from '../../domain/common/phoneNumbers.js';

test.each([
  ['090000 00001', '+919000000001'],
  ['+91 90000-00001', '+919000000001'],
  ['+971 50 123 4567', '+971501234567'],
  ['9000', null],
  ['', null],
])('normalises the phone number %j to %j', (text, expectedPhone) => {
  expect(normalizePhoneNumber(text, 'IN')).toBe(expectedPhone);
});
