import { useForm, useWatch } from 'react-hook-form';
import { searchCatalogue } from '../../domain/catalogue/catalogueSearch.js';
import { buildPriceFilterSchema } from '../../domain/catalogue/priceFilterSchema.js';
import { findRateRange } from '../../domain/catalogue/priceIndex.js';
import { formatDecimalInput } from '../../domain/common/decimalInput.js';
import { castIfValid } from '../../domain/common/fields.js';
import { formatCount, formatPrice } from '../../domain/common/formatting.js';
import { AREA_UNIT_LABELS } from '../../domain/quotes/area.js';
import { useSession } from '../../hooks/useSession.js';
import { createFormResolver } from '../forms/createFormResolver.js';
import { Button, FormSheet, Row, TextField } from '../ui/index.js';

/** At least one of min and max is not null. */
export function formatRateRange({ min, max }, { priceList, areaUnit }, locale) {
  const formatRate = (rate) => formatPrice(rate, priceList.currency, locale);
  const unitSuffix = ` / ${AREA_UNIT_LABELS[areaUnit]}`;
  if (min === null) return `Up to ${formatRate(max)}${unitSuffix}`;
  if (max === null) return `From ${formatRate(min)}${unitSuffix}`;
  return `${formatRate(min)} – ${formatRate(max)}${unitSuffix}`;
}

/** Sets filters.price, a range of the rate per search.areaUnit, through onChange(filters). */
export function PriceFilterSheet({ catalogueIndex, search, onChange, onClose }) {
  const { locale } = useSession().company;
  const { filters, priceList, areaUnit } = search;
  const schema = buildPriceFilterSchema(locale);
  const formatBound = (name) => formatDecimalInput(filters.price?.[name] ?? '', locale);
  const form = useForm({
    defaultValues: { min: formatBound('min'), max: formatBound('max') },
    resolver: createFormResolver(schema),
  });
  const typedRange = castIfValid(schema, useWatch({ control: form.control }));
  const buildFilters = (range) => ({
    ...filters,
    price: range.min === null && range.max === null ? null : range,
  });
  const products =
    typedRange && searchCatalogue(catalogueIndex, { ...search, filters: buildFilters(typedRange) }).products;
  const listRange = findRateRange(catalogueIndex, search);
  const fieldProps = {
    form,
    type: 'decimal',
    placeholder: 'Any',
    unit: `/ ${AREA_UNIT_LABELS[areaUnit]}`,
    fill: true,
  };

  function applyRange(range) {
    onChange(buildFilters(range));
    onClose();
  }

  return (
    <FormSheet
      title="Price"
      subtitle={listRange ? formatRateRange(listRange, search, locale) : `No prices in ${priceList.name}`}
      headerAction={
        filters.price && (
          <Button label="Clear" variant="text" onPress={() => applyRange({ min: null, max: null })} />
        )
      }
      form={form}
      submitLabel={products ? `Show ${formatCount(products.length, 'product')}` : 'Show products'}
      onSubmit={applyRange}
    >
      <Row align="flex-start">
        <TextField name="min" label="Lowest rate" nextFieldName="max" {...fieldProps} />
        <TextField name="max" label="Highest rate" {...fieldProps} />
      </Row>
    </FormSheet>
  );
}
