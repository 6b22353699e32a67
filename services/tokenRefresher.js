import { signOut } from 'firebase/auth';
import pTimeout from 'p-timeout';
import { calculateBackoffMs } from '../domain/common/backoff.js';

const MAX_BACKOFF_MS = 60_000;

/** Manages the ID token of one signed-in authUser. Concurrent calls share one request. */
export function createTokenRefresher({ auth, authUser, timeouts }) {
  let pendingToken = null;
  let pendingRefresh = null;
  let failureCount = 0;
  let nextRefreshTime = 0;

  async function requestRefresh() {
    try {
      await pTimeout(authUser.getIdToken(true), { milliseconds: timeouts.probeMs });
      failureCount = 0;
      return true;
    } catch (error) {
      // The SDK itself signs out a user who is disabled, deleted or revoked.
      if (error.code === 'auth/invalid-refresh-token' && auth.currentUser === authUser) await signOut(auth);
      nextRefreshTime = Date.now() + calculateBackoffMs(failureCount, MAX_BACKOFF_MS);
      failureCount += 1;
      return false;
    }
  }

  return {
    /** Makes a request only if the token has expired. */
    getIdToken() {
      pendingToken ??= authUser.getIdToken().finally(() => (pendingToken = null));
      return pendingToken;
    },

    /** Resolves with whether the token was replaced. After a failure it backs off, and the old token stays in use. */
    async refreshIdToken() {
      if (Date.now() < nextRefreshTime) return false;
      pendingRefresh ??= requestRefresh().finally(() => (pendingRefresh = null));
      return pendingRefresh;
    },
  };
}
