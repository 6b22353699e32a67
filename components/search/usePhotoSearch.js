import { useState } from 'react';
import { calculateGuideCrop, SEARCH_PHOTO_EDGE_PX } from '../../domain/catalogue/visualSearch.js';
import { useServices } from '../../hooks/useServices.js';
import { useMatchTileMutation } from '../../store/catalogueApi.js';

/** searchPhoto is the cropped photo being searched for, or null before one is taken. */
export function usePhotoSearch() {
  const { images } = useServices().device;
  const [searchPhoto, setSearchPhoto] = useState(null);
  const [matchTile, matchRequest] = useMatchTileMutation();

  async function searchByPhoto(uri, viewfinderSize) {
    const photo = await images.compressImage(uri, {
      maxEdgePx: SEARCH_PHOTO_EDGE_PX,
      calculateCrop: (photoSize) => calculateGuideCrop(photoSize, viewfinderSize),
      includesBase64: true,
    });
    setSearchPhoto(photo);
    matchTile(photo.base64);
  }

  function clearSearch() {
    setSearchPhoto(null);
    matchRequest.reset();
  }

  return {
    searchPhoto,
    matchRequest,
    searchByPhoto,
    retrySearch: () => matchTile(searchPhoto.base64),
    clearSearch,
  };
}
