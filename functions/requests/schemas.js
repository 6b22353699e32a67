import { string } from 'yup';
import { buildFinancialYear } from '../../domain/financialYear.js';
import { MAX_NOTE_LENGTH } from '../../domain/limits.js';
import { ID_PATTERN } from '../../domain/mediaPaths.js';

export const financialYearSchema = string()
  .required()
  .matches(/^\d{4}-\d{2}$/)
  .test(
    'consecutive-years',
    'fy must name consecutive years',
    (fy) => fy === buildFinancialYear(parseInt(fy, 10)),
  );
export const idSchema = string().required().matches(ID_PATTERN);
export const reasonSchema = string().required().max(MAX_NOTE_LENGTH).matches(/\S/);
