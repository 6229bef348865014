import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import type { Transfer } from '@/models/transfers';
import { useCancelTransferMutation } from '@/services/entities/transfers';

export function useTransferCancellation({ id: transferId, number }: Transfer) {
  const { t } = useTranslation('transfers');
  const [cancelTransfer] = useCancelTransferMutation();

  return useWrite<void, Transfer>({
    send: (_input, idempotencyKey) => cancelTransfer({ transferId, idempotencyKey }).unwrap(),
    onSuccess: () => showToast({ message: t('cancellation.done', { number }) }),
  });
}
