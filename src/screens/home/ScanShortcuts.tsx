import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

const SHORTCUTS = [
  { mode: 'entry', icon: 'south-west', tone: 'success' },
  { mode: 'exit', icon: 'north-east', tone: 'danger' },
] as const;

export function ScanShortcuts() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();

  return (
    <Stack gap="sm" style={styles.container}>
      {offlineReason && (
        <AppText variant="caption" color="secondary" align="center">
          {offlineReason}
        </AppText>
      )}
      <Row gap="md" align="stretch">
        {SHORTCUTS.map(({ mode, icon, tone }) => (
          <AppButton
            key={mode}
            variant="tinted"
            icon={icon}
            tone={tone}
            label={t(`shortcuts.${mode}`)}
            disabled={offlineReason !== null}
            onPress={() => navigation.navigate('Tabs', { screen: 'ScanTab', params: { mode } })}
            style={styles.button}
          />
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    // Clears the Scan button, which rises above the tab bar.
    paddingBottom: spacing.xxl,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  button: { flex: 1 },
}));
