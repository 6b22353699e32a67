/** Returns config if it is complete and encrypts its traffic, and throws otherwise. */
export function validateMediaStoreConfig(config) {
  if (URL.parse(config.baseUrl)?.protocol !== 'https:') {
    throw new Error('MEDIA_STORE_URL must be set to an https:// URL');
  }
  if (!config.authorization) throw new Error('The secret MEDIA_STORE_AUTHORIZATION must be set');
  return config;
}
