export function buildLine(productId, roomName, areaM2, discountPct = '0') {
  return { productId, roomName, areaM2, discountPct };
}
