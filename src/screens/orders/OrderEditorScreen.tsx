import { skipToken } from '@reduxjs/toolkit/query';

import { useRole } from '@/hooks/session/useRole';
import type { ScreenProps } from '@/navigation/types';
import { useGetOrderQuery } from '@/services/entities/orders';

import { OrderDetailPage } from './OrderDetailPage';
import { OrderForm } from './OrderForm';

/** Shows the read-only page while an order loads, and for one that the user cannot edit. */
export function OrderEditorScreen({ route }: ScreenProps<'OrderEditor'>) {
  const orderId = route.params?.orderId;
  const { canManage } = useRole();
  const { currentData: order } = useGetOrderQuery(orderId ?? skipToken);
  const isEditable = canManage && order?.status === 'draft';
  if (orderId && !isEditable) return <OrderDetailPage orderId={orderId} />;
  return <OrderForm key={orderId} initialOrder={order} />;
}
