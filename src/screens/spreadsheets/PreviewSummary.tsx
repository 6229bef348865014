import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { SummaryStrip } from '@/components/ui/SummaryStrip';
import type { ImportReport } from '@/models/spreadsheets';

interface PreviewSummaryProps {
  report: ImportReport;
  onPickFile: () => void;
}

export function PreviewSummary({ report, onPickFile }: PreviewSummaryProps) {
  const { t } = useTranslation('spreadsheets');
  const hasErrors = report.error_count > 0;

  return (
    <Stack>
      <SummaryStrip
        label={t('preview.unsaved')}
        detail={t(hasErrors ? 'preview.invalidRows' : 'preview.noErrors', {
          count: report.invalid_row_count,
        })}
        icon={hasErrors ? 'error-outline' : 'check'}
        tone={hasErrors ? 'danger' : 'success'}
      />
      {hasErrors && (
        <SectionHeading
          title={t('preview.errors')}
          action={{ label: t('preview.chooseAgain'), onPress: onPickFile }}
        />
      )}
      {report.error_count > report.errors.length && (
        <AppText variant="small" color="secondary">
          {t('preview.firstErrors', { listed: report.errors.length, total: report.error_count })}
        </AppText>
      )}
    </Stack>
  );
}
