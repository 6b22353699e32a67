import { useForm, useWatch } from 'react-hook-form';
import { pickChanges } from '../../domain/common/changes.js';
import { formatDecimalInput } from '../../domain/common/decimalInput.js';
import { castIfValid } from '../../domain/common/fields.js';
import { buildQuoteLineSchema, findMeasuredLine } from '../../domain/quotes/lineSchemas.js';
import { resolveNetRate } from '../../domain/quotes/negotiation.js';
import { roundDiscount } from '../../domain/quotes/pricing.js';
import { applyQuantity, buildQuantityInput } from '../../domain/quotes/quantityInput.js';
import { useAreaUnit } from '../../hooks/useAreaUnit.js';
import { useSession } from '../../hooks/useSession.js';
import { createFormResolver } from '../forms/createFormResolver.js';

export const trimZeroFraction = (amount) => amount.replace(/\.00$/, '');

function buildInput(line, { areaUnit, locale }) {
  const { roomName, discountPct, netRate } = line;

  return {
    ...buildQuantityInput(line, { areaUnit, locale }),
    roomName,
    priceField: netRate ? 'netRate' : 'discountPct',
    discountPct: formatDecimalInput(roundDiscount(discountPct), locale),
    netRate: netRate ? formatDecimalInput(trimZeroFraction(netRate.amount), locale) : '',
    // Until it is chosen, the rate's unit follows the quantity's.
    rateUnit: netRate?.unit ?? null,
  };
}

function applyValues(values, options) {
  const line = { ...applyQuantity(options.line, values), roomName: values.roomName };
  if (values.priceField === 'netRate') {
    return { ...line, ...resolveNetRate(line, { amount: values.netRate, unit: values.rateUnit }, options) };
  }
  const isDiscountEdited = values.discountPct !== roundDiscount(line.discountPct) || line.netRate !== null;
  return { ...line, netRate: null, discountPct: isDiscountEdited ? values.discountPct : line.discountPct };
}

/** measuredLine is null until the quantity is valid, and pricedLine until the price is too. */
export function useQuoteLineForm(line, { currency, overallDiscountPct }) {
  const { user, company } = useSession();
  const { areaUnit } = useAreaUnit();
  const options = { line, currency, overallDiscountPct, role: user.role, locale: company.locale };
  const schema = buildQuoteLineSchema(options);
  const form = useForm({
    defaultValues: buildInput(line, { areaUnit, locale: company.locale }),
    resolver: createFormResolver(schema),
    mode: 'onChange',
  });
  const input = useWatch({ control: form.control });
  const values = castIfValid(schema, input);

  function updateInput(fields) {
    for (const [name, value] of Object.entries(pickChanges(form.getValues(), fields))) {
      form.setValue(name, value, { shouldDirty: true });
    }
  }

  return {
    form,
    input,
    updateInput,
    measuredLine: findMeasuredLine(input, options),
    pricedLine: values && applyValues(values, options),
    buildEditedLine: (submittedValues) => applyValues(submittedValues, options),
  };
}
