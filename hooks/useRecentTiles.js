import { useDispatch, useSelector } from 'react-redux';
import { saveRecentProduct } from '../store/preferencesSlice.js';

/** The tiles that the user last laid in a room on this phone, the latest first. */
export function useRecentTiles() {
  const dispatch = useDispatch();
  const recentProductIds = useSelector((state) => state.preferences.recentProductIds);

  return { recentProductIds, rememberTile: (productId) => dispatch(saveRecentProduct(productId)) };
}
