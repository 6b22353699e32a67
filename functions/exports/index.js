import { string } from 'yup';
import { isCalendarDate } from '../../domain/common/calendarDates.js';
import { buildFieldTest } from '../../domain/common/fields.js';
import { periodSchema } from '../../domain/orders/periods.js';
import { createAdminCallable, createCallable } from '../requests/createCallable.js';
import { idSchema } from '../requests/schemas.js';
import { exportLeads } from './exportLeads.js';
import { exportOrders } from './exportOrders.js';
import { exportProducts } from './exportProducts.js';
import { exportQuotes } from './exportQuotes.js';

// A request holds all of its rows and their XML in memory.
const EXPORT_RUNTIME = { memory: '2GiB', timeoutSeconds: 120, concurrency: 2 };

const dateSchema = string().required().test(buildFieldTest('calendar-date', isCalendarDate));
const calendarPeriodSchema = periodSchema.shape({
  startDate: dateSchema,
  endDate: periodSchema.fields.endDate.concat(dateSchema),
});

const OWNER_FIELDS = { ownerId: idSchema.nullable() };
const PERIOD_FIELDS = { ...OWNER_FIELDS, period: calendarPeriodSchema.noUnknown().defined().nullable() };
const PRICE_LIST_FIELDS = { priceListId: idSchema.nullable() };

export function createExportFunctions(services) {
  return {
    exportLeads: createCallable(services, exportLeads, OWNER_FIELDS, EXPORT_RUNTIME),
    exportOrders: createCallable(services, exportOrders, PERIOD_FIELDS, EXPORT_RUNTIME),
    exportProducts: createAdminCallable(services, exportProducts, PRICE_LIST_FIELDS, EXPORT_RUNTIME),
    exportQuotes: createCallable(services, exportQuotes, PERIOD_FIELDS, EXPORT_RUNTIME),
  };
}
