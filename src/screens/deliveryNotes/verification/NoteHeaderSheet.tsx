import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { UnsavedChangesModal } from '@/components/dialogs/UnsavedChangesModal';
import { FormFooter } from '@/components/layout/FormFooter';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useNoteHeaderForm } from '@/hooks/deliveryNotes/useNoteHeaderForm';
import type { DeliveryNote } from '@/models/deliveryNotes';

import { NoteHeaderFields } from '../NoteHeaderFields';

interface NoteHeaderSheetProps {
  note: DeliveryNote;
  onClose: () => void;
}

export function NoteHeaderSheet({ note, onClose }: NoteHeaderSheetProps) {
  const { t } = useTranslation('deliveryNotes');
  const { form, save, isSaving } = useNoteHeaderForm(note, onClose);
  const offlineReason = useOfflineReason();
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <BottomSheet
      title={t('details.edit')}
      subtitle={note.supplier_name}
      footer={
        <FormFooter
          primary={{ label: t('actions.save'), loading: isSaving, onPress: save }}
          disabledReason={offlineReason}
        />
      }
      onClose={form.formState.isDirty ? () => setIsLeaving(true) : onClose}
    >
      <FormProvider {...form}>
        <NoteHeaderFields />
      </FormProvider>
      {isLeaving && <UnsavedChangesModal onLeave={onClose} onStay={() => setIsLeaving(false)} />}
    </BottomSheet>
  );
}
