import { useWrite } from '@/hooks/core/useWrite';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useStartStockCountMutation } from '@/services/entities/stockCounts';

/** Returns a function that counts one product: in its open count, or else in a new one. */
export function useCountProductAction(productId: string): () => void {
  const navigation = useAppNavigation();
  const [startCount] = useStartStockCountMutation();
  const openCount = (countId: string) => navigation.navigate('StockCount', { countId, productId });

  const start = useWrite({
    send: (_input: void, idempotencyKey) =>
      startCount({ body: { product_ids: [productId] }, idempotencyKey }).unwrap(),
    onSuccess: (count) => openCount(count.id),
    onError: (error) => {
      if (error.code !== 'already_being_counted') return false;
      openCount(String(error.params.stock_count_id));
      return true;
    },
  });
  return () => void start.submit();
}
