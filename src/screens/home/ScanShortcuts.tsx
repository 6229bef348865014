import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { useIsOnline } from '@/hooks/session/useIsOnline';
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
  const isOnline = useIsOnline();

  return (
    <Stack gap="sm" style={styles.container}>
      {!isOnline && (
        <AppText variant="caption" color="secondary" align="center">
          {t('errors.offline')}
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
            disabled={!isOnline}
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
