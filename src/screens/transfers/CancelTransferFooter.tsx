import { useTranslation } from 'react-i18next';

import { useTransferCancellation } from '@/hooks/transfers/useTransferCancellation';
import type { Transfer } from '@/models/transfers';
import { ConfirmingFooter } from '@/screens/documents/ConfirmingFooter';

export function CancelTransferFooter({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation('transfers');
  const cancellation = useTransferCancellation(transfer);
  return (
    <ConfirmingFooter
      primary={{
        label: t('cancellation.action'),
        variant: 'tinted',
        tone: 'danger',
        loading: cancellation.isPending,
        onPress: cancellation.submit,
      }}
      question={{
        title: t('cancellation.question', { number: transfer.number }),
        message: t('cancellation.consequence', { center: transfer.source_center_name }),
        confirmLabel: t('cancellation.confirm'),
        cancelLabel: t('cancellation.keep'),
        tone: 'danger',
      }}
    />
  );
}
