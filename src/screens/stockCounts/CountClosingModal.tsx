import { useTranslation } from 'react-i18next';

import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import type { useCountClosing } from '@/hooks/stockCounts/useCountClosing';
import type { StockCount } from '@/models/stockCounts';

interface CountClosingModalProps {
  count: StockCount;
  closing: ReturnType<typeof useCountClosing>;
}

export function CountClosingModal({ count, closing }: CountClosingModalProps) {
  const { t } = useTranslation('stockCounts');
  const action = closing.requestedAction;
  if (!action) return null;

  const uncountedCount = count.product_count - count.counted_product_count;
  const postSentences = [
    count.difference_count > 0
      ? t('post.changes', { count: count.difference_count })
      : t('post.noChanges'),
    uncountedCount > 0 && t('post.uncounted', { count: uncountedCount }),
  ];
  return (
    <ConfirmModal
      title={t(`${action}.title`)}
      message={action === 'post' ? postSentences.filter(Boolean).join(' ') : t('cancel.message')}
      confirmLabel={t(`${action}.action`)}
      cancelLabel={t('keepCounting')}
      tone={action === 'post' ? 'primary' : 'danger'}
      loading={closing.isPending}
      onConfirm={() => closing.closeCount(action)}
      onCancel={() => closing.setRequestedAction(null)}
    />
  );
}
