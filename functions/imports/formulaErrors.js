/** Stands for a formula that was saved without its result. */
export const UNCALCULATED_FORMULA_TEXT = '#UNCALCULATED!';

// Excel's and Google Sheets' errors, such as #N/A, #REF! and #NAME?, and LibreOffice's Err:502.
const FORMULA_ERROR_PATTERN = /^(#N\/A|#[A-Z/0]+[!?]|Err:\d+)$/;

export function isFormulaError(cell) {
  return typeof cell === 'string' && FORMULA_ERROR_PATTERN.test(cell.trim());
}
