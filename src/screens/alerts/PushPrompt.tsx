import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { Notice } from '@/components/ui/Notice';
import { usePushStatus } from '@/hooks/push/usePushStatus';
import { useRole } from '@/hooks/session/useRole';

/** Explains pushes to a manager before the system asks, which it does only once. */
export function PushPrompt() {
  const { t } = useTranslation('alerts');
  const { canManage } = useRole();
  const { status, requestPermission } = usePushStatus();
  if (!canManage || status !== 'undetermined') return null;

  return (
    <Notice
      icon="notifications-active"
      title={t('push.promptTitle')}
      message={t('push.promptMessage')}
    >
      <AppButton size="medium" label={t('push.turnOn')} onPress={requestPermission} />
    </Notice>
  );
}
