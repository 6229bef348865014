import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/styles/theme';

/** Returns a refresh control that spins until `onRefresh` settles, but not for background refetches. */
export function usePullToRefresh(onRefresh: (() => unknown) | undefined) {
  const { accent } = useTheme().colors;
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refreshData = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={accent}
      colors={[accent]}
    />
  );
}
