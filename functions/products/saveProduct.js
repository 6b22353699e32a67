import { updateSearchIndex } from '../search/indexing/updateSearchIndex.js';
import { storeProducts } from './storeProducts.js';

/**
 * Saves each { product, images } and updates the search index. images (Buffers) replace the product's images;
 * without images, the product keeps those it has. Returns the saved products in input order.
 */
export async function saveProducts(context, productInputs) {
  const products = await storeProducts(context, productInputs);
  const productsWithReplacedImages = products.filter((_, index) => productInputs[index].images);
  await updateSearchIndex(context, productsWithReplacedImages);
  return products;
}

export async function saveProduct(context, productInput) {
  const [product] = await saveProducts(context, [productInput]);
  return product;
}
