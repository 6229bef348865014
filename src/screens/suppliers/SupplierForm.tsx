import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/layout/FormFooter';
import { PageLayout } from '@/components/layout/PageLayout';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useUnsavedChangesGuard } from '@/hooks/core/useUnsavedChangesGuard';
import { useSupplierForm } from '@/hooks/suppliers/useSupplierForm';
import type { Supplier } from '@/models/suppliers';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { DeleteSupplierButton } from './DeleteSupplierButton';
import { SupplierFields } from './SupplierFields';

/** Edits `supplier`, or creates one if it is undefined. */
export function SupplierForm({ supplier }: { supplier: Supplier | undefined }) {
  const { t } = useTranslation('suppliers');
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason(t('offline'));
  const { form, save, isSaving } = useSupplierForm(supplier, closeEditor);
  const guard = useUnsavedChangesGuard(form.formState.isDirty);

  function closeEditor() {
    guard.allowLeaving();
    navigation.goBack();
  }

  return (
    <PageLayout
      title={t(supplier ? 'edit' : 'new')}
      subtitle={t('sharedHint')}
      actions={supplier && <DeleteSupplierButton supplier={supplier} onDeleted={closeEditor} />}
      scrollable
      footer={
        <FormFooter
          secondary={{ label: t('actions.cancel'), onPress: navigation.goBack }}
          primary={{ label: t('actions.save'), icon: 'check', loading: isSaving, onPress: save }}
          disabledReason={offlineReason}
        />
      }
    >
      <SupplierFields form={form} focusedField={supplier ? undefined : 'name'} />
      {guard.modal}
    </PageLayout>
  );
}
