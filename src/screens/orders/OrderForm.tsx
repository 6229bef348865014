import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { PageLayout } from '@/components/layout/PageLayout';
import { useUnsavedChangesGuard } from '@/hooks/core/useUnsavedChangesGuard';
import { type SaveIntent, useOrderForm } from '@/hooks/orders/useOrderForm';
import { useOrderLines } from '@/hooks/orders/useOrderLines';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import type { OrderDetail } from '@/models/orders';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { OrderConflictFooter } from './OrderConflictFooter';
import { OrderEditorFooter } from './OrderEditorFooter';
import { OrderLineList } from './OrderLineList';
import { OrderMenu } from './OrderMenu';
import { OrderStatusPill } from './OrderStatusPill';
import { SendOrderSheet } from './SendOrderSheet';

export function OrderForm({ initialOrder }: { initialOrder: OrderDetail | undefined }) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const center = useActiveCenter();
  const { form, order, isDirty, save, savingIntent, conflict } = useOrderForm(
    initialOrder,
    continueAfterSave,
  );
  const orderLines = useOrderLines(form);
  const guard = useUnsavedChangesGuard(isDirty);
  const [sendingOrderId, setSendingOrderId] = useState<string | null>(null);

  function closeEditor() {
    guard.allowLeaving();
    navigation.goBack();
  }

  function continueAfterSave({ id, number }: OrderDetail, intent: SaveIntent) {
    if (intent === 'send') return setSendingOrderId(id);
    showToast({ message: t('editor.saved', { number }) });
    closeEditor();
  }

  return (
    <PageLayout
      title={order ? t('named', { number: order.number }) : t('new')}
      subtitle={center.name}
      actions={
        order && (
          <>
            <OrderStatusPill order={order} />
            <OrderMenu order={order} hasUnsavedChanges={isDirty} onEnded={closeEditor} />
          </>
        )
      }
      footer={
        conflict ? (
          <OrderConflictFooter {...conflict} />
        ) : (
          <OrderEditorFooter
            hasLines={orderLines.lines.length > 0}
            savingIntent={savingIntent}
            onSave={save}
          />
        )
      }
    >
      <OrderLineList control={form.control} orderLines={orderLines} />
      {sendingOrderId && (
        <SendOrderSheet
          orderId={sendingOrderId}
          onClose={() => setSendingOrderId(null)}
          onSent={() => navigation.replace('OrderDetail', { orderId: sendingOrderId })}
        />
      )}
      {guard.modal}
    </PageLayout>
  );
}
