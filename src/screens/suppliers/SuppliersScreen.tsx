import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/buttons/AddButton';
import { RecordList } from '@/components/data/RecordList';
import { SearchField } from '@/components/form/SearchField';
import { PageLayout } from '@/components/layout/PageLayout';
import { useRole } from '@/hooks/session/useRole';
import type { ScreenProps } from '@/navigation/types';
import { useGetSuppliersQuery } from '@/services/entities/suppliers';
import { createSearchMatcher, normalizeSearchText } from '@/utils/text';

import { SupplierCard } from './SupplierCard';

export function SuppliersScreen({ navigation }: ScreenProps<'Suppliers'>) {
  const { t } = useTranslation('suppliers');
  const { canManage } = useRole();
  const query = useGetSuppliersQuery();
  const [search, setSearch] = useState('');

  const matchesSearch = createSearchMatcher(search);
  const suppliers = query.data?.filter(({ name, tax_id, email }) =>
    matchesSearch(normalizeSearchText(`${name} ${tax_id} ${email}`)),
  );
  const openEditor = (supplierId?: string) => navigation.navigate('SupplierEditor', { supplierId });
  const addAction = { label: t('add'), onPress: () => openEditor() };

  return (
    <PageLayout
      title={t('title')}
      subtitle={t('sharedHint')}
      toolbar={<SearchField value={search} onChangeText={setSearch} placeholder={t('search')} />}
    >
      <RecordList
        items={suppliers}
        query={query}
        isFiltered={search !== ''}
        onClearFilters={() => setSearch('')}
        empty={{
          icon: 'storefront',
          title: t('empty.title'),
          message: t(canManage ? 'empty.message' : 'empty.staffMessage'),
          action: canManage ? { ...addAction, icon: 'add' } : undefined,
        }}
        renderItem={({ item }) => (
          <SupplierCard
            supplier={item}
            onPress={canManage ? () => openEditor(item.id) : undefined}
          />
        )}
      />
      {canManage && Boolean(query.data?.length) && <AddButton {...addAction} />}
    </PageLayout>
  );
}
