import { useTranslation } from 'react-i18next';

import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useSignOut } from '@/hooks/session/useSignOut';

export function SignOutModal({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('session');
  const isOnline = useIsOnline();
  const { signOut, isPending } = useSignOut();

  return (
    <ConfirmModal
      title={t('signOut.title')}
      message={t(isOnline ? 'signOut.message' : 'signOut.offlineMessage')}
      confirmLabel={t('signOut.action')}
      tone="danger"
      loading={isPending}
      onConfirm={signOut}
      onCancel={onClose}
    />
  );
}
