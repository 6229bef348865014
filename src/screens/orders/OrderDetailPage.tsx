import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import { RowGroup } from '@/components/data/RowGroup';
import { PageLayout } from '@/components/layout/PageLayout';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Notice } from '@/components/ui/Notice';
import { useRole } from '@/hooks/session/useRole';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { DocumentPlaceholder, isNotFound } from '@/screens/documents/DocumentPlaceholder';
import { SupplierCard } from '@/screens/suppliers/SupplierCard';
import { useGetOrderQuery } from '@/services/entities/orders';

import { OrderDetailFooter } from './OrderDetailFooter';
import { OrderEmailNotice } from './OrderEmailNotice';
import { OrderMenu } from './OrderMenu';
import { OrderNotesSection } from './OrderNotesSection';
import { OrderStatusPill } from './OrderStatusPill';
import { formatLineCount, formatOrderDate } from './orderTexts';
import { ReceivedLineRow } from './ReceivedLineRow';

export function OrderDetailPage({ orderId }: { orderId: string }) {
  const { t } = useTranslation(['orders', 'documents']);
  const navigation = useAppNavigation();
  const { canManage } = useRole();
  const timeZone = useTimeZone();
  const query = useGetOrderQuery(orderId);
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
        onPress={
          canManage
            ? () => navigation.navigate('SupplierEditor', { supplierId: order.supplier_id })
            : undefined
        }
      />
      {order.status === 'sent' && <OrderEmailNotice order={order} />}
      {order.closed_at && <Notice tone="neutral" icon="lock" message={t('close.notice')} />}
      <OrderNotesSection notes={order.delivery_notes} />
      <SectionHeading title={t('documents:products')} detail={formatLineCount(order)} />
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
