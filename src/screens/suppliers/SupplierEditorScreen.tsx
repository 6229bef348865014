import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/layout/FormFooter';
import { PageLayout } from '@/components/layout/PageLayout';
import { useUnsavedChangesGuard } from '@/hooks/core/useUnsavedChangesGuard';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useSupplierForm } from '@/hooks/suppliers/useSupplierForm';
import type { ScreenProps } from '@/navigation/types';
import { useGetSuppliersQuery } from '@/services/entities/suppliers';

import { DeleteSupplierButton } from './DeleteSupplierButton';
import { SupplierFields } from './SupplierFields';

export function SupplierEditorScreen({ navigation, route }: ScreenProps<'SupplierEditor'>) {
  const { t } = useTranslation('suppliers');
  const isOnline = useIsOnline();
  const supplier = useGetSuppliersQuery().data?.find(({ id }) => id === route.params?.supplierId);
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
          disabledReason={isOnline ? null : t('offline')}
        />
      }
    >
      <SupplierFields form={form} />
      {guard.modal}
    </PageLayout>
  );
}
