import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledExpiryInput } from '@/components/form/ControlledExpiryInput';
import { ControlledInput } from '@/components/form/ControlledInput';
import type { NoteHeaderValues } from '@/hooks/deliveryNotes/schemas';

/** The number and date fields of the enclosing `FormProvider`. */
export function NoteHeaderFields({ autoFocus }: { autoFocus?: boolean }) {
  const { t } = useTranslation(['deliveryNotes', 'documents']);
  const { control } = useFormContext<NoteHeaderValues>();
  return (
    <>
      <ControlledInput
        control={control}
        name="note_number"
        label={t('form.number')}
        placeholder={t('form.numberPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={autoFocus}
      />
      <ControlledExpiryInput
        control={control}
        name="note_date"
        label={t('form.date')}
        placeholder={t('documents:datePlaceholder')}
      />
    </>
  );
}
