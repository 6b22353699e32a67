import { ACTIVE_HEADER } from '../../domain/catalogue/importFields.js';
import { formatCell } from './cellText.js';
import { RowError } from './importErrors.js';

export function parseActiveCell(cell) {
  const text = formatCell(cell);
  if (/^(yes|y|true|1)$/i.test(text)) return true;
  if (/^(no|n|false|0)$/i.test(text)) return false;
  throw new RowError(`${ACTIVE_HEADER} “${text}” isn’t Yes or No. Correct it.`);
}
