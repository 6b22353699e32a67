/** The app's MediaStore. Every file passes through the serveMedia function with the user's ID token. */
export function createMediaStore({ auth, callBackend }, { functionsOrigin, files }) {
  let latestIdToken = null;
  auth.onIdTokenChanged(async (authUser) => {
    latestIdToken = await authUser?.getIdToken().catch(() => null);
  });

  const buildRequest = (url, idToken) => ({
    uri: `${functionsOrigin}/serveMedia/${url}`,
    headers: { Authorization: `Bearer ${idToken}` },
  });

  return {
    /** Downloads url to the private cache. Returns the local file { uri, fileName }. */
    get(url, fileName) {
      const downloadFile = (idToken) => files.downloadFile(buildRequest(url, idToken), fileName);
      return callBackend(downloadFile, { isLongRunning: true });
    },

    /** Returns an expo-image source. Its cacheKey keeps the cached image valid when the token changes. */
    getImageSource: (url) => ({ ...buildRequest(url, latestIdToken), cacheKey: url }),

    /** Like getImageSource, but first renews the token if it has expired. */
    async renewImageSource(url) {
      return { ...buildRequest(url, await auth.currentUser.getIdToken()), cacheKey: url };
    },
  };
}
