import { object, string } from 'yup';
import {
  buildPhoneSchema,
  buildRequiredTextSchema,
  buildTextSchema,
  emailSchema,
  makeOptional,
} from '../common/fields.js';
import { MAX_NOTE_LENGTH } from '../common/limits.js';

export function buildLeadSchema({ phoneCountry }) {
  return object({
    name: buildRequiredTextSchema('Enter the client’s name'),
    company: makeOptional(buildTextSchema()),
    phone: buildPhoneSchema(phoneCountry),
    email: makeOptional(emailSchema),
    siteAddress: makeOptional(buildTextSchema()),
  });
}

const taskTitleSchema = buildRequiredTextSchema('Enter what to do');

export const taskSchema = object({ title: taskTitleSchema });

/** title belongs to the optional follow-up task. */
export const activitySchema = object({
  notes: buildTextSchema(MAX_NOTE_LENGTH),
  outcome: makeOptional(buildTextSchema()),
  title: string().when('hasFollowUp', { is: true, then: () => taskTitleSchema }),
});
