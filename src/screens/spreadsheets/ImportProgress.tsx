import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { ImportActivity } from '@/hooks/spreadsheets/useImportFlow';
import { useTheme } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { ImportPage } from './ImportPage';

const STEP_NUMBERS = { reading: 1, checking: 2, importing: 3 };

interface ImportProgressProps {
  activity: ImportActivity;
  uploadRatio: number;
}

export function ImportProgress({ activity, uploadRatio }: ImportProgressProps) {
  const { t } = useTranslation('spreadsheets');
  const { colors } = useTheme();
  const percent = Math.floor(uploadRatio * 100);

  return (
    <ImportPage stepNumber={STEP_NUMBERS[activity]} scrollable>
      <Stack justify="center" fill>
        <Card gap="lg" style={styles.card}>
          <ActivityIndicator size="large" color={colors.accent} />
          <AppText variant="subtitle" align="center" role="heading" aria-live="polite">
            {t(`progress.${activity}`)}
          </AppText>
          <ProgressBar ratio={uploadRatio} label={t('progress.upload')} />
          <AppText variant="small" color="secondary" align="center">
            {percent < 100 ? t('progress.sending', { percent }) : t('progress.sent')}
          </AppText>
        </Card>
      </Stack>
    </ImportPage>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.xxxl },
});
