import { useForm } from 'react-hook-form';
import { formatDecimalInput } from '../../domain/common/decimalInput.js';
import { generateId } from '../../domain/common/ids.js';
import { AREA_UNIT_LABELS } from '../../domain/quotes/area.js';
import { buildExtraPresetSchema } from '../../domain/quotes/extraSchemas.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';
import { ExtraUnitField } from '../quotes/extras/ExtraUnitField.js';
import { createFormResolver } from '../forms/createFormResolver.js';
import {
  FormSheet,
  IconButton,
  listOptions,
  OptionField,
  Row,
  SecondaryText,
  TextField,
} from '../ui/index.js';
import { CurrencyField } from './CurrencyField.js';

function buildInput(preset, { locale, areaUnit, currency }) {
  return {
    id: preset?.id ?? generateId(),
    name: preset?.name ?? '',
    unit: preset?.unit ?? '',
    rate: formatDecimalInput(preset?.rate ?? '', locale),
    currency: preset?.currency ?? currency,
    coverage: {
      area: formatDecimalInput(preset?.coverage?.area ?? '', locale),
      unit: preset?.coverage?.unit ?? areaUnit,
    },
  };
}

/** Edits preset, or a new one if it is null. Closes with { action: 'save', preset } or { action: 'remove' }. */
export function ExtraPresetSheet({ preset, otherNames, onClose }) {
  const { company } = useSession();
  const currency = usePriceLists().selectedPriceList?.currency ?? '';
  const schema = buildExtraPresetSchema(company);
  const form = useForm({
    defaultValues: buildInput(preset, { ...company, currency }),
    resolver: createFormResolver(
      schema.shape({ name: schema.fields.name.notOneOf(otherNames, 'Another item has this name') }),
    ),
  });

  return (
    <FormSheet
      title={preset ? 'Edit preset item' : 'New preset item'}
      headerAction={
        preset && (
          <IconButton icon="trash-2" label="Remove preset" onPress={() => onClose({ action: 'remove' })} />
        )
      }
      form={form}
      submitLabel="Done"
      onSubmit={(values) => onClose({ action: 'save', preset: values })}
    >
      <TextField form={form} name="name" label="Item" placeholder="Tile adhesive" nextFieldName="unit" />
      <ExtraUnitField form={form} />
      <Row align="flex-start">
        <TextField form={form} name="rate" label="Rate for one" type="decimal" placeholder="Optional" fill />
        <CurrencyField form={form} name="currency" fill />
      </Row>
      <Row align="flex-start">
        <TextField
          form={form}
          name="coverage.area"
          label="One covers"
          type="decimal"
          placeholder="Optional"
          fill
        />
        <OptionField
          form={form}
          name="coverage.unit"
          label="Measured in"
          options={listOptions(AREA_UNIT_LABELS)}
          fill
        />
      </Row>
      <SecondaryText>With the area that one covers, a quote suggests the quantity.</SecondaryText>
    </FormSheet>
  );
}
