import type { ScreenProps } from '@/navigation/types';

import { OrderDetailPage } from './OrderDetailPage';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  return <OrderDetailPage orderId={route.params.orderId} />;
}
