import { useState } from 'react';
import { splitIntoChunks } from '../../domain/common/arrays.js';
import { IMPORT_BATCH_SIZE, MAX_IMPORT_SIZE_BYTES } from '../../domain/common/limits.js';
import { UserError } from '../../domain/common/UserError.js';
import { validateFileSize } from '../../domain/media/attachments.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useServices } from '../../hooks/useServices.js';
import { useApplyImportMutation, usePreviewImportQuery } from '../../store/adminApi.js';
import { useBatchWrite } from './useBatchWrite.js';

const OUTDATED_PREVIEW_MESSAGE = 'Products or prices have changed. Check the new preview, then import again.';

/** options is null until a file is chosen. Nothing is written before applyChanges(). */
export function useImport() {
  const { pickers } = useServices().device;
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

  async function chooseFile() {
    // Providers report CSV files under many MIME types, so the server decides what it can read.
    const [pickedFile] = await pickers.pickFiles({ mimeTypes: ['*/*'], isMultiple: false });
    if (!pickedFile) return;
    const sizeError = validateFileSize(pickedFile, MAX_IMPORT_SIZE_BYTES);
    if (sizeError) {
      throw new UserError(
        `sizeBytes ${pickedFile.sizeBytes} exceeds MAX_IMPORT_SIZE_BYTES ${MAX_IMPORT_SIZE_BYTES}`,
        sizeError,
      );
    }
    setChosenOptions({ pickedFile, columnMapping: null, priceBasis: null });
  }

  async function applyChanges() {
    const { changes, columnMapping } = previewQuery.currentData;
    if (columnMapping.price !== null && options.priceListId === undefined) {
      throw new UserError(
        'options.priceListId is not chosen',
        'Choose the price list that the prices go to.',
      );
    }
    const products = changes.map(({ product }) => product);
    await writeAll(splitIntoChunks(products, IMPORT_BATCH_SIZE));
  }

  const changeOptions = (changes) => setChosenOptions((current) => ({ ...current, ...changes }));
  return { options, previewQuery, progress, chooseFile, changeOptions, applyChanges };
}
