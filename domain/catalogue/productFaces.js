/** Returns the images that show one flat face of the tile. A photograph of a furnished room is not one. */
export function listFaceUrls({ imageUrls, nonFaceImageUrls }) {
  return imageUrls.filter((url) => !nonFaceImageUrls.includes(url));
}
