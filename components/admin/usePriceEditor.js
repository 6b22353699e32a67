import { useMemo, useState } from 'react';
import { adjustPrices, diffPrices, replacePrice } from '../../domain/catalogue/priceChanges.js';
import { buildAdjustmentSchema, buildPriceSchema } from '../../domain/catalogue/priceListSchemas.js';
import { useSavePriceListMutation } from '../../store/adminApi.js';
import { DecimalSheet } from '../forms/DecimalSheet.js';
import { useOpenSheet, useShowToast } from '../ui/index.js';

/** The edited copy of priceList's prices. Only the changed ones are saved, so other admins' edits survive. */
export function usePriceEditor({ id, name, currency, validFrom, validTo, prices: initialPrices }) {
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const [savePriceList] = useSavePriceListMutation();
  const [savedPrices, setSavedPrices] = useState(initialPrices);
  const [prices, setPrices] = useState(initialPrices);
  const priceChanges = useMemo(() => diffPrices(savedPrices, prices), [savedPrices, prices]);

  async function editPrice(product) {
    const result = await openSheet(DecimalSheet, {
      title: product.name,
      subtitle: product.code,
      label: 'Price per box',
      placeholder: 'No price',
      unit: currency,
      initialValue: prices[product.id],
      buildSchema: buildPriceSchema,
    });
    if (result) setPrices((current) => replacePrice(current, product.id, result.value));
  }

  /** sign is '+' or '-'. */
  async function adjustAll(title, sign) {
    const result = await openSheet(DecimalSheet, {
      title,
      label: 'Percentage',
      unit: '%',
      buildSchema: buildAdjustmentSchema,
    });
    if (result) setPrices((current) => adjustPrices(current, `${sign}${result.value}`));
  }

  async function savePrices() {
    await savePriceList({ id, name, currency, validFrom, validTo, priceChanges }).unwrap();
    setSavedPrices(prices);
    showToast({ message: 'Prices saved' });
  }

  return { prices, priceChanges, editPrice, adjustAll, savePrices };
}
