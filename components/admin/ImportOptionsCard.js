import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { IMPORT_FIELDS, PRICE_BASIS_LABELS } from '../../domain/catalogue/importFields.js';
import { formatPriceListSummary } from '../../domain/catalogue/priceLists.js';
import { buildRequiredTextSchema } from '../../domain/common/fields.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';
import { ImportColumnsField, listColumnOptions } from '../imports/ImportColumnsSheet.js';
import { createFormResolver } from '../forms/createFormResolver.js';
import {
  Card,
  FormSheet,
  listOptions,
  OptionSheet,
  PickerField,
  TextField,
  useOpenSheet,
} from '../ui/index.js';
import { useCreatePriceList } from './PriceListDetailsSheet.js';

const NO_PRICES_OPTION = { value: null, label: 'Don’t import prices' };
// No document ID contains a slash.
const NEW_LIST_OPTION = { value: '/new', label: 'New price list' };

function PriceListField({ priceListId, onChange }) {
  const openSheet = useOpenSheet();
  const createPriceList = useCreatePriceList();
  const { currentDate } = useSession();
  const priceListOptions = usePriceLists().priceLists.map((priceList) => ({
    value: priceList.id,
    label: priceList.name,
    description: formatPriceListSummary(priceList, currentDate),
  }));
  const options = [...priceListOptions, NEW_LIST_OPTION, NO_PRICES_OPTION];

  async function changePriceList() {
    const value = await openSheet(OptionSheet, {
      title: 'Prices go to',
      options,
      selectedValue: priceListId,
    });
    const chosenId = value === NEW_LIST_OPTION.value ? (await createPriceList())?.id : value;
    if (chosenId !== undefined) onChange(chosenId);
  }

  return (
    <PickerField
      label="Prices go to"
      valueLabel={options.find(({ value }) => value === priceListId)?.label}
      placeholder="Choose a price list"
      icon="chevron-down"
      onPress={changePriceList}
    />
  );
}

/** Closes with { defaultBrand }. */
function BrandSheet({ defaultBrand, onClose }) {
  const form = useForm({
    defaultValues: { defaultBrand: defaultBrand ?? '' },
    resolver: createFormResolver(object({ defaultBrand: buildRequiredTextSchema('Enter a brand') })),
  });

  return (
    <FormSheet
      title="Brand"
      subtitle="For new products that name none"
      form={form}
      submitLabel="Use this brand"
      onSubmit={onClose}
    >
      <TextField form={form} name="defaultBrand" label="Brand" type="name" autoFocus />
    </FormSheet>
  );
}

/** options.priceListId is undefined until the admin chooses, and null for no prices. onChange receives changed options. */
export function ImportOptionsCard({ preview, options, onChange }) {
  const openSheet = useOpenSheet();
  const { columns, columnMapping, priceBasis, priceColumnChoices, needsBrand } = preview;
  const hasPrices = columnMapping.price !== null;

  function changeColumns(correctedMapping) {
    // Another price column may have another basis, which the server reads from its header.
    onChange({
      columnMapping: correctedMapping,
      priceBasis: correctedMapping.price === columnMapping.price ? options.priceBasis : null,
    });
  }

  async function choosePriceColumn() {
    const columnOptions = listColumnOptions(columns).filter(({ value }) =>
      priceColumnChoices.includes(value),
    );
    const price = await openSheet(OptionSheet, { title: 'Price column', options: columnOptions });
    if (price !== undefined) changeColumns({ ...columnMapping, price });
  }

  async function choosePriceBasis() {
    const basis = await openSheet(OptionSheet, {
      title: 'Prices in the file are',
      options: listOptions(PRICE_BASIS_LABELS),
      selectedValue: priceBasis,
    });
    if (basis) onChange({ priceBasis: basis });
  }

  async function chooseBrand() {
    const changes = await openSheet(BrandSheet, { defaultBrand: options.defaultBrand });
    if (changes) onChange(changes);
  }

  return (
    <Card gap="sm">
      <ImportColumnsField fields={IMPORT_FIELDS} preview={preview} onChange={changeColumns} />
      {!hasPrices && priceColumnChoices.length > 0 && (
        <PickerField label="Price column" icon="chevron-down" onPress={choosePriceColumn} />
      )}
      {needsBrand && (
        <PickerField
          label="Brand"
          valueLabel={options.defaultBrand}
          placeholder="Enter the sheet’s brand"
          icon="edit-2"
          onPress={chooseBrand}
        />
      )}
      {hasPrices && (
        <>
          <PriceListField
            priceListId={options.priceListId}
            onChange={(priceListId) => onChange({ priceListId })}
          />
          <PickerField
            label="Prices in the file are"
            valueLabel={PRICE_BASIS_LABELS[priceBasis]}
            icon="chevron-down"
            onPress={choosePriceBasis}
          />
        </>
      )}
    </Card>
  );
}
