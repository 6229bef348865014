import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/buttons/AddButton';
import { RecordList } from '@/components/data/RecordList';
import { FilterChips } from '@/components/form/FilterChips';
import { PageLayout } from '@/components/layout/PageLayout';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import { useRole } from '@/hooks/session/useRole';
import type { TransferFilter } from '@/models/transfers';
import type { ScreenProps } from '@/navigation/types';
import { flattenPages } from '@/services/core/pagination';
import { useGetTransfersInfiniteQuery } from '@/services/entities/transfers';

import { TransferCard } from './TransferCard';

const FILTER_NAMES = ['all', 'incoming', 'outgoing', 'received', 'cancelled'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, TransferFilter> = {
  all: {},
  incoming: { status: 'in_transit', direction: 'incoming' },
  outgoing: { status: 'in_transit', direction: 'outgoing' },
  received: { status: 'received' },
  cancelled: { status: 'cancelled' },
};

export function TransfersScreen({ navigation }: ScreenProps<'Transfers'>) {
  const { t } = useTranslation('transfers');
  const center = useActiveCenter();
  const { canManage } = useRole();
  const [filterName, setFilterName] = useState<FilterName>('all');
  const query = useGetTransfersInfiniteQuery(FILTERS[filterName]);
  const transfers = query.currentData && flattenPages(query.currentData);

  const newAction = { label: t('new'), onPress: () => navigation.navigate('NewTransfer') };
  const isFiltered = filterName !== 'all';

  return (
    <PageLayout
      title={t('title')}
      subtitle={center.name}
      toolbar={
        <FilterChips
          options={FILTER_NAMES.map((value) => ({
            value,
            label: t(`filters.${value}`),
          }))}
          value={filterName}
          onChange={setFilterName}
        />
      }
    >
      <RecordList
        items={transfers}
        query={query}
        renderItem={({ item }) => (
          <TransferCard
            transfer={item}
            onPress={() => navigation.navigate('TransferDetail', { transferId: item.id })}
          />
        )}
        empty={{
          icon: 'sync-alt',
          title: t(`empty.${filterName}`),
          message: isFiltered ? undefined : t(canManage ? 'empty.message' : 'empty.staffMessage'),
          action: canManage ? { ...newAction, icon: 'add' } : undefined,
          secondaryAction: isFiltered
            ? { label: t('empty.showAll'), onPress: () => setFilterName('all') }
            : undefined,
        }}
      />
      {canManage && transfers?.length !== 0 && <AddButton {...newAction} />}
    </PageLayout>
  );
}
