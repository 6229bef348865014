import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import {
  useCancelStockCountMutation,
  usePostStockCountMutation,
} from '@/services/entities/stockCounts';

export type ClosingAction = 'post' | 'cancel';

/** Posts or cancels a count, after the user has confirmed `requestedAction`. */
export function useCountClosing(countId: string, onClosed: () => void) {
  const { t } = useTranslation('stockCounts');
  const [requestedAction, setRequestedAction] = useState<ClosingAction | null>(null);
  const [postCount] = usePostStockCountMutation();
  const [cancelCount] = useCancelStockCountMutation();

  const close = useWrite({
    send: (action: ClosingAction, idempotencyKey) =>
      (action === 'post' ? postCount : cancelCount)({ countId, idempotencyKey }).unwrap(),
    onSuccess: (count, action) => {
      setRequestedAction(null);
      showToast({ message: t(`${action}.done`, { number: count.number }) });
      onClosed();
    },
    onError: () => setRequestedAction(null),
  });

  return {
    requestedAction,
    setRequestedAction,
    closeCount: close.submit,
    isPending: close.isPending,
  };
}
