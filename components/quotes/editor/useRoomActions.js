import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { duplicateGroup, moveGroup, removeGroup } from '../../../domain/quotes/lineEdits.js';
import { flattenGroups, groupLinesByRoom, isRoomGroup } from '../../../domain/quotes/lineGroups.js';
import { validateNewLine } from '../../../domain/quotes/quoteDrafts.js';
import { applyRoomDesign } from '../../../domain/quotes/roomDesigns.js';
import { listRoomLines, upsertRoom } from '../../../domain/quotes/roomEdits.js';
import { listLineParts } from '../../../domain/quotes/rooms.js';
import { SCENES } from '../../../domain/rooms/scenes/index.js';
import { useProductsById } from '../../../hooks/useCatalogue.js';
import { usePriceLists } from '../../../hooks/usePriceLists.js';
import { useStableCallback } from '../../../hooks/useStableCallback.js';
import { MenuSheet, useOpenSheet, useShowToast } from '../../ui/index.js';
import { RoomSheet } from '../rooms/RoomSheet.js';
import { useConfirmOmissions } from '../useConfirmOmissions.js';
import { usePreviewRoom } from '../usePreviewRoom.js';
import { useApplyEdit } from './useApplyEdit.js';
import { listMoveActions } from './useLineActions.js';

export function useRoomActions(editor) {
  const { draft } = editor;
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const applyEdit = useApplyEdit(editor);
  const route = useRoute();
  const productsById = useProductsById();
  const previewRoom = usePreviewRoom();
  const confirmOmissions = useConfirmOmissions();
  const { priceListsQuery, findValidPriceList } = usePriceLists();
  const priceList = findValidPriceList(draft.priceListId);

  /** Without roomId, the sheet adds a room. */
  async function openRoomSheet(roomId, proposal) {
    const result = await openSheet(RoomSheet, { draft, roomId, priceList, proposal });
    if (result) applyEdit(upsertRoom(draft, result));
  }

  /** Returns false and shows an error toast if a quote with lineCount lines can take no tile. */
  function checkCanAddTile(lineCount) {
    const validationError = validateNewLine({ lineCount, priceList, currency: draft.currency });
    if (validationError) showToast({ message: validationError, isError: true });
    return validationError === null;
  }

  async function addRoom() {
    if (checkCanAddTile(draft.lines.length)) await openRoomSheet();
  }

  const openPreviewedRoom = useStableCallback(async ({ design, roomId }) => {
    const roomLines = roomId ? listRoomLines(draft, roomId) : [];
    if (!checkCanAddTile(draft.lines.length - roomLines.length)) return;
    const proposal = applyRoomDesign(roomLines, design, { productsById, priceList });
    if (!(await confirmOmissions(proposal.omittedProducts, priceList))) return;
    await openRoomSheet(roomId, { ...proposal, name: SCENES[design.sceneId].name });
  });

  // useQuoteRoom sets this parameter.
  const roomPreview = route.params?.roomPreview;
  const isCatalogueLoaded = productsById.size > 0 && priceListsQuery.data !== undefined;
  useEffect(() => {
    if (roomPreview && isCatalogueLoaded) openPreviewedRoom(roomPreview);
  }, [roomPreview, isCatalogueLoaded, openPreviewedRoom]);

  function previewGroup(group) {
    const { name, room } = group;
    if (room) {
      previewRoom(name, listRoomLines(draft, room.id), {
        quoteRoom: { routeName: route.name, roomId: room.id },
      });
    } else previewRoom(name, flattenGroups([group]));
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
      { label: 'See it in a room', icon: 'eye', onPress: () => previewGroup(group) },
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
