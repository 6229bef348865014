import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import { Notice } from '@/components/ui/Notice';
import { useRole } from '@/hooks/session/useRole';
import type { OrderDetail } from '@/models/orders';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SupplierCard } from '@/screens/suppliers/SupplierCard';

import { OrderEmailNotice } from './OrderEmailNotice';
import { OrderNotesSection } from './OrderNotesSection';
import { formatLineCount } from './orderTexts';

/** What the page of an order shows above its lines. */
export function OrderSummary({ order }: { order: OrderDetail }) {
  const { t } = useTranslation(['orders', 'documents']);
  const navigation = useAppNavigation();
  const { canManage } = useRole();
  const { supplier_name: name, supplier_email: email, supplier_phone: phone } = order;
  const editSupplier = () =>
    navigation.navigate('SupplierEditor', { supplierId: order.supplier_id });

  return (
    <Stack>
      <SupplierCard
        supplier={{ name, email, phone }}
        onPress={canManage ? editSupplier : undefined}
      />
      {order.status === 'sent' && <OrderEmailNotice order={order} />}
      {order.closed_at && <Notice tone="neutral" icon="lock" message={t('close.notice')} />}
      <OrderNotesSection notes={order.delivery_notes} />
      <SectionHeading title={t('documents:products')} detail={formatLineCount(order)} />
    </Stack>
  );
}
