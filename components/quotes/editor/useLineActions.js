import { MAX_QUOTE_LINE_COUNT } from '../../../domain/common/limits.js';
import {
  addAlternative,
  duplicateLine,
  moveLine,
  moveLineToGroup,
  promoteAlternative,
  removeLine,
  replaceLine,
} from '../../../domain/quotes/lineEdits.js';
import { getGroupKey, groupLinesByRoom, isRoomGroup } from '../../../domain/quotes/lineGroups.js';
import { isPooledLine, splitPooledLine } from '../../../domain/quotes/pooling.js';
import { validateNewLine } from '../../../domain/quotes/quoteDrafts.js';
import { usePriceLists } from '../../../hooks/usePriceLists.js';
import { useStableCallback } from '../../../hooks/useStableCallback.js';
import { MenuSheet, useOpenSheet, useShowToast } from '../../ui/index.js';
import { useOpenLineSheet } from '../QuoteLineSheet.js';
import { TilePickerSheet } from '../TilePickerSheet.js';
import { useMeasureProducts } from '../useMeasureProducts.js';
import { useApplyEdit } from './useApplyEdit.js';

function listLineActions(line) {
  if (line.alternativeToLineId !== null) return [{ name: 'promote', label: 'Use this tile', icon: 'check' }];
  if (isPooledLine(line)) return [{ name: 'split', label: 'Split by room', icon: 'scissors' }];
  return [
    { name: 'duplicate', label: 'Duplicate', icon: 'copy' },
    { name: 'move', label: 'Move', icon: 'move' },
  ];
}

/** Returns the menu actions that call onMove(offset) for the item at index of itemCount. */
export function listMoveActions(index, itemCount, onMove) {
  return [
    { label: 'Move up', icon: 'arrow-up', isDisabled: index === 0, onPress: () => onMove(-1) },
    { label: 'Move down', icon: 'arrow-down', isDisabled: index === itemCount - 1, onPress: () => onMove(1) },
  ];
}

export function useLineActions(editor) {
  const { draft } = editor;
  const openSheet = useOpenSheet();
  const openLineSheet = useOpenLineSheet();
  const showToast = useShowToast();
  const applyEdit = useApplyEdit(editor);
  const measureProducts = useMeasureProducts();
  const priceList = usePriceLists().findValidPriceList(draft.priceListId);

  async function addProducts() {
    const validationError = validateNewLine({
      lineCount: draft.lines.length,
      priceList,
      currency: draft.currency,
    });
    if (validationError) {
      showToast({ message: validationError, isError: true });
      return;
    }
    const maxCount = MAX_QUOTE_LINE_COUNT - draft.lines.length;
    const products = await openSheet(TilePickerSheet, { priceList, lines: draft.lines, maxCount });
    if (!products) return;
    const addedLines = await measureProducts(products, priceList, draft.discountPct);
    const { rooms, lines } = editor.getLatestState().draft;
    if (addedLines.length > 0) applyEdit({ rooms, lines: [...lines, ...addedLines] });
  }

  function openMoveMenu(editedDraft, line) {
    const groups = groupLinesByRoom(editedDraft);
    const ownGroup = groups.find(({ key }) => key === getGroupKey(line));
    const index = ownGroup.entries.findIndex((entry) => entry.line.id === line.id);
    const moveActions = listMoveActions(index, ownGroup.entries.length, (offset) =>
      applyEdit(moveLine(editedDraft, line.id, offset), 'Line moved'),
    );
    const roomActions = groups
      .filter((group) => group !== ownGroup && isRoomGroup(group))
      .map((group) => ({
        label: `Move to ${group.name}`,
        icon: 'corner-down-right',
        onPress: () =>
          applyEdit(moveLineToGroup(editedDraft, line, group), `Moved to ${group.name}, with the same area`),
      }));
    return openSheet(MenuSheet, { title: 'Move this line', actions: [...moveActions, ...roomActions] });
  }

  /** Undo returns to editedDraft, so it keeps what was typed in the line sheet. */
  const lineActionsByName = {
    duplicate: (editedDraft, line) =>
      applyEdit(duplicateLine(editedDraft, line), 'Line duplicated', editedDraft),
    move: openMoveMenu,
    promote: (editedDraft, line) =>
      applyEdit(promoteAlternative(editedDraft, line), 'Tile replaced', editedDraft),
    split: (editedDraft, line) =>
      applyEdit(splitPooledLine(editedDraft, line.id), 'Split by room', editedDraft),
  };

  const editLine = useStableCallback(async (initialLine) => {
    const { currency, discountPct, lines, rooms } = draft;
    const { action, line, alternative, nextAction } = await openLineSheet({
      line: initialLine,
      isExistingLine: true,
      lineActions: listLineActions(initialLine),
      overallDiscountPct: discountPct,
      currency,
      priceList,
      lines,
      rooms,
    });
    if (action === 'remove') applyEdit(removeLine(draft, initialLine.id), 'Line removed');
    if (action !== 'submit') return;

    const editedDraft = replaceLine(draft, line);
    applyEdit(alternative ? addAlternative(editedDraft, alternative) : editedDraft);
    if (nextAction) await lineActionsByName[nextAction](editedDraft, line);
  });

  return { addProducts, editLine };
}
