import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../../theme/index.js';

/** Returns a pull-to-refresh element that spins only for a refresh that the user started. */
export function useRefreshControl(refetch) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
