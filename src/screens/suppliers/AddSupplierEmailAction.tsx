import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeAction } from '@/screens/documents/NoticeAction';
import { useGetSuppliersQuery } from '@/services/entities/suppliers';
import type { Tone } from '@/styles/palettes';

import { SupplierSheet } from './SupplierSheet';

/** Lets a manager enter a supplier's missing address without leaving the order. */
export function AddSupplierEmailAction({ supplierId, tone }: { supplierId: string; tone: Tone }) {
  const { t } = useTranslation('suppliers');
  const supplier = useGetSuppliersQuery().data?.find(({ id }) => id === supplierId);
  const [isEditing, setIsEditing] = useState(false);
  if (!supplier) return null;

  const closeSheet = () => setIsEditing(false);
  return (
    <>
      <NoticeAction
        icon="add"
        tone={tone}
        label={t('addEmail')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <SupplierSheet
          supplier={supplier}
          focusedField="email"
          onSaved={closeSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
