import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import { usePullToRefresh } from '@/components/data/usePullToRefresh';
import { PageLayout } from '@/components/layout/PageLayout';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { CardList } from '@/screens/documents/CardList';
import { DocumentPlaceholder, isNotFound } from '@/screens/documents/DocumentPlaceholder';
import { useGetOrderQuery } from '@/services/entities/orders';

import { OrderDetailFooter } from './OrderDetailFooter';
import { OrderMenu } from './OrderMenu';
import { OrderStatusPill } from './OrderStatusPill';
import { OrderSummary } from './OrderSummary';
import { formatOrderDate } from './orderTexts';
import { ReceivedLineCard } from './ReceivedLineCard';

export function OrderDetailPage({ orderId }: { orderId: string }) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const query = useGetOrderQuery(orderId);
  const refreshControl = usePullToRefresh(query.refetch);
  const order = query.currentData;

  if (!order || isNotFound(query))
    return <DocumentPlaceholder title={t('unnamed')} query={query} />;

  return (
    <PageLayout
      title={t('named', { number: order.number })}
      subtitle={formatOrderDate(order, timeZone)}
      actions={
        <>
          <OrderStatusPill order={order} compact />
          <OrderMenu
            order={order}
            onEnded={(ending) => ending === 'delete' && navigation.goBack()}
          />
        </>
      }
      footer={<OrderDetailFooter order={order} />}
    >
      <CardList
        data={order.lines}
        refreshControl={refreshControl}
        ListHeaderComponent={<OrderSummary order={order} />}
        renderItem={({ item }) => <ReceivedLineCard line={item} order={order} />}
      />
    </PageLayout>
  );
}
