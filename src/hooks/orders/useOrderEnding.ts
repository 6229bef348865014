import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import type { Order } from '@/models/orders';
import { useDeleteOrderMutation, useEndOrderMutation } from '@/services/entities/orders';

export type OrderEnding = 'cancel' | 'close' | 'delete';

/** Cancels, closes or deletes an order, after the user confirms `requestedEnding`. */
export function useOrderEnding({ id, number }: Order, onEnded: (ending: OrderEnding) => void) {
  const { t } = useTranslation('orders');
  const [endOrder] = useEndOrderMutation();
  const [deleteOrder] = useDeleteOrderMutation();
  const [requestedEnding, setRequestedEnding] = useState<OrderEnding | null>(null);

  const write = useWrite<OrderEnding>({
    send: (action) =>
      action === 'delete' ? deleteOrder(id).unwrap() : endOrder({ orderId: id, action }).unwrap(),
    onSuccess(_result, ending) {
      setRequestedEnding(null);
      showToast({ message: t(`${ending}.done`, { number }) });
      onEnded(ending);
    },
    onError: () => setRequestedEnding(null),
  });

  return {
    requestedEnding,
    setRequestedEnding,
    confirmEnding: write.submit,
    isEnding: write.isPending,
  };
}
