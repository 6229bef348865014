import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { FilterChips } from '@/components/form/FilterChips';
import { QuantityStepper } from '@/components/form/QuantityStepper';
import { MAX_WARNING_DAYS, useExpiryWarningForm } from '@/hooks/settings/useProfileForms';

import { SaveFooter } from './SaveFooter';

const PRESET_DAYS = [30, 60, 90];

export function ExpiryWarningSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('settings');
  const { control, submit, isPending } = useExpiryWarningForm(onClose);
  const { field, fieldState } = useController({ control, name: 'days' });

  return (
    <BottomSheet
      title={t('expiryWarning.title')}
      subtitle={t('expiryWarning.explanation')}
      onClose={onClose}
      footer={<SaveFooter isPending={isPending} onSave={submit} onCancel={onClose} />}
    >
      <QuantityStepper
        label={t('expiryWarning.days')}
        caption={t('expiryWarning.caption', { count: Number(field.value) })}
        max={String(MAX_WARNING_DAYS)}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <FilterChips
        wrap
        options={PRESET_DAYS.map((count) => ({
          value: String(count),
          label: t('dates.dayCount', { count }),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </BottomSheet>
  );
}
