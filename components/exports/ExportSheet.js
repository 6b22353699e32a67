import { useState } from 'react';
import { isSuperAdmin } from '../../domain/company/roles.js';
import { formatPeriod } from '../../domain/orders/periods.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';
import { useExportWorkbookMutation } from '../../store/exportApi.js';
import { OwnerName } from '../account/OwnerName.js';
import { usePickPeriod } from '../forms/usePickPeriod.js';
import { useFileActions } from '../media/useFileActions.js';
import {
  Button,
  OptionSheet,
  PickerField,
  SecondaryText,
  Sheet,
  Text,
  useCommands,
  useOpenSheet,
} from '../ui/index.js';

const DESCRIPTIONS_BY_KIND = {
  orders: 'Every order confirmed in the period, with a sheet each for orders, lines and payments.',
  quotes: 'Every quote created in the period, whatever its status.',
  leads: 'Every lead, whatever its status, with its contact details.',
  figures: 'The whole financial year by month, with a sheet for each panel.',
  products: 'Every product with one list’s prices. You can edit the file and import it again.',
};

function PeriodField({ period, onChange, ...fieldProps }) {
  const { currentDate } = useSession();
  const pickPeriod = usePickPeriod();

  async function changePeriod() {
    const result = await pickPeriod(period);
    if (result) onChange(result.period);
  }

  return (
    <PickerField
      label="Period"
      valueLabel={formatPeriod(period, currentDate)}
      icon="chevron-down"
      onPress={changePeriod}
      {...fieldProps}
    />
  );
}

function OwnerScope({ ownerId }) {
  const { user } = useSession();
  if (!isSuperAdmin(user)) return null;
  if (ownerId !== null && ownerId !== user.id) return <OwnerName ownerId={ownerId} />;
  return <SecondaryText>{ownerId === null ? 'Everyone’s records' : 'Your own records'}</SecondaryText>;
}

/** renderFields(isPending) returns the fields that edit filters. */
function WorkbookSheet({ kind, filters, renderFields }) {
  const { shareFile, saveFile } = useFileActions();
  const [exportWorkbook, { isLoading }] = useExportWorkbookMutation();
  const createFile = () => exportWorkbook({ kind, ...filters }).unwrap();
  const { commands, pendingName, errorMessage } = useCommands(
    { shareWorkbook: () => createFile().then(shareFile), saveWorkbook: () => createFile().then(saveFile) },
    { resetKey: JSON.stringify(filters) },
  );

  const footer = (
    <>
      <Button
        label="Save to files"
        icon="download"
        variant="tinted"
        fill
        isLoading={pendingName === 'saveWorkbook'}
        onPress={commands.saveWorkbook}
      />
      <Button
        label="Share"
        icon="share-2"
        fill
        isLoading={pendingName === 'shareWorkbook'}
        onPress={commands.shareWorkbook}
      />
    </>
  );

  return (
    <Sheet
      title={`Export ${kind}`}
      subtitle={isLoading ? 'Building the workbook…' : 'As an Excel workbook'}
      footer={footer}
      errorMessage={errorMessage}
    >
      <Text color="secondaryText">{DESCRIPTIONS_BY_KIND[kind]}</Text>
      {'ownerId' in filters && <OwnerScope ownerId={filters.ownerId} />}
      {renderFields?.(pendingName !== null)}
    </Sheet>
  );
}

function PeriodExportSheet({ kind, ownerId, period: initialPeriod = null }) {
  const [period, setPeriod] = useState(initialPeriod);
  const renderFields = (isPending) => (
    <PeriodField period={period} onChange={setPeriod} disabled={isPending} />
  );
  return <WorkbookSheet kind={kind} filters={{ ownerId, period }} renderFields={renderFields} />;
}

function ProductExportSheet() {
  const openSheet = useOpenSheet();
  const { priceLists, selectedPriceList } = usePriceLists();
  const [chosenFilters, setChosenFilters] = useState({});
  const { priceListId = selectedPriceList?.id ?? null } = chosenFilters;
  const options = [
    ...priceLists.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'No prices' },
  ];

  async function changePriceList() {
    const chosenId = await openSheet(OptionSheet, {
      title: 'Price list',
      options,
      selectedValue: priceListId,
    });
    if (chosenId !== undefined) setChosenFilters({ priceListId: chosenId });
  }

  const renderFields = (isPending) => (
    <PickerField
      label="Price list"
      valueLabel={options.find(({ value }) => value === priceListId).label}
      icon="chevron-down"
      disabled={isPending}
      onPress={changePriceList}
    />
  );
  return <WorkbookSheet kind="products" filters={{ priceListId }} renderFields={renderFields} />;
}

/**
 * kind is a key of DESCRIPTIONS_BY_KIND. Figures take fy and currency. Leads, quotes and orders take
 * ownerId, which is null for everyone's. The last two also take an initial period.
 */
export function ExportSheet({ kind, ownerId, period, fy, currency }) {
  if (kind === 'products') return <ProductExportSheet />;
  if (kind === 'figures') return <WorkbookSheet kind={kind} filters={{ fy, currency }} />;
  if (kind === 'leads') return <WorkbookSheet kind={kind} filters={{ ownerId }} />;
  return <PeriodExportSheet kind={kind} ownerId={ownerId} period={period} />;
}
