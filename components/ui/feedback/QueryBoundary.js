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
