import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/components/ComponentContext';
import { RowGroup } from '@/components/data/RowGroup';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { PageLayout } from '@/components/layout/PageLayout';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import { type ExportKind, useExportSharing } from '@/hooks/spreadsheets/useExportSharing';
import type { ScreenProps } from '@/navigation/types';

import { ConnectedFooter } from './ConnectedFooter';
import { buildDateRange, DateRangeFields, isValidDateRange } from './DateRangeFields';

const EXPORT_KINDS: ExportKind[] = ['stock', 'movements', 'template'];

export function ExportRecordsScreen({ route }: ScreenProps<'ExportRecords'>) {
  const { t } = useTranslation('spreadsheets');
  const center = useActiveCenter();
  const today = useToday();
  const { shareExport, isPending } = useExportSharing();
  const [chosenKind, setChosenKind] = useState(route.params?.kind ?? 'stock');
  const [dateRange, setDateRange] = useState(() => buildDateRange(today, 30));
  const needsDates = chosenKind === 'movements';

  const footer = (
    <ConnectedFooter
      primary={{
        label: t('export.share'),
        icon: 'ios-share',
        loading: isPending,
        onPress: () => shareExport(chosenKind, needsDates ? dateRange : undefined),
      }}
      disabledReason={needsDates && !isValidDateRange(dateRange) ? t('export.invalidDates') : null}
    />
  );

  return (
    <PageLayout title={t('export.title')} subtitle={center.name} footer={footer} scrollable>
      <SectionHeading title={t('export.content')} detail={t('export.format')} />
      <RowGroup>
        {EXPORT_KINDS.map((kind) => (
          <ChoiceRow
            key={kind}
            label={t(`export.${kind}.title`)}
            description={t(`export.${kind}.description`)}
            checked={kind === chosenKind}
            onPress={() => setChosenKind(kind)}
          />
        ))}
      </RowGroup>
      {needsDates && <DateRangeFields value={dateRange} onChange={setDateRange} />}
    </PageLayout>
  );
}
