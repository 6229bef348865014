import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AppButtonProps } from '@/components/buttons/AppButton';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { UnsavedChangesModal } from '@/components/dialogs/UnsavedChangesModal';
import { FormFooter } from '@/components/layout/FormFooter';
import { Stack } from '@/components/layout/Stack';
import { Notice } from '@/components/ui/Notice';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import type { StockWriteStatus } from '@/hooks/scan/useStockWrite';
import type { Product } from '@/models/products';
import type { ScanResult } from '@/models/scan';
import { formatExpiredNote } from '@/screens/products/productTexts';
import { joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

export interface ProductSheetProps {
  product: Product;
  /** The scan that identified `product`, if there was one. */
  result?: ScanResult;
  onClose: () => void;
}

interface StockFormSheetProps extends ProductSheetProps {
  write: StockWriteStatus;
  action: AppButtonProps;
  disabledReason?: string;
  hasUnsavedText?: boolean;
  children: ReactNode;
}

/** The frame of an entry or an exit. An unanswered write replaces the form until it is resolved. */
export function StockFormSheet({
  product,
  result,
  write,
  action,
  disabledReason,
  hasUnsavedText,
  onClose,
  children,
}: StockFormSheetProps) {
  const { t } = useTranslation('scan');
  const offlineReason = useOfflineReason();
  const [isLeaving, setIsLeaving] = useState(false);
  const { isPending, retry } = write;

  const stockText = t('sheet.inStock', {
    quantity: formatQuantityWithUnit(product.total_quantity, product.unit),
  });
  const keepForm = () => setIsLeaving(false);

  function requestClose() {
    if (isPending) return;
    if (retry || hasUnsavedText) setIsLeaving(true);
    else onClose();
  }

  return (
    <BottomSheet
      title={product.name}
      subtitle={joinDetails(product.sku, `${stockText} ${formatExpiredNote(product) ?? ''}`.trim())}
      overCamera={result !== undefined}
      onClose={requestClose}
      footer={
        retry ? (
          <FormFooter
            primary={{
              label: t('unanswered.retry'),
              icon: 'refresh',
              loading: isPending,
              onPress: retry,
            }}
          />
        ) : (
          <FormFooter
            primary={{ ...action, loading: isPending || action.loading }}
            disabledReason={isPending ? null : (offlineReason ?? disabledReason)}
          />
        )
      }
    >
      {retry ? (
        <Notice
          tone="warning"
          icon="sync-problem"
          title={t('unanswered.title', { action: action.label })}
          message={t('unanswered.message')}
        />
      ) : (
        <Stack style={isPending && styles.locked}>{children}</Stack>
      )}
      {isLeaving && !retry && <UnsavedChangesModal onLeave={onClose} onStay={keepForm} />}
      {isLeaving && retry && (
        <ConfirmModal
          title={t('unanswered.leaveTitle')}
          message={t('unanswered.leaveMessage')}
          confirmLabel={t('unsavedChanges.leave')}
          onConfirm={onClose}
          onCancel={keepForm}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
});
