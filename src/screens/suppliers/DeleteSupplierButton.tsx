import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import type { Supplier } from '@/models/suppliers';
import { useDeleteSupplierMutation } from '@/services/entities/suppliers';

interface DeleteSupplierButtonProps {
  supplier: Supplier;
  onDeleted: () => void;
}

export function DeleteSupplierButton({
  supplier: { id, name },
  onDeleted,
}: DeleteSupplierButtonProps) {
  const { t } = useTranslation('suppliers');
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteSupplier] = useDeleteSupplierMutation();
  const deletion = useWrite({
    send: () => deleteSupplier(id).unwrap(),
    onSuccess() {
      showToast({ message: t('delete.done', { name }) });
      onDeleted();
    },
    onError: () => setIsConfirming(false),
  });
  return (
    <>
      <IconButton
        icon="delete"
        color="danger"
        label={t('delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmModal
        visible={isConfirming}
        title={t('delete.title', { name })}
        message={t('delete.message')}
        confirmLabel={t('actions.delete')}
        tone="danger"
        loading={deletion.isPending}
        onConfirm={deletion.submit}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
