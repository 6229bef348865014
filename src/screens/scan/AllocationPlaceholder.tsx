import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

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
  return (
    <View style={styles.placeholder}>
      {error ? (
        <Notice tone="danger" message={translateError(error)}>
          {toApiError(error).code !== 'insufficient_stock' && (
            <AppButton variant="text" tone="danger" label={t('actions.retry')} onPress={onRetry} />
          )}
        </Notice>
      ) : (
        <ActivityIndicator aria-label={t('lists.loading')} color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of an allocation of one lot, so that the stepper stays under the user's finger.
  placeholder: { minHeight: 132, justifyContent: 'center' },
});
