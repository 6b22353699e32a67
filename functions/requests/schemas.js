import { string } from 'yup';
import { buildFinancialYear } from '../../domain/orders/financialYear.js';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/common/limits.js';
import { ID_PATTERN } from '../../domain/media/mediaPaths.js';

const FIRESTORE_RESERVED_ID_PATTERN = /^__.*__$/;

export function isDocumentId(id) {
  return typeof id === 'string' && ID_PATTERN.test(id) && !FIRESTORE_RESERVED_ID_PATTERN.test(id);
}

/** Returns a yup test whose failure shows userMessage, if given, instead of the default. It skips null. */
export function buildFieldTest(name, isValid, userMessage) {
  const message = ({ path }) => `${path} fails the ${name} test`;
  return { name, message, test: isValid, params: { userMessage }, skipAbsent: true };
}

export const financialYearSchema = string()
  .required()
  .matches(/^\d{4}-\d{2}$/)
  .test(
    'consecutive-years',
    'fy must name consecutive years',
    (fy) => fy === buildFinancialYear(parseInt(fy, 10)),
  );
export const idSchema = string().required().test(buildFieldTest('document-id', isDocumentId));
export const textSchema = string().defined().max(MAX_NAME_LENGTH);
export const nameSchema = textSchema.required().matches(/\S/);
export const reasonSchema = string().required().max(MAX_NOTE_LENGTH).matches(/\S/);
