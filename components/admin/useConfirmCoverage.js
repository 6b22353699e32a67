import { calculateTileAreaM2, findCoverageWarning } from '../../domain/catalogue/packing.js';
import { hasChanges } from '../../domain/common/changes.js';
import { AREA_DECIMAL_PLACES } from '../../domain/common/limits.js';
import { UserError } from '../../domain/common/UserError.js';
import { ConfirmSheet, useOpenSheet } from '../ui/index.js';

/**
 * Returns confirmCoverage(values), which resolves with the values to save. If edited packing does not add up, the user
 * chooses the coverage: a box of mixed sizes can rightly differ. Dismissing the sheet rejects with the warning.
 */
export function useConfirmCoverage(storedProduct) {
  const openSheet = useOpenSheet();

  return async function confirmCoverage(values) {
    const { sizeMm, piecesPerBox, boxCoverageM2 } = values;
    const warning =
      hasChanges(storedProduct, { sizeMm, piecesPerBox, boxCoverageM2 }) && findCoverageWarning(values);
    if (!warning) return values;

    const tileAreaM2 = calculateTileAreaM2(sizeMm, piecesPerBox)
      .toDecimalPlaces(AREA_DECIMAL_PLACES)
      .toFixed();
    const usesTileArea = await openSheet(ConfirmSheet, {
      title: 'Check the box coverage',
      message: warning,
      confirmLabel: `Use ${tileAreaM2} m²`,
      cancelLabel: `Keep ${boxCoverageM2} m²`,
    });
    if (usesTileArea === undefined) {
      throw new UserError(`boxCoverageM2 ${boxCoverageM2} differs from ${tileAreaM2}`, warning);
    }
    return usesTileArea ? { ...values, boxCoverageM2: tileAreaM2 } : values;
  };
}
