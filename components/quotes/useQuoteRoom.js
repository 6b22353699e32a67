import { useNavigation } from '@react-navigation/native';
import { SCENES } from '../../domain/rooms/scenes/index.js';
import { useOpenSheet } from '../ui/index.js';
import { DraftPickerSheet } from './DraftPickerSheet.js';

/**
 * Returns quoteRoom(design, previewParams). It passes design to an editor as route.params.roomPreview, and the editor
 * opens its room sheet. previewParams.quoteRoom names the editor and the room that the preview was opened from.
 */
export function useQuoteRoom() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();

  return async function quoteRoom(design, { quoteRoom: source } = {}) {
    if (source) {
      navigation.popTo(source.routeName, { roomPreview: { design, roomId: source.roomId } }, { merge: true });
      return;
    }
    const target = await openSheet(DraftPickerSheet, { subtitle: SCENES[design.sceneId].name });
    const roomPreview = { design };
    if (target?.draft) navigation.push('Quote', { quoteId: target.draft.id, roomPreview });
    else if (target) navigation.push('NewQuote', { priceListId: target.priceList.id, roomPreview });
  };
}
