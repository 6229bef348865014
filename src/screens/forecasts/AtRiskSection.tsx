import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SectionPlaceholder } from '@/screens/shared/SectionPlaceholder';
import { flattenPages } from '@/services/core/pagination';
import { useGetAtRiskLotsInfiniteQuery } from '@/services/entities/forecasts';

import { AtRiskCard, getAtRiskKey } from './AtRiskCard';

const PREVIEW_COUNT = 5;

/** The first lots that may expire unused. Renders nothing if there are none. */
export function AtRiskSection() {
  const { t } = useTranslation('forecasts');
  const navigation = useAppNavigation();
  const query = useGetAtRiskLotsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const lots = query.currentData && flattenPages(query.currentData);
  if (lots?.length === 0) return null;

  const seeAll = { label: t('atRisk.seeAll'), onPress: () => navigation.navigate('AtRisk') };
  return (
    <Stack gap="sm">
      <SectionHeading
        title={t('atRisk.title')}
        action={lots && lots.length > PREVIEW_COUNT ? seeAll : undefined}
      />
      {lots ? (
        lots.slice(0, PREVIEW_COUNT).map((lot) => <AtRiskCard key={getAtRiskKey(lot)} lot={lot} />)
      ) : (
        <SectionPlaceholder query={query} />
      )}
    </Stack>
  );
}
