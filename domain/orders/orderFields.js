import { Decimal } from '../common/decimal.js';
import { buildQuoteSearchTokens } from '../common/searchTokens.js';
import { calculateBalance } from './payments.js';

/** The optional parts of an order, when none is used. */
export const DEFAULT_ORDER_FIELDS = {
  deliveryAddress: null,
  deliveryDate: null,
  clientTaxId: null,
  purchaseOrderNumber: null,
  signedBy: null,
  signedAt: null,
  payments: [],
  dispatchedOn: null,
  deliveredOn: null,
};

/** Returns the fields that are stored only so that queries can filter by them. */
export function buildDerivedOrderFields(order) {
  const { number, clientName, siteName } = order;
  const isConfirmed = order.status === 'confirmed';
  const balanceDue = calculateBalance(order);
  return {
    balanceDue,
    hasBalanceDue: isConfirmed && new Decimal(balanceDue).greaterThan(0),
    isToDeliver: isConfirmed && order.deliveredOn === null,
    searchTokens: buildQuoteSearchTokens({ number, clientName, siteName }),
  };
}
