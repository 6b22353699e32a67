import { getFieldLabel, IMPORT_FIELDS, PRICE_BASIS_LABELS } from '../../domain/catalogue/importFields.js';
import { formatPriceListSummary } from '../../domain/catalogue/priceLists.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';
import { Card, OptionSheet, PickerField, SegmentedControl, useOpenSheet } from '../ui/index.js';
import { ImportColumnsSheet } from './ImportColumnsSheet.js';

const NO_PRICES_OPTION = { value: null, label: 'Don’t import prices' };

/** priceListId is undefined until the admin chooses, and null for no prices. onChange receives the changed options. */
export function ImportOptionsCard({
  preview: { columns, columnMapping, priceBasis },
  priceListId,
  onChange,
}) {
  const openSheet = useOpenSheet();
  const { currentDate } = useSession();
  const priceListOptions = [
    ...usePriceLists().priceLists.map((priceList) => ({
      value: priceList.id,
      label: priceList.name,
      description: formatPriceListSummary(priceList, currentDate),
    })),
    NO_PRICES_OPTION,
  ];
  const mappedLabels = Object.keys(IMPORT_FIELDS)
    .filter((field) => columnMapping[field] !== null)
    .map(getFieldLabel);
  const hasEveryColumn = mappedLabels.length === Object.keys(IMPORT_FIELDS).length;

  async function changeColumns() {
    const correctedMapping = await openSheet(ImportColumnsSheet, { columns, columnMapping });
    if (!correctedMapping) return;
    // Another price column may have another basis, which the server reads from its header.
    onChange({
      columnMapping: correctedMapping,
      priceBasis: correctedMapping.price === columnMapping.price ? priceBasis : null,
    });
  }

  async function changePriceList() {
    const chosenId = await openSheet(OptionSheet, {
      title: 'Prices go to',
      options: priceListOptions,
      selectedValue: priceListId,
    });
    if (chosenId !== undefined) onChange({ priceListId: chosenId });
  }

  return (
    <Card gap="sm">
      <PickerField
        label="Columns found"
        valueLabel={hasEveryColumn ? `All ${mappedLabels.length}` : mappedLabels.join(', ')}
        icon="chevron-down"
        onPress={changeColumns}
      />
      {columnMapping.price !== null && (
        <>
          <PickerField
            label="Prices go to"
            valueLabel={priceListOptions.find(({ value }) => value === priceListId)?.label}
            placeholder="Choose a price list"
            icon="chevron-down"
            onPress={changePriceList}
          />
          <SegmentedControl
            label="Prices in the file are"
            labelsByValue={PRICE_BASIS_LABELS}
            value={priceBasis}
            onChange={(basis) => onChange({ priceBasis: basis })}
          />
        </>
      )}
    </Card>
  );
}
