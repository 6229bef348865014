import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/layout/FormFooter';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import type { SaveIntent } from '@/hooks/orders/useOrderForm';

interface OrderEditorFooterProps {
  hasLines: boolean;
  savingIntent: SaveIntent | null;
  onSave: (intent: SaveIntent) => void;
}

export function OrderEditorFooter({ hasLines, savingIntent, onSave }: OrderEditorFooterProps) {
  const { t } = useTranslation('orders');
  const offlineReason = useOfflineReason(t('offline'));
  return (
    <FormFooter
      secondary={{
        label: t('editor.saveDraft'),
        disabled: offlineReason !== null,
        loading: savingIntent === 'close',
        onPress: () => onSave('close'),
      }}
      primary={{
        label: t('editor.send'),
        icon: 'send',
        loading: savingIntent === 'send',
        onPress: () => onSave('send'),
      }}
      disabledReason={offlineReason ?? (hasLines ? null : t('errors.order_empty'))}
    />
  );
}
