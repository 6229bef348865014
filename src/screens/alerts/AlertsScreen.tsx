import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/form/FilterChips';
import { PageLayout } from '@/components/layout/PageLayout';
import { useAlertCount } from '@/hooks/alerts/useAlertCount';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useRole } from '@/hooks/session/useRole';
import type { AlertKind } from '@/models/alerts';
import { AtRiskSection } from '@/screens/forecasts/AtRiskSection';
import { DraftOrdersButton } from '@/screens/orders/DraftOrdersButton';
import { useGetDashboardQuery } from '@/services/entities/alerts';

import { AlertList } from './AlertList';
import { PushPrompt } from './PushPrompt';

export function AlertsScreen() {
  const { t } = useTranslation('alerts');
  const center = useActiveCenter();
  const { canManage } = useRole();
  const isOnline = useIsOnline();
  const { data: counts } = useGetDashboardQuery();
  const alertCount = useAlertCount();
  const [filter, setFilter] = useState<AlertKind | 'all'>('all');
  const canDraftOrders =
    canManage && isOnline && filter !== 'expiring' && Boolean(counts?.below_min_count);

  return (
    <PageLayout
      title={t('title')}
      subtitle={center.name}
      toolbar={
        <FilterChips
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'all', label: t('lists.all'), count: counts && alertCount },
            { value: 'below_min', label: t('kinds.below_min'), count: counts?.below_min_count },
            { value: 'expiring', label: t('kinds.expiring'), count: counts?.expiring_batch_count },
          ]}
        />
      }
      footer={canDraftOrders && <DraftOrdersButton variant="solid" />}
    >
      <AlertList
        key={filter}
        kind={filter === 'all' ? undefined : filter}
        header={<PushPrompt />}
        footer={filter === 'below_min' ? undefined : <AtRiskSection />}
      />
    </PageLayout>
  );
}
