import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { getCalendarDate } from '../../domain/calendarDates.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useForegroundEffect } from '../../hooks/useForegroundEffect.js';
import { SessionContext } from '../../hooks/useSession.js';
import { useGetSessionQuery } from '../../store/accountApi.js';
import { api } from '../../store/api.js';
import { signOut } from '../../store/authSlice.js';
import { useListProductsQuery } from '../../store/catalogueApi.js';
import { Button, CenteredScreen, ErrorState, Spinner } from '../ui/index.js';

/** Renders children once the signed-in user and their company have loaded. */
export function SessionProvider({ children }) {
  const dispatch = useDispatch();
  const { data, error, isFetching, refetch } = useGetSessionQuery();
  const currentTime = useCurrentTime();
  const currentDate = data && getCalendarDate(currentTime, data.company.timeZone);
  const session = useMemo(() => ({ ...data, currentDate }), [data, currentDate]);
  useForegroundEffect(() => dispatch(api.util.invalidateTags(['Session', 'Task'])));
  // The catalogue loads beside the session and stays cached until sign-out.
  useListProductsQuery();

  if (data) return <SessionContext value={session}>{children}</SessionContext>;

  return (
    <CenteredScreen>
      {error && !isFetching ? (
        <>
          <ErrorState error={error} onRetry={refetch} />
          <Button label="Sign out" variant="text" onPress={() => dispatch(signOut())} />
        </>
      ) : (
        <Spinner />
      )}
    </CenteredScreen>
  );
}
