import { boolean, lazy, object, string } from 'yup';
import { buildPercentSchema, buildTextSchema, makeOptional } from '../common/fields.js';
import { MAX_NOTE_LENGTH, MAX_WASTE_PCT } from '../common/limits.js';
import { getDiscountLimitPct } from '../company/roles.js';
import { buildAreaSchema, buildConstantSchema, buildSurfacesSchema } from './measurementSchemas.js';

function buildDiscountSchema({ role, locale }) {
  const maxPct = getDiscountLimitPct(role);
  return buildPercentSchema({ locale, maxPct, limitMessage: `Your discount limit is ${maxPct}%` });
}

/** The input gives either a typed area or, with isMeasured, surfaces. */
export function buildQuoteLineSchema({ role, locale }) {
  return lazy(({ unit, isMeasured }) =>
    object({
      roomName: buildTextSchema(),
      unit: string(),
      isMeasured: boolean(),
      area: isMeasured ? buildConstantSchema(null) : buildAreaSchema({ unit, locale }),
      surfaces: isMeasured ? buildSurfacesSchema({ unit, locale }) : buildConstantSchema([]),
      wastePct: buildPercentSchema({ locale, maxPct: MAX_WASTE_PCT }),
      discountPct: buildDiscountSchema({ role, locale }),
    }),
  );
}

export function buildQuoteSchema({ role, locale }) {
  return object({
    leadId: string().required('Choose a client'),
    siteName: buildTextSchema(),
    discountPct: buildDiscountSchema({ role, locale }),
  });
}

export const rejectionSchema = object({ reason: makeOptional(buildTextSchema(MAX_NOTE_LENGTH)) });
