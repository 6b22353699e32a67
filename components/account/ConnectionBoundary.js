import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices.js';
import { calculateBackoffMs } from '../../domain/common/backoff.js';
import { useForegroundEffect } from '../../hooks/useForegroundEffect.js';
import { retryConnection } from '../../store/retryConnection.js';
import { Column, OfflineBanner, useAsyncAction } from '../ui/index.js';

const MAX_PROBE_BACKOFF_MS = 15_000;

/** Blocks a signed-in user's screen while offline. Sign-in shows its own message instead. */
export function ConnectionBoundary({ children }) {
  const dispatch = useDispatch();
  const { device } = useServices();
  const hasNetwork = useSelector((state) => state.connection.hasNetwork);
  const isBlocked = useSelector((state) => state.connection.isOffline && state.auth.userId !== null);
  const retry = useAsyncAction(() => dispatch(retryConnection()));

  // The back button would otherwise pop the covered screen.
  useEffect(() => (isBlocked ? device.blockBackButton() : undefined), [device, isBlocked]);

  // The probes also run while NetInfo reports no network, because it can stay wrong after a resume.
  useEffect(() => {
    if (!isBlocked) return undefined;
    let timer;

    function scheduleProbe(retryCount) {
      timer = setTimeout(
        () => {
          dispatch(retryConnection());
          scheduleProbe(retryCount + 1);
        },
        calculateBackoffMs(retryCount, MAX_PROBE_BACKOFF_MS),
      );
    }

    if (hasNetwork) dispatch(retryConnection());
    scheduleProbe(0);
    return () => clearTimeout(timer);
  }, [dispatch, hasNetwork, isBlocked]);

  useForegroundEffect(() => {
    if (isBlocked) dispatch(retryConnection());
  });

  return (
    <>
      <Column fill aria-hidden={isBlocked} collapsable={false}>
        {children}
      </Column>
      {isBlocked && <OfflineBanner isRetrying={retry.isPending} onRetry={retry.run} />}
    </>
  );
}
