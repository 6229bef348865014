import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { RecordList } from '@/components/data/RecordList';
import { RowGroup } from '@/components/data/RowGroup';
import { PageLayout } from '@/components/layout/PageLayout';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import type { Movement, MovementFilter } from '@/models/stock';
import type { ScreenProps } from '@/navigation/types';
import { flattenPages } from '@/services/core/pagination';
import { useGetMovementsInfiniteQuery } from '@/services/entities/stock';

import { MovementFilterBar } from './MovementFilterBar';
import { MovementRow } from './MovementRow';
import { MovementSheet } from './MovementSheet';

export function MovementsScreen({ navigation, route }: ScreenProps<'Movements'>) {
  const { t } = useTranslation('movements');
  const center = useActiveCenter();
  const [filter, setFilter] = useState<MovementFilter>({ product_id: route.params?.productId });
  const [openMovement, setOpenMovement] = useState<Movement | null>(null);
  const query = useGetMovementsInfiniteQuery(filter);
  const movements = useMemo(
    () => query.currentData && flattenPages(query.currentData),
    [query.currentData],
  );

  function openProduct(productId: string) {
    setOpenMovement(null);
    navigation.navigate('ProductDetail', { productId });
  }

  return (
    <PageLayout
      title={t('list.title')}
      subtitle={center.name}
      actions={
        <IconButton
          icon="ios-share"
          color="primary"
          label={t('list.export')}
          onPress={() => navigation.navigate('ExportRecords', { kind: 'movements' })}
        />
      }
      toolbar={<MovementFilterBar filter={filter} onChange={setFilter} />}
    >
      <RecordList
        items={movements}
        query={query}
        renderItem={({ item }) => (
          <RowGroup>
            <MovementRow movement={item} showsProduct onPress={setOpenMovement} />
          </RowGroup>
        )}
        isFiltered={Object.values(filter).some(Boolean)}
        onClearFilters={() => setFilter({})}
        empty={{
          icon: 'history',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
          action: {
            label: t('list.recordEntry'),
            icon: 'south-west',
            onPress: () =>
              navigation.popTo('Tabs', { screen: 'ScanTab', params: { mode: 'entry' } }),
          },
        }}
      />
      {openMovement && (
        <MovementSheet
          movement={openMovement}
          onClose={() => setOpenMovement(null)}
          onOpenProduct={openProduct}
        />
      )}
    </PageLayout>
  );
}
