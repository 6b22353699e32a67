import { createCallable } from '../requests/createCallable.js';
import { DEFAULT_RUNTIME, MEDIA_RUNTIME } from '../requests/runtimeOptions.js';
import { idSchema } from '../requests/schemas.js';
import { cancelOrder } from './cancelOrder.js';
import { convertQuote } from './convertQuote.js';
import { exportOrderPdf } from './exportOrderPdf.js';
import { CANCELLATION_FIELDS, CONVERSION_FIELDS, UPDATE_FIELDS } from './orderInputFields.js';
import { updateOrder } from './updateOrder.js';

export function createOrderFunctions(services) {
  return {
    cancelOrder: createCallable(services, cancelOrder, CANCELLATION_FIELDS, DEFAULT_RUNTIME),
    convertQuote: createCallable(services, convertQuote, CONVERSION_FIELDS, MEDIA_RUNTIME),
    exportOrderPdf: createCallable(services, exportOrderPdf, { orderId: idSchema }, MEDIA_RUNTIME),
    updateOrder: createCallable(services, updateOrder, UPDATE_FIELDS, DEFAULT_RUNTIME),
  };
}
