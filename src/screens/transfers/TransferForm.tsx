import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { SelectInput } from '@/components/form/SelectInput';
import { FormFooter } from '@/components/layout/FormFooter';
import { PageLayout } from '@/components/layout/PageLayout';
import { Stack } from '@/components/layout/Stack';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useUnsavedChangesGuard } from '@/hooks/core/useUnsavedChangesGuard';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import type { TransferValues } from '@/hooks/transfers/transferValues';
import { useTransferForm } from '@/hooks/transfers/useTransferForm';
import type { Transfer, TransferDestination } from '@/models/transfers';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { CardList } from '@/screens/documents/CardList';
import { LinesHeading } from '@/screens/documents/LinesHeading';

import { AddTransferLineButtons } from './AddTransferLineButtons';
import { TransferLineCard } from './TransferLineCard';

interface TransferFormProps {
  destinations: TransferDestination[];
  defaultValues: TransferValues;
}

export function TransferForm({ destinations, defaultValues }: TransferFormProps) {
  const { t } = useTranslation('transfers');
  const navigation = useAppNavigation();
  const center = useActiveCenter();
  const offlineReason = useOfflineReason();
  const form = useTransferForm(defaultValues, openTransfer);
  const guard = useUnsavedChangesGuard(form.isDirty);

  function openTransfer(transfer: Transfer) {
    showToast({ message: t('form.sent', { center: transfer.destination_center_name }) });
    guard.allowLeaving();
    navigation.replace('TransferDetail', { transferId: transfer.id });
  }

  const emptyReason = form.lines.length === 0 ? t('form.noLines') : null;
  const header = (
    <Stack>
      {' '}
      <Controller
        control={form.control}
        name="destinationCenterId"
        render={({ field, fieldState }) => (
          <SelectInput
            label={t('form.destination')}
            placeholder={t('form.destinationPlaceholder')}
            options={destinations.map(({ id, name }) => ({ value: id, label: name }))}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <LinesHeading lineCount={form.lines.length} />
    </Stack>
  );

  return (
    <PageLayout
      title={t('new')}
      subtitle={t('from', { center: center.name })}
      footer={
        <FormFooter
          primary={{
            label: t('form.send'),
            icon: 'send',
            loading: form.isSending,
            onPress: form.send,
          }}
          disabledReason={offlineReason ?? emptyReason}
        />
      }
    >
      <CardList
        data={form.lines}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <TransferLineCard
            control={form.control}
            index={index}
            product={item.product}
            onRemove={() => form.removeLine(index)}
          />
        )}
        ListFooterComponent={<AddTransferLineButtons onAdd={form.addLine} />}
      />
      {guard.modal}
    </PageLayout>
  );
}
