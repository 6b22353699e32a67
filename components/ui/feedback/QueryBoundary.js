import { ScrollView } from 'react-native';
import { EmptyState } from './EmptyState.js';
import { useTabBarClearance } from '../layout/FloatingTabBar.js';
import { LoadingState } from './LoadingState.js';

export function ErrorState({ error, onRetry, isCompact }) {
  return (
    <EmptyState
      icon="alert-triangle"
      title="This didn’t load"
      message={error.userMessage}
      action={{ label: 'Retry', icon: 'refresh-cw', onPress: () => onRetry() }}
      isCompact={isCompact}
    />
  );
}

/** Renders children(data) once an RTK Query result has data, and keeps it visible during a refresh. */
export function QueryBoundary({ query, skeleton, isCompact, children }) {
  const paddingBottom = useTabBarClearance();
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.error && !query.isFetching) {
    const errorState = <ErrorState error={query.error} onRetry={query.refetch} isCompact={isCompact} />;
    if (isCompact) return errorState;
    return (
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ paddingBottom }}>
        {errorState}
      </ScrollView>
    );
  }
  return <LoadingState skeleton={skeleton} />;
}

/** Returns one query result whose data has the keys of queriesByName. */
export function combineQueries(queriesByName) {
  const queries = Object.values(queriesByName);
  const dataEntries = Object.entries(queriesByName).map(([name, query]) => [name, query.currentData]);
  const hasAllData = dataEntries.every(([, data]) => data !== undefined);

  return {
    currentData: hasAllData ? Object.fromEntries(dataEntries) : undefined,
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
