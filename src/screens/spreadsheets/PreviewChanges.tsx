import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import { Notice } from '@/components/ui/Notice';
import type { ImportReport } from '@/models/spreadsheets';
import { spacing } from '@/styles/tokens';

import { ReportCounts } from './ReportCounts';

/** What importing would change. */
export function PreviewChanges({ report }: { report: ImportReport }) {
  const { t } = useTranslation('spreadsheets');
  return (
    <Stack gap="sm" style={styles.changes}>
      <SectionHeading title={t('preview.changes')} />
      <ReportCounts report={report} />
      {report.expired_lot_count > 0 && (
        <Notice
          tone="warning"
          message={t('preview.expiredLots', { count: report.expired_lot_count })}
        />
      )}
      {report.ignored_lot_count > 0 && (
        <Notice message={t('preview.ignoredLots', { count: report.ignored_lot_count })} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  changes: { marginTop: spacing.xs },
});
