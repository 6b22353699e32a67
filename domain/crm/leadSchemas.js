import { object, string } from 'yup';
import { MAX_NOTE_LENGTH } from '../common/limits.js';
import { normalizePhoneNumber } from '../common/phoneNumbers.js';
import { buildTextSchema, emailSchema, makeOptional } from '../common/fields.js';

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

const taskTitleSchema = buildTextSchema().required('Enter what to do');

export const taskSchema = object({ title: taskTitleSchema });

/** title belongs to the optional follow-up task. */
export const activitySchema = object({
  notes: buildTextSchema(MAX_NOTE_LENGTH),
  outcome: makeOptional(buildTextSchema()),
  title: string().when('hasFollowUp', { is: true, then: () => taskTitleSchema }),
});
