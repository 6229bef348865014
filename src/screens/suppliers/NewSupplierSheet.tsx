import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { UnsavedChangesModal } from '@/components/dialogs/UnsavedChangesModal';
import { FormFooter } from '@/components/layout/FormFooter';
import { useSupplierForm } from '@/hooks/suppliers/useSupplierForm';
import type { Supplier } from '@/models/suppliers';

import { SupplierFields } from './SupplierFields';

interface NewSupplierSheetProps {
  onCreated: (supplier: Supplier) => void;
  onClose: () => void;
}

export function NewSupplierSheet({ onCreated, onClose }: NewSupplierSheetProps) {
  const { t } = useTranslation('suppliers');
  const { form, save, isSaving } = useSupplierForm(undefined, onCreated);
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <BottomSheet
      title={t('new')}
      onClose={form.formState.isDirty ? () => setIsLeaving(true) : onClose}
      footer={<FormFooter primary={{ label: t('add'), loading: isSaving, onPress: save }} />}
    >
      <SupplierFields form={form} />
      {isLeaving && <UnsavedChangesModal onLeave={onClose} onStay={() => setIsLeaving(false)} />}
    </BottomSheet>
  );
}
