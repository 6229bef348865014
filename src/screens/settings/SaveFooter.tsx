import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/layout/FormFooter';
import { useIsOnline } from '@/hooks/session/useIsOnline';

interface SaveFooterProps {
  isPending: boolean;
  onSave: () => void;
  onCancel: () => void;
}

export function SaveFooter({ isPending, onSave, onCancel }: SaveFooterProps) {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();

  return (
    <FormFooter
      secondary={{ label: t('actions.cancel'), onPress: onCancel }}
      primary={{ label: t('actions.save'), loading: isPending, onPress: onSave }}
      disabledReason={isOnline ? null : t('connectionNeeded')}
    />
  );
}
