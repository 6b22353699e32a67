import { importMatching } from '../loadMatching.js';

/** Returns a chunk entry. descriptors, and so vectors, are null for a product whose images were removed. */
export async function projectEntry(projection, productId, descriptors) {
  const { projectProduct } = await importMatching();
  return { productId, vectors: descriptors && projectProduct(projection, descriptors) };
}
