import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { Notice } from '@/components/ui/Notice';
import { translateError } from '@/locales/translateError';
import { toApiError } from '@/services/core/apiError';
import { useTheme } from '@/styles/theme';

interface AllocationPlaceholderProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown while an exit has no allocation: it is loading, stock is short, or the request failed. */
export function AllocationPlaceholder({ error, onRetry }: AllocationPlaceholderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!error) {
    return (
      <ActivityIndicator
        aria-label={t('lists.loading')}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <Notice tone="danger" message={translateError(error, 'scan')}>
      {toApiError(error).code !== 'insufficient_stock' && (
        <AppButton variant="text" tone="danger" label={t('actions.retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  // The height of an allocation of one lot, so that the stepper does not move when it arrives.
  spinner: { height: 132 },
});
