import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import { RecordList } from '@/components/data/RecordList';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import { Notice } from '@/components/ui/Notice';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { DocumentCard } from '@/screens/documents/DocumentCard';
import { flattenPages } from '@/services/core/pagination';
import { useGetRecallsInfiniteQuery } from '@/services/entities/recalls';
import { formatTimestamp } from '@/utils/dates';
import { formatLot, joinDetails } from '@/utils/text';

import { RecallStatusPill } from './RecallStatusPill';

/** What Lot trace shows before a lot is entered: its purpose, and the center's recalls. */
export function RecallList() {
  const { t } = useTranslation('recalls');
  const navigation = useAppNavigation();
  const center = useActiveCenter();
  const timeZone = useTimeZone();
  const query = useGetRecallsInfiniteQuery();
  const recalls = query.currentData && flattenPages(query.currentData);

  const header = (
    <Stack>
      <Notice icon="manage-search" title={t('trace.introTitle')} message={t('trace.intro')} />
      <SectionHeading title={t('trace.recallsIn', { center: center.name })} />
    </Stack>
  );
  return (
    <RecordList
      items={recalls}
      query={query}
      header={recalls?.length ? header : null}
      renderItem={({ item: recall }) => (
        <DocumentCard
          title={recall.product_name}
          statusPill={<RecallStatusPill isLifted={recall.lifted_at !== null} />}
          details={joinDetails(formatLot(recall.lot), formatTimestamp(recall.created_at, timeZone))}
          onPress={() => navigation.navigate('RecallDetail', { recallId: recall.id })}
        />
      )}
      empty={{ icon: 'manage-search', title: t('trace.introTitle'), message: t('trace.intro') }}
    />
  );
}
