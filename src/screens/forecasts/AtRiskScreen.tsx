import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/data/RecordList';
import { PageLayout } from '@/components/layout/PageLayout';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import type { ScreenProps } from '@/navigation/types';
import { flattenPages } from '@/services/core/pagination';
import { useGetAtRiskLotsInfiniteQuery } from '@/services/entities/forecasts';

import { AtRiskCard, getAtRiskKey } from './AtRiskCard';

export function AtRiskScreen({ navigation }: ScreenProps<'AtRisk'>) {
  const { t } = useTranslation('forecasts');
  const center = useActiveCenter();
  const query = useGetAtRiskLotsInfiniteQuery();

  return (
    <PageLayout title={t('atRisk.title')} subtitle={center.name}>
      <RecordList
        items={query.currentData && flattenPages(query.currentData)}
        query={query}
        keyExtractor={getAtRiskKey}
        renderItem={({ item }) => <AtRiskCard lot={item} />}
        empty={{
          icon: 'task-alt',
          tone: 'success',
          title: t('atRisk.emptyTitle'),
          message: t('atRisk.emptyMessage'),
          action: {
            label: t('atRisk.backToAlerts'),
            variant: 'tinted',
            onPress: navigation.goBack,
          },
        }}
      />
    </PageLayout>
  );
}
