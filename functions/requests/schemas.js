import { number, object, string } from 'yup';
import { priceListDetailsSchema } from '../../domain/catalogue/priceListSchemas.js';
import { isCalendarDate } from '../../domain/common/calendarDates.js';
import { periodSchema } from '../../domain/orders/periods.js';
import { buildFieldTest } from '../../domain/common/fields.js';
import { ID_PATTERN } from '../../domain/media/mediaPaths.js';
import { buildFinancialYear } from '../../domain/orders/financialYear.js';

const FIRESTORE_RESERVED_ID_PATTERN = /^__.*__$/;

export function isDocumentId(id) {
  return typeof id === 'string' && ID_PATTERN.test(id) && !FIRESTORE_RESERVED_ID_PATTERN.test(id);
}

export const financialYearSchema = string()
  .required()
  .matches(/^\d{4}-\d{2}$/)
  .test(
    'consecutive-years',
    ({ value }) => `fy ${value} does not name consecutive years`,
    (fy) => fy === buildFinancialYear(parseInt(fy, 10)),
  );

export const idSchema = string().required().test(buildFieldTest('document-id', isDocumentId));

export const currencySchema = priceListDetailsSchema.fields.currency;

const dateSchema = string().required().test(buildFieldTest('calendar-date', isCalendarDate));
export const calendarPeriodSchema = periodSchema
  .shape({
    startDate: dateSchema,
    endDate: periodSchema.fields.endDate.concat(dateSchema),
  })
  .required()
  .noUnknown();

/** Returns the input fields of an import's preview. Its columnMapping has a column index or null for each of fieldNames. */
export function buildSheetFields(fieldNames) {
  const columnIndexSchema = number().integer().min(0).nullable().defined();
  const columnIndexFields = Object.fromEntries(fieldNames.map((name) => [name, columnIndexSchema]));
  return {
    fileName: string().required(),
    fileBase64: string().defined(),
    columnMapping: object(columnIndexFields).noUnknown().nullable(),
  };
}
