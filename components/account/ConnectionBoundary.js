import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices.js';
import { retryConnection } from '../../store/retryConnection.js';
import { Column, OfflineBanner, useAsyncAction } from '../ui/index.js';

const RETRY_INTERVAL_MS = 5000;

/** Blocks a signed-in user's screen while offline. Sign-in shows its own message instead. */
export function ConnectionBoundary({ children }) {
  const dispatch = useDispatch();
  const { device } = useServices();
  const hasNetwork = useSelector((state) => state.connection.hasNetwork);
  const isBlocked = useSelector((state) => state.connection.isOffline && state.auth.userId !== null);
  const retry = useAsyncAction(() => dispatch(retryConnection()));

  // The back button would otherwise pop the covered screen.
  useEffect(() => (isBlocked ? device.blockBackButton() : undefined), [device, isBlocked]);

  useEffect(() => {
    if (!isBlocked || !hasNetwork) return undefined;
    dispatch(retryConnection());
    const timer = setInterval(() => dispatch(retryConnection()), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasNetwork, isBlocked]);

  return (
    <>
      <Column fill aria-hidden={isBlocked} collapsable={false}>
        {children}
      </Column>
      {isBlocked && <OfflineBanner isRetrying={retry.isPending} onRetry={retry.run} />}
    </>
  );
}
