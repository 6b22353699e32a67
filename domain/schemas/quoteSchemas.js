import { object, string } from 'yup';
import { convertAreaToM2 } from '../area.js';
import { formatArea } from '../formatting.js';
import { MAX_AREA_M2, MAX_WASTE_PCT } from '../limits.js';
import { getDiscountLimitPct } from '../roles.js';
import { Decimal } from '../decimal.js';
import { buildDecimalSchema, buildPercentSchema, buildTextSchema } from './fields.js';

function buildDiscountSchema({ role, locale }) {
  const maxPct = getDiscountLimitPct(role);
  return buildPercentSchema({ locale, maxPct, limitMessage: `Your discount limit is ${maxPct}%` });
}

function findAreaError(areaM2, locale) {
  if (!new Decimal(areaM2).greaterThan(0)) return 'Area must be more than 0';
  const isTooLarge = new Decimal(areaM2).greaterThan(MAX_AREA_M2);
  return isTooLarge ? `The limit is ${formatArea(MAX_AREA_M2, 'm2', locale)}` : null;
}

function buildAreaSchema(unit, locale) {
  return buildDecimalSchema({
    locale,
    maxDecimalPlaces: 4,
    requiredMessage: 'Enter the area',
    findRangeError: (area) => findAreaError(convertAreaToM2(area, unit), locale),
  });
}

export function buildQuoteLineSchema({ role, locale }) {
  return object({
    roomName: buildTextSchema(),
    unit: string(),
    area: string().when('unit', ([unit]) => buildAreaSchema(unit, locale)),
    wastePct: buildPercentSchema({
      locale,
      maxPct: MAX_WASTE_PCT,
      limitMessage: `The limit is ${MAX_WASTE_PCT}%`,
    }),
    discountPct: buildDiscountSchema({ role, locale }),
  });
}

export function buildQuoteSchema({ role, locale }) {
  return object({
    leadId: string().required('Choose a client'),
    siteName: buildTextSchema(),
    discountPct: buildDiscountSchema({ role, locale }),
  });
}
