import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/form/ChoiceRow';
import type { ImportDraft } from '@/hooks/spreadsheets/importDraft';
import type { ImportFlow } from '@/hooks/spreadsheets/useImportFlow';
import type { ImportReport } from '@/models/spreadsheets';
import { CardList } from '@/screens/documents/CardList';

import { ConnectedFooter } from './ConnectedFooter';
import { ImportPage } from './ImportPage';
import { PreviewChanges } from './PreviewChanges';
import { PreviewSummary } from './PreviewSummary';
import { RowErrorCard } from './RowErrorCard';

interface PreviewStepProps {
  flow: ImportFlow;
  draft: ImportDraft;
  report: ImportReport;
}

export function PreviewStep({ flow, draft, report }: PreviewStepProps) {
  const { t } = useTranslation('spreadsheets');
  const [skipsInvalidRows, setSkipsInvalidRows] = useState(false);
  const hasErrors = report.error_count > 0;
  const hasChanges = report.created_count + report.updated_count + report.lot_count > 0;

  function getDisabledReason() {
    if (!hasChanges) return t('preview.nothingToImport');
    return hasErrors && !skipsInvalidRows ? t('preview.fixOrSkip') : null;
  }

  const footer = (
    <>
      {hasErrors && hasChanges && (
        <ChoiceRow
          kind="checkbox"
          label={t('preview.skipRows', { count: report.invalid_row_count })}
          checked={skipsInvalidRows}
          onPress={() => setSkipsInvalidRows(!skipsInvalidRows)}
        />
      )}
      <ConnectedFooter
        primary={{
          label: t('preview.submit'),
          icon: 'check',
          onPress: () => flow.submitImport({ draft, skipsInvalidRows }),
        }}
        secondary={{ label: t('actions.back'), onPress: () => flow.showColumnsStep(draft) }}
        disabledReason={getDisabledReason()}
      />
    </>
  );

  return (
    <ImportPage stepNumber={3} error={flow.error} footer={footer}>
      <CardList
        data={report.errors}
        ListHeaderComponent={<PreviewSummary report={report} onPickFile={flow.pickFile} />}
        renderItem={({ item }) => <RowErrorCard error={item} />}
        ListFooterComponent={<PreviewChanges report={report} />}
      />
    </ImportPage>
  );
}
