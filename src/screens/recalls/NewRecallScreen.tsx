import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@/components/data/QueryPlaceholder';
import { showToast } from '@/components/dialogs/toast';
import { LabeledInput } from '@/components/form/LabeledInput';
import { FormFooter } from '@/components/layout/FormFooter';
import { PageLayout } from '@/components/layout/PageLayout';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Notice } from '@/components/ui/Notice';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useUnsavedChangesGuard } from '@/hooks/core/useUnsavedChangesGuard';
import { useRecallForm } from '@/hooks/recalls/useRecallForm';
import type { Recall } from '@/models/recalls';
import type { ScreenProps } from '@/navigation/types';

import { ProposedMatches } from './ProposedMatches';
import { TargetRows } from './TargetRows';
import { UncoveredSection } from './UncoveredSection';

const MAX_COMMENT_LENGTH = 1000;

export function NewRecallScreen({ navigation, route }: ScreenProps<'NewRecall'>) {
  const { centerId, productName, lot } = route.params;
  const { t } = useTranslation('recalls');
  const offlineReason = useOfflineReason();
  const form = useRecallForm(route.params, openRecall);
  const guard = useUnsavedChangesGuard(form.isDirty);
  const coverage = form.preview.data;

  function openRecall(recall: Recall) {
    showToast({ message: t('form.done', { lot }) });
    guard.allowLeaving();
    navigation.popTo('RecallDetail', { recallId: recall.id, centerId });
  }

  const emptyReason = form.hasTargets ? null : t('form.nothingNew');
  const footer = (
    <FormFooter
      primary={{
        label: t('form.submit'),
        icon: 'block',
        tone: 'danger',
        loading: form.isPending,
        onPress: form.submit,
      }}
      disabledReason={offlineReason ?? emptyReason}
    />
  );

  return (
    <PageLayout
      scrollable
      title={t('form.title', { lot })}
      subtitle={productName}
      footer={coverage && footer}
    >
      {coverage ? (
        <>
          <Notice tone="warning" message={t('form.consequence')} />
          <SectionHeading title={t('form.covered')} />
          <TargetRows targets={coverage.covered} marksRecalled />
          <ProposedMatches
            targets={coverage.uncovered.flatMap(({ reason, target }) =>
              reason === 'proposed_match' && target ? target : [],
            )}
            checkedProductIds={form.additionalIds}
            onToggle={form.toggleProduct}
          />
          <UncoveredSection
            title={t('uncovered.title')}
            entries={coverage.uncovered.filter(({ reason }) => reason !== 'proposed_match')}
          />
          <LabeledInput
            label={t('form.comment')}
            placeholder={t('inputs.optional')}
            maxLength={MAX_COMMENT_LENGTH}
            value={form.comment}
            onChangeText={form.setComment}
          />
        </>
      ) : (
        <QueryPlaceholder query={form.preview} rowCount={3} />
      )}
      {guard.modal}
    </PageLayout>
  );
}
