import { useTranslation } from 'react-i18next';

import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { FormFooter } from '@/components/layout/FormFooter';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import type { NoteVerification } from '@/hooks/deliveryNotes/useNoteVerification';

import { ConfirmNoteModal } from './ConfirmNoteModal';

export function ManagerFooter({
  verification: { note, checkedCount, decision },
}: {
  verification: NoteVerification;
}) {
  const { t } = useTranslation('deliveryNotes');
  const offlineReason = useOfflineReason();
  const { dialog, setDialog, confirm, reject, isPending } = decision;

  function getDisabledReason() {
    if (note.line_count === 0) return t('errors.empty_delivery_note');
    if (checkedCount < note.line_count)
      return t('confirm.checkMore', { count: note.line_count - checkedCount });
    return note.lines.some((line) => line.is_recalled) ? t('confirm.hasRecalledLot') : null;
  }

  return (
    <>
      <FormFooter
        secondary={{
          label: t('reject.action'),
          tone: 'danger',
          disabled: offlineReason !== null,
          onPress: () => setDialog('reject'),
        }}
        primary={{ label: t('confirm.action'), onPress: () => setDialog('confirm') }}
        disabledReason={offlineReason ?? getDisabledReason()}
      />
      {dialog === 'confirm' && (
        <ConfirmNoteModal
          note={note}
          loading={isPending}
          onConfirm={confirm}
          onCancel={() => setDialog(null)}
        />
      )}
      <ConfirmModal
        visible={dialog === 'reject'}
        title={t('reject.title')}
        message={t('reject.message')}
        confirmLabel={t('reject.confirm')}
        tone="danger"
        loading={isPending}
        onConfirm={reject}
        onCancel={() => setDialog(null)}
      />
    </>
  );
}
