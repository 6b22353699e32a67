import { buildPositiveIntegerSchema } from '../../../domain/common/fields.js';
import { isValidExtra } from '../../../domain/quotes/extras.js';
import { multiplyDraft } from '../../../domain/quotes/multiplyDraft.js';
import { validateRoomLimits } from '../../../domain/quotes/roomEdits.js';
import { MAX_REPEAT_COUNT } from '../../../domain/quotes/rooms.js';
import { DecimalSheet } from '../../forms/DecimalSheet.js';
import { useOpenSheet } from '../../ui/index.js';
import { useApplyEdit } from './useApplyEdit.js';

function buildFactorSchema(draft, locale) {
  const integerSchema = buildPositiveIntegerSchema({ locale, maxValue: MAX_REPEAT_COUNT });

  return integerSchema.test('limits', (factor, { createError }) => {
    if (!integerSchema.isValidSync(factor, { strict: true })) return true;
    const changes = multiplyDraft(draft, factor);
    if (!changes.extras.every(isValidExtra)) {
      return createError({ message: 'An item’s quantity would be too large.' });
    }
    const message = validateRoomLimits(changes, locale);
    return message ? createError({ message }) : true;
  });
}

/** Returns repeatDraft(), which asks for a number of identical homes and multiplies every quantity by it. */
export function useRepeatDraft(editor) {
  const { draft } = editor;
  const openSheet = useOpenSheet();
  const applyEdit = useApplyEdit(editor);

  return async function repeatDraft() {
    const result = await openSheet(DecimalSheet, {
      title: 'Repeat for more homes',
      subtitle: 'Multiplies every room, tile and other item',
      label: 'Homes like this',
      type: 'integer',
      buildSchema: (locale) => buildFactorSchema(draft, locale),
    });
    if (result) applyEdit(multiplyDraft(draft, result.value), `Multiplied by ${result.value}`);
  };
}
