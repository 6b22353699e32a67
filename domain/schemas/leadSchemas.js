import { object } from 'yup';
import { normalizePhoneNumber } from '../phoneNumbers.js';
import { buildTextSchema, emailSchema, makeOptional } from './fields.js';

export const EMPTY_LEAD_INPUT = {
  name: '',
  company: '',
  phone: '',
  email: '',
  siteAddress: '',
  source: '',
  channel: '',
  region: '',
  status: 'new',
};

export function buildPhoneSchema(phoneCountry) {
  return makeOptional(buildTextSchema())
    .transform((text) => text && (normalizePhoneNumber(text, phoneCountry) ?? text))
    .test('phone', 'Enter a full phone number', (phone) => !phone || normalizePhoneNumber(phone) !== null);
}

export function buildLeadSchema({ phoneCountry }) {
  return object({
    name: buildTextSchema().required('Enter the client’s name'),
    company: makeOptional(buildTextSchema()),
    phone: buildPhoneSchema(phoneCountry),
    email: makeOptional(emailSchema),
    siteAddress: makeOptional(buildTextSchema()),
  });
}
