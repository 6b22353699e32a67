import { useRef } from 'react';
import { useAddProductImageMutation } from '../../store/adminApi.js';

/**
 * Returns addImage(product, pickedFile). It remembers the version that each upload produced, because an
 * upload with an older one would be rejected and sent again.
 */
export function useAddProductImage() {
  const [addProductImage] = useAddProductImageMutation();
  const savedVersionsRef = useRef(new Map());

  return async function addImage({ id, version: cachedVersion }, pickedFile) {
    const version = Math.max(cachedVersion, savedVersionsRef.current.get(id) ?? 0);
    const savedProduct = await addProductImage({ product: { id, version }, pickedFile }).unwrap();
    savedVersionsRef.current.set(id, savedProduct.version);
  };
}
