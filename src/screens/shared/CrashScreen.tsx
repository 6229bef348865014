import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/data/EmptyState';
import { useAppDispatch } from '@/store/hooks';
import { clearQueryCache } from '@/store/sessionThunks';
import { createStyles } from '@/styles/theme';

/** Replaces the navigator after a rendering error. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('session');
  const styles = useStyles();
  const dispatch = useAppDispatch();

  function restart() {
    // A cached response may be what caused the error.
    dispatch(clearQueryCache());
    resetErrorBoundary();
  }

  return (
    <SafeAreaView style={styles.page}>
      <EmptyState
        icon="error-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), icon: 'home', onPress: restart }}
      />
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
