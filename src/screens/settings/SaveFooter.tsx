import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/layout/FormFooter';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';

interface SaveFooterProps {
  isPending: boolean;
  onSave: () => void;
  onCancel: () => void;
}

export function SaveFooter({ isPending, onSave, onCancel }: SaveFooterProps) {
  const { t } = useTranslation('settings');
  const offlineReason = useOfflineReason(t('connectionNeeded'));

  return (
    <FormFooter
      secondary={{ label: t('actions.cancel'), onPress: onCancel }}
      primary={{ label: t('actions.save'), loading: isPending, onPress: onSave }}
      disabledReason={offlineReason}
    />
  );
}
