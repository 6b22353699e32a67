import { storeProducts } from './storeProducts.js';
import { listTileImages } from '../tiles/tileImageCache.js';
import { DEMO_PRODUCTS } from './demoProducts.js';

const PROGRESS_INTERVAL_MS = 3000;

/** Returns { product, images } for each of demoProducts. A cached set loads without a progress message. */
export async function listDemoProductInputs(onProgress, demoProducts = DEMO_PRODUCTS) {
  const imageSpecs = demoProducts.flatMap((product) => product.imageSpecs);
  let lastProgressAt = Date.now();
  const images = await listTileImages(imageSpecs, (completedCount, totalCount) => {
    if (Date.now() - lastProgressAt < PROGRESS_INTERVAL_MS) return;
    lastProgressAt = Date.now();
    onProgress(`Rendering tile images: ${completedCount} of ${totalCount}`);
  });
  const imagesBySpec = new Map(imageSpecs.map((imageSpec, index) => [imageSpec, images[index]]));
  return demoProducts.map((product) => ({
    product,
    images: product.imageSpecs.map((imageSpec) => imagesBySpec.get(imageSpec)),
  }));
}

/** Returns the saved products. */
export async function seedProducts(context, onProgress, demoProducts) {
  const productInputs = await listDemoProductInputs(onProgress, demoProducts);
  onProgress(`Saving ${productInputs.length} products and their thumbnails`);
  return storeProducts(context, productInputs);
}
