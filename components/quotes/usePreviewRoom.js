import { useNavigation } from '@react-navigation/native';
import { buildRoomDesign } from '../../domain/quotes/roomDesigns.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { useShowToast } from '../ui/index.js';

/** Returns previewRoom(name, lines, params), which opens the room preview with the tiles of a quote's room. */
export function usePreviewRoom() {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const productsById = useProductsById();

  return useStableCallback((name, lines, params) => {
    if (lines.every(({ productId }) => productsById.has(productId))) {
      navigation.push('RoomPreview', { design: buildRoomDesign(name, lines, productsById), ...params });
    } else {
      showToast({ message: 'The catalogue is still loading. Try again in a moment.', isError: true });
    }
  });
}
