import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { UnsavedChangesModal } from '@/components/dialogs/UnsavedChangesModal';
import { FormFooter } from '@/components/layout/FormFooter';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useSupplierForm } from '@/hooks/suppliers/useSupplierForm';
import type { Supplier } from '@/models/suppliers';

import { SupplierFields } from './SupplierFields';

interface SupplierSheetProps {
  /** Omit it to create a supplier. */
  supplier?: Supplier;
  focusedField: 'name' | 'email';
  onSaved: (supplier: Supplier) => void;
  onClose: () => void;
}

/** The supplier form, over the form or order that needs it. */
export function SupplierSheet({ supplier, focusedField, onSaved, onClose }: SupplierSheetProps) {
  const { t } = useTranslation('suppliers');
  const offlineReason = useOfflineReason(t('offline'));
  const { form, save, isSaving } = useSupplierForm(supplier, onSaved);
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <BottomSheet
      title={t(supplier ? 'edit' : 'new')}
      subtitle={t('sharedHint')}
      onClose={form.formState.isDirty ? () => setIsLeaving(true) : onClose}
      footer={
        <FormFooter
          primary={{
            label: t(supplier ? 'actions.save' : 'add'),
            loading: isSaving,
            onPress: save,
          }}
          disabledReason={offlineReason}
        />
      }
    >
      <SupplierFields form={form} focusedField={focusedField} />
      {isLeaving && <UnsavedChangesModal onLeave={onClose} onStay={() => setIsLeaving(false)} />}
    </BottomSheet>
  );
}
