import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryPlaceholder } from '@/components/data/QueryPlaceholder';
import { RecordList } from '@/components/data/RecordList';
import { ActionMenu } from '@/components/dialogs/ActionMenu';
import { PageLayout } from '@/components/layout/PageLayout';
import { Row } from '@/components/layout/Row';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import { useProfile } from '@/hooks/session/useProfile';
import { useRole } from '@/hooks/session/useRole';
import { useCountClosing } from '@/hooks/stockCounts/useCountClosing';
import { useCountProducts } from '@/hooks/stockCounts/useCountProducts';
import type { StockCount } from '@/models/stockCounts';
import type { ScreenProps } from '@/navigation/types';
import { useGetStockCountQuery } from '@/services/entities/stockCounts';
import { spacing } from '@/styles/tokens';

import { CountClosingModal } from './CountClosingModal';
import { CountFooter } from './CountFooter';
import { CountProductCard } from './CountProductCard';
import { CountScanner } from './CountScanner';
import { CountSheet } from './CountSheet';
import { CountStatusPill } from './CountStatusPill';
import { CountToolbar } from './CountToolbar';

export function StockCountScreen(props: ScreenProps<'StockCount'>) {
  const { t } = useTranslation('stockCounts');
  const query = useGetStockCountQuery(props.route.params.countId);
  if (query.data) return <LoadedCount {...props} count={query.data} />;
  return (
    <PageLayout title={t('form.title')} scrollable>
      <QueryPlaceholder query={query} />
    </PageLayout>
  );
}

function LoadedCount({
  count,
  route,
  navigation,
}: ScreenProps<'StockCount'> & { count: StockCount }) {
  const { t } = useTranslation('stockCounts');
  const center = useActiveCenter();
  const profile = useProfile();
  const { canManage } = useRole();
  const list = useCountProducts(count);
  const closing = useCountClosing(count.id, navigation.goBack);
  const [productId, setProductId] = useState(route.params.productId);
  const [isScanning, setIsScanning] = useState(false);
  const isOpen = count.status === 'open';

  const cancelAction = {
    label: t('cancel.action'),
    icon: 'block',
    tone: 'danger',
    disabledReason:
      canManage || count.created_by === profile.user_id ? undefined : t('cancel.notAllowed'),
    onPress: () => closing.setRequestedAction('cancel'),
  } as const;

  return (
    <PageLayout
      title={t('title', { number: count.number })}
      subtitle={center.name}
      actions={
        <Row gap="none" style={!isOpen && styles.closedStatus}>
          <CountStatusPill status={count.status} />
          <ActionMenu actions={[isOpen && cancelAction]} />
        </Row>
      }
      toolbar={<CountToolbar count={count} list={list} />}
      footer={
        isOpen && (
          <CountFooter
            count={count}
            isReviewing={list.isReviewing}
            onScan={() => setIsScanning(true)}
            onReview={() => list.setFilter('differences')}
            onPost={() => closing.setRequestedAction('post')}
          />
        )
      }
    >
      <RecordList
        items={list.products}
        query={list.query}
        keyExtractor={(product) => product.product_id}
        renderItem={({ item }) => (
          <CountProductCard
            product={item}
            onPress={isOpen ? () => setProductId(item.product_id) : undefined}
          />
        )}
        empty={{
          icon: 'fact-check',
          title: t(`empty.${list.filter}`),
          message: isOpen ? t(`emptyHints.${list.filter}`) : undefined,
        }}
        isFiltered={list.isSearching}
        onClearFilters={() => list.setSearch('')}
      />
      {isScanning && <CountScanner countId={count.id} onClose={() => setIsScanning(false)} />}
      {productId && (
        <CountSheet
          countId={count.id}
          productId={productId}
          onClose={() => setProductId(undefined)}
        />
      )}
      <CountClosingModal count={count} closing={closing} />
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  closedStatus: { paddingRight: spacing.md },
});
