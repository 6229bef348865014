import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { Stack } from '@/components/layout/Stack';
import { Notice } from '@/components/ui/Notice';
import { translateError } from '@/locales/translateError';
import { toApiError } from '@/services/core/apiError';
import { useTheme } from '@/styles/theme';
import { isPositiveQuantity, type Quantity } from '@/utils/quantities';
import { formatQuantityWithUnit } from '@/utils/units';

interface AllocationPlaceholderProps {
  error: unknown;
  unit: string;
  onRetry: () => void;
  onSetQuantity: (quantity: Quantity) => void;
  onRecordEntry: () => void;
}

/** Shown while an exit has no allocation: it is loading, stock is short, or the request failed. */
export function AllocationPlaceholder({
  error,
  unit,
  onRetry,
  onSetQuantity,
  onRecordEntry,
}: AllocationPlaceholderProps) {
  const { t } = useTranslation('scan');
  const { colors } = useTheme();

  function getRecoveryAction() {
    const { code, params } = toApiError(error);
    if (code !== 'insufficient_stock') return { label: t('actions.retry'), onPress: onRetry };
    const available = String(params.available);
    if (!isPositiveQuantity(available))
      return { label: t('exit.recordEntry'), onPress: onRecordEntry };
    return {
      label: t('exit.useAvailable', { quantity: formatQuantityWithUnit(available, unit) }),
      onPress: () => onSetQuantity(available),
    };
  }

  return (
    <View style={styles.placeholder}>
      {error ? (
        <Stack gap="sm">
          <Notice tone="danger" message={translateError(error)} />
          <AppButton variant="tinted" size="medium" {...getRecoveryAction()} />
        </Stack>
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
