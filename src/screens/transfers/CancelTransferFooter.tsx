import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { FormFooter } from '@/components/layout/FormFooter';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useTransferCancellation } from '@/hooks/transfers/useTransferCancellation';
import type { Transfer } from '@/models/transfers';

export function CancelTransferFooter({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation('transfers');
  const isOnline = useIsOnline();
  const cancellation = useTransferCancellation(transfer);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <FormFooter
        primary={{
          label: t('cancellation.action'),
          variant: 'tinted',
          tone: 'danger',
          loading: cancellation.isPending,
          onPress: () => setIsAsking(true),
        }}
        disabledReason={isOnline ? null : t('errors.offline')}
      />
      <ConfirmModal
        visible={isAsking}
        title={t('cancellation.question', { number: transfer.number })}
        message={t('cancellation.consequence', { center: transfer.source_center_name })}
        confirmLabel={t('cancellation.confirm')}
        cancelLabel={t('cancellation.keep')}
        tone="danger"
        onCancel={() => setIsAsking(false)}
        onConfirm={() => {
          setIsAsking(false);
          void cancellation.submit();
        }}
      />
    </>
  );
}
