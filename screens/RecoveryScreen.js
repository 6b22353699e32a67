import { CenteredScreen, EmptyState } from '../components/ui/index.js';

/** Replaces the app after a render error. Restarting remounts the navigator and keeps the session. */
export function RecoveryScreen({ resetErrorBoundary }) {
  return (
    <CenteredScreen>
      <EmptyState
        icon="alert-triangle"
        title="Something went wrong"
        message="Everything you saved is safe."
        action={{ label: 'Restart Tilecase', icon: 'refresh-cw', onPress: () => resetErrorBoundary() }}
      />
    </CenteredScreen>
  );
}
