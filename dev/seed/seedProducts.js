import { saveProducts } from '../../functions/products/saveProduct.js';
import { loadTileImages } from '../tiles/tileImageCache.js';
import { DEMO_PRODUCTS } from './demoProducts.js';

const PROGRESS_INTERVAL_MS = 3000;

/** Returns a Map from image spec to JPEG. A cached set loads without a progress message. */
export async function loadProductImages(onProgress) {
  const imageSpecs = DEMO_PRODUCTS.flatMap((product) => product.imageSpecs);
  let lastProgressAt = Date.now();
  const images = await loadTileImages(imageSpecs, (completedCount, totalCount) => {
    if (Date.now() - lastProgressAt < PROGRESS_INTERVAL_MS) return;
    lastProgressAt = Date.now();
    onProgress(`Rendering tile images: ${completedCount} of ${totalCount}`);
  });
  return new Map(imageSpecs.map((imageSpec, index) => [imageSpec, images[index]]));
}

/** Returns the saved products. */
export async function seedProducts(context, onProgress) {
  const imagesBySpec = await loadProductImages(onProgress);
  onProgress(`Saving ${DEMO_PRODUCTS.length} products and their thumbnails`);
  return saveProducts(
    context,
    DEMO_PRODUCTS.map((product) => ({
      product,
      images: product.imageSpecs.map((imageSpec) => imagesBySpec.get(imageSpec)),
    })),
  );
}
