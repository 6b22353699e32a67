import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { formatDecimalInput } from '../../../domain/common/decimalInput.js';
import { castIfValid } from '../../../domain/common/fields.js';
import { formatArea, formatCurrency, formatNumber, joinDetails } from '../../../domain/common/formatting.js';
import { generateId } from '../../../domain/common/ids.js';
import {
  calculateSuggestedQuantity,
  calculateTiledAreaM2,
  formatExtraQuantity,
} from '../../../domain/quotes/extras.js';
import { buildExtraSchema } from '../../../domain/quotes/extraSchemas.js';
import { calculateExtraAmount } from '../../../domain/quotes/pricing.js';
import { useSession } from '../../../hooks/useSession.js';
import { createFormResolver } from '../../forms/createFormResolver.js';
import {
  Button,
  Chip,
  ChipRow,
  FormSheet,
  IconButton,
  Row,
  SecondaryText,
  TextField,
} from '../../ui/index.js';
import { ExtraUnitField } from './ExtraUnitField.js';

const EMPTY_EXTRA = { name: '', quantity: '1', unit: '', rate: '' };

function buildInput({ name, quantity, unit, rate }, locale) {
  return {
    name,
    unit,
    quantity: formatDecimalInput(quantity, locale),
    rate: formatDecimalInput(rate, locale),
  };
}

function QuantitySuggestion({ preset, lines, quantityText, onAccept }) {
  const { locale } = useSession().company;
  const quantity = calculateSuggestedQuantity(preset, lines);
  if (quantity === null) return null;
  const area = formatArea(calculateTiledAreaM2(lines), lines[0].measurement.unit, locale);

  return (
    <Row>
      <SecondaryText fill>
        {`${area} of tiles need about ${formatExtraQuantity({ quantity, unit: preset.unit }, locale)}.`}
      </SecondaryText>
      {quantityText !== quantity && (
        <Button
          label={`Use ${formatNumber(quantity, locale)}`}
          variant="text"
          onPress={() => onAccept({ quantity })}
        />
      )}
    </Row>
  );
}

/** Edits extra, or a new one if it is null. Closes with { action: 'save', extra } or { action: 'remove' }. */
export function ExtraSheet({ extra, lines, currency, loadMessage, onClose }) {
  const { locale, extraPresets } = useSession().company;
  const schema = useMemo(() => buildExtraSchema({ locale }), [locale]);
  const form = useForm({
    defaultValues: { id: extra?.id ?? generateId(), ...buildInput(extra ?? EMPTY_EXTRA, locale) },
    resolver: createFormResolver(schema),
  });
  const input = useWatch({ control: form.control });
  const validExtra = castIfValid(schema, input);
  const selectedPreset = extraPresets.find(({ name }) => name === input.name);
  const amount = validExtra && formatCurrency(calculateExtraAmount(validExtra), currency, locale);

  function setFields(textsByName) {
    for (const [name, text] of Object.entries(textsByName)) form.setValue(name, text, { shouldDirty: true });
  }

  function applyPreset(preset) {
    const quantity = calculateSuggestedQuantity(preset, lines) ?? EMPTY_EXTRA.quantity;
    const rate = preset.currency === currency ? preset.rate : EMPTY_EXTRA.rate;
    setFields(buildInput({ ...preset, quantity, rate }, locale));
  }

  return (
    <FormSheet
      title={extra ? 'Edit item' : 'Add an item'}
      subtitle={loadMessage ?? 'Items take no discount'}
      headerAction={
        extra && (
          <IconButton icon="trash-2" label="Remove item" onPress={() => onClose({ action: 'remove' })} />
        )
      }
      form={form}
      submitLabel={joinDetails(extra ? 'Update item' : 'Add item', amount)}
      onSubmit={(values) => onClose({ action: 'save', extra: values })}
    >
      {!extra && extraPresets.length > 0 && (
        <ChipRow>
          {extraPresets.map((preset) => (
            <Chip
              key={preset.id}
              label={preset.name}
              isSelected={preset === selectedPreset}
              onPress={() => applyPreset(preset)}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        form={form}
        name="name"
        label="Item"
        placeholder="Adhesive, freight, laying…"
        nextFieldName="quantity"
      />
      <Row align="flex-start">
        <TextField form={form} name="quantity" label="Quantity" type="decimal" nextFieldName="unit" fill />
        <ExtraUnitField form={form} fill />
      </Row>
      {selectedPreset && (
        <QuantitySuggestion
          preset={selectedPreset}
          lines={lines}
          quantityText={input.quantity}
          onAccept={setFields}
        />
      )}
      <TextField form={form} name="rate" label="Rate for one" type="decimal" unit={currency} />
    </FormSheet>
  );
}
