import { ScrollView, View } from 'react-native';

import { QueryPlaceholder } from '@/components/data/QueryPlaceholder';
import { usePullToRefresh } from '@/components/data/usePullToRefresh';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { PushPrompt } from '@/screens/alerts/PushPrompt';
import { api } from '@/services/core/api';
import { useGetDashboardQuery } from '@/services/entities/alerts';
import { useAppDispatch } from '@/store/hooks';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { CountTiles } from './CountTiles';
import { FirstSteps } from './FirstSteps';
import { HomeHeader } from './HomeHeader';
import { ScanShortcuts } from './ScanShortcuts';
import { UrgentAlerts } from './UrgentAlerts';
import { WorkInProgress } from './WorkInProgress';

export function HomeScreen() {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const dispatch = useAppDispatch();
  const query = useGetDashboardQuery();
  const dashboard = query.data;
  const hasFailed = query.isError && !dashboard;
  const refreshControl = usePullToRefresh(() => {
    dispatch(api.util.invalidateTags(['Transfer', 'StockCount']));
    return query.refetch();
  });

  return (
    <View style={styles.page}>
      <HomeHeader />
      <OfflineBanner />
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        {!hasFailed && (
          <>
            {isOnline && <View style={styles.headerExtension} />}
            <CountTiles dashboard={dashboard} />
          </>
        )}
        {!dashboard && <QueryPlaceholder query={query} rowCount={2} />}
        {dashboard && <WorkInProgress />}
        {dashboard && !dashboard.has_products && <FirstSteps />}
        {dashboard?.has_products && (
          <>
            <PushPrompt />
            <UrgentAlerts dashboard={dashboard} />
          </>
        )}
      </ScrollView>
      <ScanShortcuts />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // Continues the header's color behind the first row of tiles, unless the banner lies between.
  headerExtension: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 52,
    backgroundColor: colors.gradientEnd,
  },
}));
