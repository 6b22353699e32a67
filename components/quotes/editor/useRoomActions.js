import { duplicateGroup, moveGroup, removeGroup } from '../../../domain/quotes/lineEdits.js';
import { groupLinesByRoom, isRoomGroup } from '../../../domain/quotes/lineGroups.js';
import { validateNewLine } from '../../../domain/quotes/quoteDrafts.js';
import { upsertRoom } from '../../../domain/quotes/roomEdits.js';
import { listLineParts } from '../../../domain/quotes/rooms.js';
import { usePriceLists } from '../../../hooks/usePriceLists.js';
import { useStableCallback } from '../../../hooks/useStableCallback.js';
import { MenuSheet, useOpenSheet, useShowToast } from '../../ui/index.js';
import { RoomSheet } from '../rooms/RoomSheet.js';
import { useApplyEdit } from './useApplyEdit.js';
import { listMoveActions } from './useLineActions.js';

export function useRoomActions(editor) {
  const { draft } = editor;
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const applyEdit = useApplyEdit(editor);
  const priceList = usePriceLists().findValidPriceList(draft.priceListId);

  /** Without roomId, the sheet adds a room. */
  async function openRoomSheet(roomId) {
    const result = await openSheet(RoomSheet, { draft, roomId, priceList });
    if (result) applyEdit(upsertRoom(draft, result));
  }

  function addRoom() {
    const validationError = validateNewLine({ lineCount: draft.lines.length, priceList });
    return validationError ? showToast({ message: validationError, isError: true }) : openRoomSheet();
  }

  /** A room whose lines are all pooled has no card, so the pooled lines' menu opens each of their rooms. */
  function listEditActions({ room, entries }) {
    if (room) return [{ label: 'Edit room', icon: 'edit-2', onPress: () => openRoomSheet(room.id) }];
    const roomIds = entries.flatMap(({ line }) => listLineParts(line)).map(({ roomId }) => roomId);
    return draft.rooms
      .filter(({ id }) => roomIds.includes(id))
      .map(({ id, name }) => ({ label: `Edit ${name}`, icon: 'edit-2', onPress: () => openRoomSheet(id) }));
  }

  const openRoomMenu = useStableCallback((group) => {
    const { name } = group;
    const namedKeys = groupLinesByRoom(draft)
      .filter((otherGroup) => otherGroup.name !== '')
      .map(({ key }) => key);
    const actions = [
      ...listEditActions(group),
      isRoomGroup(group) && {
        label: 'Duplicate',
        icon: 'copy',
        onPress: () => applyEdit(duplicateGroup(draft, group), `${name} duplicated`),
      },
      ...listMoveActions(namedKeys.indexOf(group.key), namedKeys.length, (offset) =>
        applyEdit(moveGroup(draft, group, offset), `${name} moved`),
      ),
      {
        label: 'Remove',
        icon: 'trash-2',
        isDestructive: true,
        onPress: () => applyEdit(removeGroup(draft, group), `${name} removed`),
      },
    ];
    return openSheet(MenuSheet, { title: name, actions });
  });

  return { addRoom, openRoomMenu };
}
