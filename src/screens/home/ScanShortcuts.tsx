import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { spacing } from '@/styles/tokens';

const SHORTCUTS = [
  { mode: 'entry', icon: 'south-west', tone: 'success' },
  { mode: 'exit', icon: 'north-east', tone: 'danger' },
] as const;

export function ScanShortcuts() {
  const { t } = useTranslation('home');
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

const styles = StyleSheet.create({
  // The bottom padding clears the Scan button, which rises above the tab bar.
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  button: { flex: 1 },
});
