import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/data/EmptyState';
import { ControlledInput } from '@/components/form/ControlledInput';
import { SelectInput } from '@/components/form/SelectInput';
import { PageLayout } from '@/components/layout/PageLayout';
import { useCenterForm } from '@/hooks/centers/useCenterForm';
import { useCenters } from '@/hooks/session/useCenters';
import type { Center } from '@/models/session';
import type { ScreenProps } from '@/navigation/types';
import { SaveFooter } from '@/screens/settings/SaveFooter';

import { TimeZoneInput } from './TimeZoneInput';

const CENTER_TYPES: Center['type'][] = ['clinic', 'medical_center', 'aesthetic_center'];

function CenterForm({ center, onCancel }: { center: Center; onCancel: () => void }) {
  const { t } = useTranslation(['settings', 'session']);
  const { control, submit, isPending, guardModal } = useCenterForm(center);
  const typeOptions = CENTER_TYPES.map((value) => ({
    value,
    label: t(`session:centers.types.${value}`),
  }));

  return (
    <PageLayout
      scrollable
      title={t('centers.edit')}
      subtitle={center.name}
      footer={<SaveFooter isPending={isPending} onSave={submit} onCancel={onCancel} />}
    >
      <ControlledInput
        control={control}
        name="name"
        label={t('centers.name')}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <SelectInput
            label={t('centers.type')}
            options={typeOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <ControlledInput
        control={control}
        name="address"
        label={t('centers.address')}
        hint={t('centers.addressHint')}
        multiline
      />
      <Controller
        control={control}
        name="time_zone"
        render={({ field }) => <TimeZoneInput value={field.value} onChange={field.onChange} />}
      />
      {guardModal}
    </PageLayout>
  );
}

export function CenterEditorScreen({ route, navigation }: ScreenProps<'CenterEditor'>) {
  const { t } = useTranslation('settings');
  const center = useCenters().find(({ id }) => id === route.params.centerId);

  if (center?.role === 'admin') return <CenterForm center={center} onCancel={navigation.goBack} />;
  return (
    <PageLayout title={t('centers.edit')}>
      <EmptyState icon="lock" tone="neutral" title={t('centers.adminsOnly')} />
    </PageLayout>
  );
}
