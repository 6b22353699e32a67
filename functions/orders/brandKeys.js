/** Firestore refuses an empty map key and one that matches __.*__. */
export function escapeBrandKey(brand) {
  return /^($|__|~)/.test(brand) ? `~${brand}` : brand;
}

export function unescapeBrandKey(brandKey) {
  return brandKey.replace(/^~/, '');
}
