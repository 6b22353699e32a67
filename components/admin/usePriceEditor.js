import { useMemo, useState } from 'react';
import { calculatePrices, diffPrices } from '../../domain/catalogue/priceChanges.js';
import {
  addAdjustment,
  addPriceChange,
  buildPriceSave,
  getPriceFieldProductId,
  NO_PRICE_EDITS,
  removeSavedEdits,
} from '../../domain/catalogue/priceEdits.js';
import { buildPriceSchema } from '../../domain/catalogue/priceListSchemas.js';
import { formatCount, formatCurrency, joinDetails } from '../../domain/common/formatting.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { useSession } from '../../hooks/useSession.js';
import { useSavePricesMutation } from '../../store/adminApi.js';
import { DecimalSheet } from '../forms/DecimalSheet.js';
import { useConflictResolution, useOpenSheet, useShowToast } from '../ui/index.js';
import { PriceAdjustmentSheet } from './PriceAdjustmentSheet.js';

/** prices are priceList's with the unsaved edits applied, and changedPrices are those that differ from its own. */
export function usePriceEditor(priceList) {
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { locale } = useSession().company;
  const productsById = useProductsById();
  const [sendPrices] = useSavePricesMutation();
  const [edits, setEdits] = useState(NO_PRICE_EDITS);
  const prices = useMemo(() => calculatePrices(priceList, edits), [priceList, edits]);
  const changedPrices = useMemo(() => diffPrices(priceList.prices, prices), [priceList, prices]);

  function getConflictField(fieldName) {
    const product = productsById.get(getPriceFieldProductId(fieldName));
    const formatValue = (unitPrice, { currency }) => formatCurrency(unitPrice, currency, locale);
    return product && { label: joinDetails(product.name, product.code), formatValue };
  }

  const saveEdits = useConflictResolution((save) => sendPrices(save).unwrap(), getConflictField);

  async function editPrice(product) {
    const result = await openSheet(DecimalSheet, {
      title: product.name,
      subtitle: product.code,
      label: 'Price per box',
      placeholder: 'No price',
      unit: priceList.currency,
      initialValue: prices[product.id],
      buildSchema: buildPriceSchema,
    });
    if (!result) return;
    setEdits((current) =>
      addPriceChange(current, priceList, { productId: product.id, unitPrice: result.value }),
    );
  }

  /** verb is 'Raise' or 'Lower'. A null productIds adjusts every price, including those of withdrawn products. */
  async function adjustPrices(verb, productIds) {
    const pricedIds = productIds ?? Object.keys(prices);
    const result = await openSheet(PriceAdjustmentSheet, {
      title: `${verb} ${formatCount(pricedIds.length, 'price')}`,
      subtitle: joinDetails(priceList.name, productIds ? 'only the rows shown' : 'the whole list'),
      sign: verb === 'Raise' ? '' : '-',
      examplePrice: prices[pricedIds[0]],
      currency: priceList.currency,
    });
    if (result) {
      setEdits((current) =>
        addAdjustment(current, result.changePct, { increment: result.increment, productIds }),
      );
    }
  }

  async function savePrices() {
    const savedList = await saveEdits(buildPriceSave(priceList, edits));
    setEdits((current) => removeSavedEdits(current, edits, savedList));
    showToast({ message: 'Prices saved' });
  }

  return { edits, prices, changedPrices, editPrice, adjustPrices, savePrices };
}
