import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectInput } from '@/components/form/SelectInput';
import { FormFooter } from '@/components/layout/FormFooter';
import { PageLayout } from '@/components/layout/PageLayout';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useNewNoteForm } from '@/hooks/deliveryNotes/useNewNoteForm';
import { useNewNoteLines } from '@/hooks/deliveryNotes/useNewNoteLines';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import type { Order } from '@/models/orders';
import { ControlledSupplierSelect } from '@/screens/suppliers/ControlledSupplierSelect';
import { joinDetails } from '@/utils/text';

import { NoteHeaderFields } from '../NoteHeaderFields';
import { NewLineList } from './NewLineList';

interface NewNoteEditorProps {
  openOrders: Order[];
  initialOrder: Order | undefined;
}

export function NewNoteEditor({ openOrders, initialOrder }: NewNoteEditorProps) {
  const { t } = useTranslation('deliveryNotes');
  const center = useActiveCenter();
  const offlineReason = useOfflineReason();
  const { form, guard, save, isSaving } = useNewNoteForm(initialOrder);
  const noteLines = useNewNoteLines(form, openOrders);
  const orderOptions = openOrders.map((order) => ({
    value: order.id,
    label: joinDetails(order.number, order.supplier_name),
  }));

  const footer = (
    <FormFooter
      secondary={{
        label: t('actions.save'),
        disabled: offlineReason !== null || isSaving,
        onPress: () => save({ startScanning: false }),
      }}
      primary={{
        label: t('form.saveAndScan'),
        icon: 'qr-code-scanner',
        loading: isSaving,
        onPress: () => save({ startScanning: true }),
      }}
      disabledReason={offlineReason}
    />
  );

  return (
    <FormProvider {...form}>
      <PageLayout title={t('newNote')} subtitle={center.name} footer={footer}>
        <NewLineList noteLines={noteLines}>
          {openOrders.length > 0 && (
            <SelectInput
              label={t('form.order')}
              value={noteLines.orderId}
              options={[{ value: '', label: t('form.noOrder') }, ...orderOptions]}
              onChange={noteLines.selectOrder}
            />
          )}
          {noteLines.orderId === '' && (
            <ControlledSupplierSelect control={form.control} name="supplier_id" />
          )}
          <NoteHeaderFields autoFocus={initialOrder !== undefined} />
        </NewLineList>
        {guard.modal}
      </PageLayout>
    </FormProvider>
  );
}
