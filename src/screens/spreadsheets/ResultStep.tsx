import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/data/EmptyState';
import { FormFooter } from '@/components/layout/FormFooter';
import { Notice } from '@/components/ui/Notice';
import type { ImportReport } from '@/models/spreadsheets';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ImportPage } from './ImportPage';
import { ReportCounts } from './ReportCounts';

interface ResultStepProps {
  report: ImportReport;
  onImportAnother: () => void;
}

export function ResultStep({ report, onImportAnother }: ResultStepProps) {
  const { t } = useTranslation('spreadsheets');
  const navigation = useAppNavigation();

  const footer = (
    <FormFooter
      primary={{
        label: t('result.viewStock'),
        onPress: () => navigation.popTo('Tabs', { screen: 'StockTab' }),
      }}
      secondary={{ label: t('result.importAnother'), onPress: onImportAnother }}
    />
  );

  return (
    <ImportPage footer={footer} scrollable>
      <EmptyState
        icon="check"
        tone="success"
        title={t('result.title')}
        message={t('result.message')}
      />
      {report.invalid_row_count > 0 && (
        <Notice
          tone="warning"
          message={t('result.skippedRows', { count: report.invalid_row_count })}
        />
      )}
      <ReportCounts report={report} />
    </ImportPage>
  );
}
