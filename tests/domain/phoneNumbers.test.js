import { buildPhoneSchema } from '../../domain/common/fields.js';
import {
  findPhoneWarning,
  formatPhoneNumber,
  normalizePhoneNumber,
} from '../../domain/common/phoneNumbers.js';
import { buildContactUrls } from '../../domain/crm/leads.js';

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
  ['+91 90000\u200e 00001', '+919000000001'],
  ['+91 900\ufe0d00 00001', '+919000000001'],
  ['९००००००००१', '+919000000001'],
  ['022 2345 6789 ext 12', '+912223456789 ext. 12'],
  [formatPhoneNumber('+912223456789 ext. 12'), '+912223456789 ext. 12'],
  ['\u202a\u202c', null],
])('a phone field stores %j as %j', (text, expectedPhone) => {
  expect(buildPhoneSchema('IN').validateSync(text)).toBe(expectedPhone);
});

test.each([
  ['98765 4321', true],
  ['98765000055', true],
  ['98765 43210', false],
  ['022 2345 6789 ext 12', false],
])('%j has a warning: %s', (text, hasWarning) => {
  expect(findPhoneWarning(text, 'IN') !== null).toBe(hasWarning);
});

test('asks for the country code while the company has no country', () => {
  expect(() => buildPhoneSchema(null).validateSync('98765 43210')).toThrow(
    'Start with + and the country code',
  );
});

test('an extension is dialled after a pause and left out of the WhatsApp link', () => {
  expect(buildContactUrls({ phone: '+912223456789 ext. 12' }, 'ios')).toMatchObject({
    call: 'tel:+912223456789,12',
    whatsApp: 'https://wa.me/912223456789',
  });
});
