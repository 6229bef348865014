import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/buttons/AddButton';
import { RecordList } from '@/components/data/RecordList';
import { PageLayout } from '@/components/layout/PageLayout';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import type { ScreenProps } from '@/navigation/types';
import { flattenPages } from '@/services/core/pagination';
import { useGetStockCountsInfiniteQuery } from '@/services/entities/stockCounts';

import { StockCountCard } from './StockCountCard';

export function StockCountsScreen({ navigation }: ScreenProps<'StockCounts'>) {
  const { t } = useTranslation('stockCounts');
  const center = useActiveCenter();
  const query = useGetStockCountsInfiniteQuery();
  const counts = query.data && flattenPages(query.data);
  const startAction = {
    label: t('new.title'),
    onPress: () => navigation.navigate('NewStockCount'),
  };

  return (
    <PageLayout title={t('list.title')} subtitle={center.name}>
      <RecordList
        items={counts}
        query={query}
        renderItem={({ item }) => (
          <StockCountCard
            count={item}
            onPress={() => navigation.navigate('StockCount', { countId: item.id })}
          />
        )}
        empty={{
          icon: 'fact-check',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
          action: { ...startAction, icon: 'add' },
        }}
      />
      {counts?.length ? <AddButton {...startAction} /> : null}
    </PageLayout>
  );
}
