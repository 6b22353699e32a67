import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { FORMAT_VERSION } from '../../domain/common/dataFormat.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useForegroundEffect } from '../../hooks/useForegroundEffect.js';
import { SessionContext } from '../../hooks/useSession.js';
import { useGetSessionQuery } from '../../store/accountApi.js';
import { refreshSessionData, refreshSharedData } from '../../store/api.js';
import { signOut } from '../../store/authSlice.js';
import { useListProductsQuery } from '../../store/catalogueApi.js';
import { Button, CenteredScreen, ErrorState, LaunchScreen } from '../ui/index.js';
import { FormatMismatchScreen } from './FormatMismatchScreen.js';

const REFRESH_INTERVAL_MS = 15 * millisecondsInMinute;

/** Renders children once the signed-in user and their company have loaded. */
export function SessionProvider({ children }) {
  const dispatch = useDispatch();
  const { data, error, isFetching, refetch } = useGetSessionQuery();
  const currentTime = useCurrentTime();
  const isReady = data?.formatVersion === FORMAT_VERSION;
  const currentDate = isReady && getCalendarDate(currentTime, data.company.timeZone);
  const session = useMemo(() => ({ ...data, currentDate }), [data, currentDate]);
  useForegroundEffect(() => dispatch(refreshSessionData()));
  // The catalogue loads beside the session and stays cached until sign-out. A migration makes it load again.
  useListProductsQuery(undefined, { skip: Boolean(data) && !isReady, refetchOnMountOrArgChange: true });

  // Firestore Lite has no listeners.
  useEffect(() => {
    const timer = setInterval(() => dispatch(refreshSharedData()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  if (isReady) return <SessionContext value={session}>{children}</SessionContext>;
  if (data) {
    return (
      <FormatMismatchScreen formatVersion={data.formatVersion} isChecking={isFetching} onCheck={refetch} />
    );
  }
  if (!error || isFetching) return <LaunchScreen />;

  return (
    <CenteredScreen>
      <ErrorState error={error} onRetry={refetch} isCompact />
      <Button label="Sign out" variant="text" onPress={() => dispatch(signOut())} />
    </CenteredScreen>
  );
}
