import { formatNumber } from '../../domain/common/formatting.js';
import { calculateLoadKg } from '../../domain/quotes/pricing.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { useSession } from '../../hooks/useSession.js';

/** Returns a sentence with the weight of lines, or null if a product is not loaded or has no weight. */
export function useLoadMessage(lines) {
  const { locale } = useSession().company;
  const productsById = useProductsById();
  const findProduct = (line) => line.product ?? productsById.get(line.productId);
  const loadKg = lines.every(findProduct) ? calculateLoadKg(lines, findProduct) : null;
  return loadKg && `The tiles weigh about ${formatNumber(loadKg, locale, 0)} kg`;
}
