import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { FormFooter } from '@/components/layout/FormFooter';
import { PageLayout } from '@/components/layout/PageLayout';
import { Notice } from '@/components/ui/Notice';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useUnsavedChangesGuard } from '@/hooks/core/useUnsavedChangesGuard';
import { useProductForm } from '@/hooks/products/useProductForm';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import { useRole } from '@/hooks/session/useRole';
import type { Product, ProductPrefill } from '@/models/products';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { BarcodeFields } from './BarcodeFields';
import { DeleteProductButton } from './DeleteProductButton';
import { IdentityFields } from './IdentityFields';
import { LevelFields } from './LevelFields';
import { OrderingFields } from './OrderingFields';

interface ProductFormProps {
  product?: Product;
  prefill?: ProductPrefill;
}

export function ProductForm({ product, prefill = {} }: ProductFormProps) {
  const { t } = useTranslation('products');
  const navigation = useAppNavigation();
  const center = useActiveCenter();
  const { canManage } = useRole();
  const offlineReason = useOfflineReason();
  const { form, save, isSaving, hasConflict, loadLatestVersion } = useProductForm({
    product,
    prefill,
    onSaved: closeAfterSave,
  });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);

  function closeAfterSave({ id, name }: Product) {
    showToast({ message: t('editor.saved', { name }) });
    guard.allowLeaving();
    // A scanner continues with its code. Any other new product opens, ready for its first entry.
    if (product || prefill.barcode) navigation.goBack();
    else navigation.replace('ProductDetail', { productId: id });
  }

  function closeAfterDelete() {
    guard.allowLeaving();
    navigation.popToTop();
  }

  const footer = (
    <FormFooter
      disabledReason={offlineReason}
      secondary={
        hasConflict
          ? { label: t('editor.loadLatest'), onPress: loadLatestVersion }
          : { label: t('actions.cancel'), onPress: navigation.goBack }
      }
      primary={{
        label: t(hasConflict ? 'editor.saveAnyway' : 'actions.save'),
        loading: isSaving,
        onPress: save,
      }}
    />
  );
  const conflictNotice = hasConflict && (
    <Notice
      tone="warning"
      title={t('errors.edit_conflict')}
      message={t('editor.conflictMessage')}
    />
  );

  return (
    <PageLayout
      scrollable
      title={t(product ? 'editor.editTitle' : 'editor.newTitle')}
      subtitle={center.name}
      toolbar={conflictNotice}
      footer={footer}
    >
      <IdentityFields control={form.control} product={product} />
      <BarcodeFields form={form} />
      <LevelFields form={form} product={product} />
      <OrderingFields control={form.control} />
      {product && canManage && (
        <DeleteProductButton product={product} onDeleted={closeAfterDelete} />
      )}
      {guard.modal}
    </PageLayout>
  );
}
