import { useTranslation } from 'react-i18next';

import { ConfirmModal } from './ConfirmModal';

interface UnsavedChangesModalProps {
  onLeave: () => void;
  onStay: () => void;
}

export function UnsavedChangesModal({ onLeave, onStay }: UnsavedChangesModalProps) {
  const { t } = useTranslation();
  return (
    <ConfirmModal
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.leave')}
      cancelLabel={t('unsavedChanges.stay')}
      tone="danger"
      onConfirm={onLeave}
      onCancel={onStay}
    />
  );
}
