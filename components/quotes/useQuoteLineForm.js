import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { convertAreaToM2 } from '../../domain/area.js';
import { formatDecimalInput } from '../../domain/decimalInput.js';
import { castIfValid } from '../../domain/schemas/fields.js';
import { buildQuoteLineSchema } from '../../domain/schemas/quoteSchemas.js';
import { useSession } from '../../hooks/useSession.js';

function buildInput(line, { areaUnit, locale }) {
  return {
    roomName: line.roomName,
    unit: line.measurement?.unit ?? areaUnit,
    area: formatDecimalInput(line.measurement?.area ?? '', locale),
    wastePct: formatDecimalInput(line.wastePct, locale),
    discountPct: formatDecimalInput(line.discountPct, locale),
  };
}

function applyValues(line, { roomName, unit, area, wastePct, discountPct }) {
  return {
    ...line,
    roomName,
    measurement: { unit, area },
    areaM2: convertAreaToM2(area, unit),
    wastePct,
    discountPct,
  };
}

/** measuredLine is null until the area and waste are valid, and pricedLine until the discount is too. */
export function useQuoteLineForm(line) {
  const { user, company } = useSession();
  const schema = useMemo(
    () => buildQuoteLineSchema({ role: user.role, locale: company.locale }),
    [user, company],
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
