import { useState } from 'react';
import { calculateFrameCrop } from '../../domain/catalogue/photoFrame.js';
import { calculateGuideCrop, SEARCH_PHOTO_EDGE_PX } from '../../domain/catalogue/visualSearch.js';
import { useServices } from '../../hooks/useServices.js';
import { useMatchTileMutation } from '../../store/catalogueApi.js';
import { useOpenSheet } from '../ui/index.js';
import { PhotoFrameSheet } from './PhotoFrameSheet.js';

const FRAME_PREVIEW_EDGE_PX = 1280;

/** searchPhoto is the cropped photo being searched for, or null before one is taken. */
export function usePhotoSearch() {
  const { images, pickers } = useServices().device;
  const openSheet = useOpenSheet();
  const [search, setSearch] = useState(null);
  const [matchTile, matchRequest] = useMatchTileMutation();

  /** libraryPhoto, { uri, preview, framing }, is null for a photo from the camera. */
  async function searchCrop(uri, calculateCrop, libraryPhoto) {
    const photo = await images.compressImage(uri, {
      maxEdgePx: SEARCH_PHOTO_EDGE_PX,
      calculateCrop,
      includesBase64: true,
    });
    setSearch({ photo, libraryPhoto });
    matchTile(photo.base64);
  }

  async function frameAndSearch({ uri, preview, framing: earlierFraming }) {
    const framing = await openSheet(PhotoFrameSheet, { photo: preview, framing: earlierFraming });
    if (framing) {
      await searchCrop(uri, (photoSize) => calculateFrameCrop(photoSize, framing), { uri, preview, framing });
    }
  }

  async function searchLibraryPhoto() {
    const [pickedFile] = await pickers.pickPhotos({});
    if (!pickedFile) return;
    // The preview is upright whatever the EXIF orientation. The crop comes from the original, which has more pixels.
    const preview = await images.compressImage(pickedFile.uri, { maxEdgePx: FRAME_PREVIEW_EDGE_PX });
    await frameAndSearch({ uri: pickedFile.uri, preview });
  }

  function clearSearch() {
    setSearch(null);
    matchRequest.reset();
  }

  return {
    searchPhoto: search?.photo ?? null,
    isLibraryPhoto: Boolean(search?.libraryPhoto),
    matchRequest,
    searchCameraPhoto: (uri, viewfinderSize) =>
      searchCrop(uri, (photoSize) => calculateGuideCrop(photoSize, viewfinderSize), null),
    searchLibraryPhoto,
    adjustFrame: () => frameAndSearch(search.libraryPhoto),
    retrySearch: () => matchTile(search.photo.base64),
    clearSearch,
  };
}
