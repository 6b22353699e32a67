import { useState } from 'react';
import { splitIntoChunks } from '../../domain/common/arrays.js';
import { IMPORT_BATCH_SIZE } from '../../domain/common/limits.js';
import { UserError } from '../../domain/common/UserError.js';
import { useBatchWrite } from '../../hooks/useBatchWrite.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useApplyImportMutation, usePreviewImportQuery } from '../../store/adminApi.js';

const OUTDATED_PREVIEW_MESSAGE = 'Products or prices have changed. Check the new preview, then import again.';

/** options is null until a file is chosen. Nothing is written before applyChanges(). */
export function useImport() {
  const { priceLists } = usePriceLists();
  const [chosenOptions, setChosenOptions] = useState(null);
  // With several lists a default could overwrite the wrong one, so the admin must choose.
  const onlyPriceListId = priceLists.length === 1 ? priceLists[0].id : undefined;
  const options = chosenOptions && { priceListId: onlyPriceListId, ...chosenOptions };
  const priceListId = options?.priceListId ?? null;
  const previewQuery = usePreviewImportQuery({ ...options, priceListId }, { skip: options === null });
  const [applyImport] = useApplyImportMutation();
  const { progress, writeAll } = useBatchWrite(sendBatch);

  async function sendBatch(products, previousResult) {
    const expectedPriceListVersion = (previousResult ?? previewQuery.currentData).priceListVersion;
    const { data, error } = await applyImport({ products, priceListId, expectedPriceListVersion });
    if (error?.code === 'stale-version') throw new UserError(error.message, OUTDATED_PREVIEW_MESSAGE);
    if (error) throw error;
    return data;
  }

  const selectFile = (pickedFile) =>
    setChosenOptions({ pickedFile, columnMapping: null, priceBasis: null, defaultBrand: null, answers: [] });

  async function applyChanges() {
    const products = previewQuery.currentData.changes.map(({ product }) => product);
    await writeAll(splitIntoChunks(products, IMPORT_BATCH_SIZE));
  }

  const changeOptions = (changes) => setChosenOptions((current) => ({ ...current, ...changes }));
  return { options, previewQuery, progress, selectFile, changeOptions, applyChanges };
}
