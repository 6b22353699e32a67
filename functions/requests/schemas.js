import { string } from 'yup';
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
