import { useShareDownload } from '@/hooks/core/useShareDownload';
import type { Order } from '@/models/orders';

export function useShareOrderPdf({ id, number }: Pick<Order, 'id' | 'number'>) {
  const { share, isPending } = useShareDownload();
  return {
    sharePdf: () =>
      share({ url: `/orders/${id}/pdf`, fileName: `${number}.pdf`, mimeType: 'application/pdf' }),
    isSharing: isPending,
  };
}
