import { type RouteProp, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/buttons/AddButton';
import { RecordList } from '@/components/data/RecordList';
import { FilterChips } from '@/components/form/FilterChips';
import { PageLayout } from '@/components/layout/PageLayout';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import { useRole } from '@/hooks/session/useRole';
import type { Order } from '@/models/orders';
import type { RootRoutes } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsTab } from '@/navigation/useIsTab';
import { TabHeader } from '@/screens/shared/TabHeader';
import { flattenPages } from '@/services/core/pagination';
import { useGetOrdersInfiniteQuery } from '@/services/entities/orders';

import { DraftOrdersButton } from './DraftOrdersButton';
import { OrderCard } from './OrderCard';
import { SendOrderSheet } from './SendOrderSheet';
import { UnassignedProductsNotice } from './UnassignedProductsNotice';

const FILTERS = ['draft', 'open', 'sent', 'partially_received', 'received', 'cancelled'] as const;

export function OrdersScreen() {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const { filter, unassignedProductCount } =
    useRoute<RouteProp<RootRoutes, 'Orders'>>().params ?? {};
  const { canManage } = useRole();
  const center = useActiveCenter();
  const isTab = useIsTab();
  const query = useGetOrdersInfiniteQuery({ status: filter });
  const [sendingOrderId, setSendingOrderId] = useState<string | null>(null);

  const orders = query.currentData && flattenPages(query.currentData);
  const newAction = { label: t('new'), onPress: () => navigation.navigate('OrderEditor') };
  const filterOptions = [
    { value: undefined, label: t('filters.all') },
    ...FILTERS.map((value) => ({ value, label: t(`filters.${value}`) })),
  ];

  function renderListHeader() {
    if (filter === 'draft' && unassignedProductCount) {
      return <UnassignedProductsNotice count={unassignedProductCount} />;
    }
    return canManage && !filter ? <DraftOrdersButton /> : null;
  }

  function renderOrder({ item: order }: { item: Order }) {
    const isEditable = canManage && order.status === 'draft';
    return (
      <OrderCard
        order={order}
        onPress={() =>
          navigation.navigate(isEditable ? 'OrderEditor' : 'OrderDetail', { orderId: order.id })
        }
        onSend={
          isEditable && order.lines.length > 0 ? () => setSendingOrderId(order.id) : undefined
        }
      />
    );
  }

  return (
    <PageLayout
      title={t('title')}
      subtitle={center.name}
      header={isTab ? <TabHeader title={t('title')} /> : undefined}
      toolbar={
        <FilterChips
          options={filterOptions}
          value={filter}
          onChange={(value) => navigation.setParams({ filter: value })}
        />
      }
    >
      <RecordList
        items={orders}
        query={query}
        renderItem={renderOrder}
        header={renderListHeader()}
        empty={{
          icon: 'local-shipping',
          title: t(`empty.${filter ?? 'all'}`),
          message: filter ? undefined : t(canManage ? 'empty.message' : 'empty.staffMessage'),
          action: canManage ? { ...newAction, icon: 'add' } : undefined,
          secondaryAction: filter && {
            label: t('empty.showAll'),
            onPress: () => navigation.setParams({ filter: undefined }),
          },
        }}
      />
      {canManage && orders?.length !== 0 && <AddButton {...newAction} />}
      {sendingOrderId && (
        <SendOrderSheet orderId={sendingOrderId} onClose={() => setSendingOrderId(null)} />
      )}
    </PageLayout>
  );
}
