import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';
import { DocumentPlaceholder } from '@/screens/documents/DocumentPlaceholder';
import { useGetSuppliersQuery } from '@/services/entities/suppliers';

import { SupplierForm } from './SupplierForm';

export function SupplierEditorScreen({ route }: ScreenProps<'SupplierEditor'>) {
  const { t } = useTranslation('suppliers');
  const query = useGetSuppliersQuery();
  const supplierId = route.params?.supplierId;
  if (supplierId && !query.data) return <DocumentPlaceholder title={t('edit')} query={query} />;
  return <SupplierForm supplier={query.data?.find(({ id }) => id === supplierId)} />;
}
