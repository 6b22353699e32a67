import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { convertAreaToM2 } from '../../domain/quotes/area.js';
import { formatDecimalInput } from '../../domain/common/decimalInput.js';
import { calculateRoomArea } from '../../domain/quotes/roomMeasurement.js';
import { castIfValid } from '../../domain/common/fields.js';
import { buildQuoteLineSchema } from '../../domain/quotes/quoteSchemas.js';
import { useSession } from '../../hooks/useSession.js';

const SIDE_FIELD_NAMES = ['length', 'lengthInches', 'width', 'widthInches'];

export function buildSurfaceInput(kind) {
  return { kind, length: '', lengthInches: '', width: '', widthInches: '', count: '1' };
}

function formatSurfaceInput(surface, locale) {
  const sideEntries = SIDE_FIELD_NAMES.map((name) => [name, formatDecimalInput(surface[name], locale)]);
  return { ...surface, ...Object.fromEntries(sideEntries) };
}

function buildInput(line, { areaUnit, locale }) {
  const { unit, area, surfaces } = line.measurement ?? { unit: areaUnit, area: '', surfaces: [] };
  const isMeasured = surfaces.length > 0;

  return {
    roomName: line.roomName,
    unit,
    isMeasured,
    area: isMeasured ? '' : formatDecimalInput(area, locale),
    surfaces: isMeasured
      ? surfaces.map((surface) => formatSurfaceInput(surface, locale))
      : [buildSurfaceInput('floor')],
    wastePct: formatDecimalInput(line.wastePct, locale),
    discountPct: formatDecimalInput(line.discountPct, locale),
  };
}

function applyValues(line, values) {
  const { roomName, unit, surfaces, wastePct, discountPct } = values;
  const area = values.isMeasured ? calculateRoomArea(surfaces, unit) : values.area;
  const areaM2 = convertAreaToM2(area, unit);
  return { ...line, roomName, measurement: { unit, area, surfaces }, areaM2, wastePct, discountPct };
}

/** measuredLine is null until the area and waste are valid, and pricedLine until the discount is too. */
export function useQuoteLineForm(line, overallDiscountPct) {
  const { user, company } = useSession();
  const schema = useMemo(
    () => buildQuoteLineSchema({ role: user.role, locale: company.locale, overallDiscountPct }),
    [user, company, overallDiscountPct],
  );
  const form = useForm({
    defaultValues: buildInput(line, company),
    resolver: yupResolver(schema),
    mode: 'onChange',
  });
  const input = useWatch({ control: form.control });

  function previewLine(lineInput) {
    const values = castIfValid(schema, lineInput);
    return values && applyValues(line, values);
  }

  const pricedLine = previewLine(input);
  const measuredLine = pricedLine ?? previewLine({ ...input, discountPct: '0' });
  return { form, input, measuredLine, pricedLine, buildEditedLine: (values) => applyValues(line, values) };
}
