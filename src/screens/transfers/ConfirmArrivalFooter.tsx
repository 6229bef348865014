import { useTranslation } from 'react-i18next';

import type { TransferReceipt } from '@/hooks/transfers/useTransferReceipt';
import type { Transfer } from '@/models/transfers';
import { ConfirmingFooter } from '@/screens/documents/ConfirmingFooter';

interface ConfirmArrivalFooterProps {
  transfer: Transfer;
  receipt: TransferReceipt;
}

export function ConfirmArrivalFooter({ transfer, receipt }: ConfirmArrivalFooterProps) {
  const { t } = useTranslation('transfers');
  return (
    <ConfirmingFooter
      primary={{
        label: t('receipt.confirm'),
        icon: 'check',
        tone: 'success',
        loading: receipt.isConfirming,
        onPress: receipt.confirm,
      }}
      disabledReason={receipt.missingInput}
      question={{
        title: t('receipt.question', { number: transfer.number }),
        message: t('receipt.consequence', { center: transfer.destination_center_name }),
        confirmLabel: t('receipt.addToStock'),
        tone: 'success',
      }}
    />
  );
}
