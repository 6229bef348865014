import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import { QueryPlaceholder } from '@/components/data/QueryPlaceholder';
import { RowGroup } from '@/components/data/RowGroup';
import { PageLayout } from '@/components/layout/PageLayout';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Notice } from '@/components/ui/Notice';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SupplierCard } from '@/screens/suppliers/SupplierCard';
import { toApiError } from '@/services/core/apiError';
import { useGetOrderQuery } from '@/services/entities/orders';

import { OrderDetailFooter } from './OrderDetailFooter';
import { OrderEmailNotice } from './OrderEmailNotice';
import { OrderMenu } from './OrderMenu';
import { OrderNotesSection } from './OrderNotesSection';
import { OrderStatusPill } from './OrderStatusPill';
import { formatLineCount, formatOrderDate } from './orderTexts';
import { ReceivedLineRow } from './ReceivedLineRow';

export function OrderDetailPage({ orderId }: { orderId: string }) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const query = useGetOrderQuery(orderId);
  const order = query.currentData;

  if (!order || toApiError(query.error).status === 404) {
    return (
      <PageLayout title={t('unnamed')} scrollable>
        <QueryPlaceholder query={query} />
      </PageLayout>
    );
  }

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
      scrollable
      onRefresh={query.refetch}
      footer={<OrderDetailFooter order={order} />}
    >
      <SupplierCard
        supplier={{
          name: order.supplier_name,
          email: order.supplier_email,
          phone: order.supplier_phone,
        }}
      />
      {order.status === 'sent' && <OrderEmailNotice order={order} />}
      {order.closed_at && <Notice tone="neutral" icon="lock" message={t('close.notice')} />}
      <OrderNotesSection notes={order.delivery_notes} />
      <SectionHeading title={t('products')} detail={formatLineCount(order)} />
      {order.lines.length > 0 && (
        <RowGroup>
          {order.lines.map((line) => (
            <ReceivedLineRow key={line.id} line={line} order={order} />
          ))}
        </RowGroup>
      )}
    </PageLayout>
  );
}
