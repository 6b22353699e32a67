import { isSupportedCountry } from 'libphonenumber-js/min';
import { array, boolean, object, string } from 'yup';
import {
  buildFieldTest,
  buildPercentSchema,
  buildPositiveIntegerSchema,
  buildRequiredTextSchema,
  buildTextSchema,
  emailSchema,
  makeOptional,
} from '../common/fields.js';
import {
  MAX_EXTRA_COUNT,
  MAX_LIST_ITEM_COUNT,
  MAX_LOSS_REASON_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TAX_RATE_PCT,
  MAX_VALIDITY_DAY_COUNT,
} from '../common/limits.js';
import { cleanText } from '../common/textInput.js';
import { AREA_UNIT_LABELS } from '../quotes/area.js';
import { buildExtraPresetSchema } from '../quotes/extraSchemas.js';

function splitDistinctLines(text) {
  const lines = cleanText(text).split('\n').map(cleanText);
  return [...new Set(lines.filter(Boolean))];
}

const nameSchema = buildRequiredTextSchema().strict();

// The names are tested on the array, because a text field cannot show the error of an element.
const nameListSchema = array()
  .transform((_, text) => splitDistinctLines(text))
  .required()
  .max(MAX_LIST_ITEM_COUNT, `Use ${MAX_LIST_ITEM_COUNT} lines or fewer`)
  .test('names', `Use ${MAX_NAME_LENGTH} characters or fewer on each line`, (names) =>
    names.every((name) => nameSchema.isValidSync(name)),
  );

const countrySchema = string()
  .required('Choose a country')
  .test(buildFieldTest('country', (country) => isSupportedCountry(country), 'This country isn’t known.'));

export function buildCompanySchema({ locale }) {
  const noteSchema = buildTextSchema(MAX_NOTE_LENGTH);

  return object({
    name: buildRequiredTextSchema('Enter the company’s name'),
    address: noteSchema,
    phone: buildTextSchema(),
    email: emailSchema,
    taxId: buildTextSchema(),
    bankDetails: noteSchema,
    quoteTerms: noteSchema,
    taxNote: noteSchema,
    taxLabel: makeOptional(buildTextSchema()),
    taxRatePct: buildPercentSchema({ locale, maxPct: MAX_TAX_RATE_PCT, emptyValue: null }),
    isRoundOffEnabled: boolean().required(),
    // Strict, because a preset's own form has cast it, and a second cast could read 1.125 as 1125.
    extraPresets: array(buildExtraPresetSchema({ locale })).required().max(MAX_EXTRA_COUNT).strict(),
    defaultValidityDays: buildPositiveIntegerSchema({
      locale,
      maxValue: MAX_VALIDITY_DAY_COUNT,
      rangeMessage: `Enter 1 to ${MAX_VALIDITY_DAY_COUNT}`,
    }),
    areaUnit: string().required().oneOf(Object.keys(AREA_UNIT_LABELS)),
    phoneCountry: countrySchema,
    regions: nameListSchema,
    channels: nameListSchema,
    leadSources: nameListSchema,
    lossReasons: nameListSchema.max(MAX_LOSS_REASON_COUNT, `Use ${MAX_LOSS_REASON_COUNT} lines or fewer`),
  });
}
