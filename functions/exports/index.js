import { createAdminCallable, createCallable } from '../requests/createCallable.js';
import { calendarPeriodSchema, currencySchema, financialYearSchema, idSchema } from '../requests/schemas.js';
import { exportFigures } from './exportFigures.js';
import { exportLeads } from './exportLeads.js';
import { exportOrders } from './exportOrders.js';
import { exportProducts } from './exportProducts.js';
import { exportQuotes } from './exportQuotes.js';

// A request holds all of its rows and their XML in memory.
const EXPORT_RUNTIME = { memory: '2GiB', timeoutSeconds: 120, concurrency: 2 };

const OWNER_FIELDS = { ownerId: idSchema.nullable() };
const PERIOD_FIELDS = { ...OWNER_FIELDS, period: calendarPeriodSchema.nullable() };
const FIGURE_FIELDS = { fy: financialYearSchema, currency: currencySchema };
const PRICE_LIST_FIELDS = { priceListId: idSchema.nullable() };

export function createExportFunctions(services) {
  return {
    exportFigures: createCallable(services, exportFigures, FIGURE_FIELDS, EXPORT_RUNTIME),
    exportLeads: createCallable(services, exportLeads, OWNER_FIELDS, EXPORT_RUNTIME),
    exportOrders: createCallable(services, exportOrders, PERIOD_FIELDS, EXPORT_RUNTIME),
    exportProducts: createAdminCallable(services, exportProducts, PRICE_LIST_FIELDS, EXPORT_RUNTIME),
    exportQuotes: createCallable(services, exportQuotes, PERIOD_FIELDS, EXPORT_RUNTIME),
  };
}
