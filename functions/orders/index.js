import { cancellationSchema } from '../../domain/orders/orderSchemas.js';
import { createCallable } from '../requests/createCallable.js';
import { DEFAULT_RUNTIME, MEDIA_RUNTIME } from '../requests/runtimeOptions.js';
import { idSchema } from '../requests/schemas.js';
import { versionSchema } from '../requests/versions.js';
import { cancelOrder } from './cancelOrder.js';
import { convertQuote } from './convertQuote.js';
import { exportOrderPdf } from './exportOrderPdf.js';

const CANCELLATION_FIELDS = {
  ...cancellationSchema.fields,
  orderId: idSchema,
  expectedVersion: versionSchema,
};
const CONVERSION_FIELDS = { quoteId: idSchema, expectedVersion: versionSchema };

export function createOrderFunctions(services) {
  return {
    cancelOrder: createCallable(services, cancelOrder, CANCELLATION_FIELDS, DEFAULT_RUNTIME),
    convertQuote: createCallable(services, convertQuote, CONVERSION_FIELDS, MEDIA_RUNTIME),
    exportOrderPdf: createCallable(services, exportOrderPdf, { orderId: idSchema }, MEDIA_RUNTIME),
  };
}
