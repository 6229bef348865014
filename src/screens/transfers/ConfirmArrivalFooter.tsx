import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { FormFooter } from '@/components/layout/FormFooter';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import type { TransferReceipt } from '@/hooks/transfers/useTransferReceipt';
import type { Transfer } from '@/models/transfers';

interface ConfirmArrivalFooterProps {
  transfer: Transfer;
  receipt: TransferReceipt;
}

export function ConfirmArrivalFooter({ transfer, receipt }: ConfirmArrivalFooterProps) {
  const { t } = useTranslation('transfers');
  const isOnline = useIsOnline();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <FormFooter
        primary={{
          label: t('receipt.confirm'),
          icon: 'check',
          tone: 'success',
          loading: receipt.isConfirming,
          onPress: () => setIsAsking(true),
        }}
        disabledReason={isOnline ? receipt.missingInput : t('errors.offline')}
      />
      <ConfirmModal
        visible={isAsking}
        title={t('receipt.question', { number: transfer.number })}
        message={t('receipt.consequence', { center: transfer.destination_center_name })}
        confirmLabel={t('receipt.addToStock')}
        tone="success"
        onCancel={() => setIsAsking(false)}
        onConfirm={() => {
          setIsAsking(false);
          void receipt.confirm();
        }}
      />
    </>
  );
}
