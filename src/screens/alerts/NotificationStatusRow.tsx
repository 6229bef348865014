import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/data/ListRow';
import { type PushStatus, usePushStatus } from '@/hooks/push/usePushStatus';
import { useCenters } from '@/hooks/session/useCenters';
import { useDevice } from '@/services/dependencies';

/** Shows whether this phone gets pushes. A tap takes the step that changes that. */
export function NotificationStatusRow() {
  const { t } = useTranslation('alerts');
  const { system } = useDevice();
  const { status, requestPermission, registerDevice } = usePushStatus();
  const isRecipient = useCenters().some(({ role }) => role !== 'staff');
  const state = isRecipient ? status : 'managersOnly';

  const actions: Record<PushStatus | 'managersOnly', (() => unknown) | undefined> = {
    granted: system.openSettings,
    denied: system.openSettings,
    undetermined: requestPermission,
    unregistered: registerDevice,
    unavailable: undefined,
    managersOnly: undefined,
  };

  return (
    <ListRow
      icon={state === 'granted' ? 'notifications-active' : 'notifications-off'}
      tone={state === 'granted' ? 'primary' : 'neutral'}
      title={t('push.title')}
      subtitle={state && t(`push.statuses.${state}`)}
      onPress={state && actions[state]}
    />
  );
}
