import { useTranslation } from 'react-i18next';

import { PageLayout } from '@/components/layout/PageLayout';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Notice } from '@/components/ui/Notice';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import { useCenters } from '@/hooks/session/useCenters';
import type { ScreenProps } from '@/navigation/types';
import { DocumentPlaceholder } from '@/screens/documents/DocumentPlaceholder';
import { HeaderStatus } from '@/screens/documents/HeaderStatus';
import { useGetRecallQuery } from '@/services/entities/recalls';
import { formatLot } from '@/utils/text';

import { RecallFooter } from './RecallFooter';
import { RecallHistory } from './RecallHistory';
import { RecallStatusPill } from './RecallStatusPill';
import { TargetRows } from './TargetRows';
import { UncoveredSection } from './UncoveredSection';

export function RecallDetailScreen({ route }: ScreenProps<'RecallDetail'>) {
  const { t } = useTranslation('recalls');
  const activeCenter = useActiveCenter();
  const { recallId, centerId = activeCenter.id } = route.params;
  const canManage = useCenters().some(({ id, role }) => id === centerId && role !== 'staff');
  const query = useGetRecallQuery({ recallId, centerId }, { refetchOnMountOrArgChange: true });
  const recall = query.currentData;

  if (!recall) return <DocumentPlaceholder title={t('detail.title')} query={query} />;

  const isLifted = recall.lifted_at !== null;
  // Someone else may have recalled the lot in a center that this user cannot read.
  const hasHiddenCenters = recall.uncovered.some(({ reason }) => reason === 'not_member');
  return (
    <PageLayout
      scrollable
      title={formatLot(recall.lot)}
      subtitle={recall.product_name}
      actions={
        <HeaderStatus>
          <RecallStatusPill isLifted={isLifted} />
        </HeaderStatus>
      }
      footer={canManage && !isLifted && <RecallFooter recall={recall} centerId={centerId} />}
      onRefresh={query.refetch}
    >
      {isLifted ? (
        <Notice tone="success" message={t('detail.liftedMessage')} />
      ) : (
        <Notice
          tone="danger"
          icon="block"
          title={t('detail.warning')}
          message={t('detail.instruction')}
        />
      )}
      <RecallHistory recall={recall} />
      {recall.covered.length > 0 && (
        <>
          <SectionHeading title={t(isLifted ? 'detail.stillRecalled' : 'detail.withdrawn')} />
          <TargetRows targets={recall.covered} />
        </>
      )}
      {canManage && !isLifted && (
        <UncoveredSection
          title={t(hasHiddenCenters ? 'detail.notVisible' : 'uncovered.title')}
          entries={recall.uncovered}
        />
      )}
    </PageLayout>
  );
}
