import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/data/EmptyState';
import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { useExportSharing } from '@/hooks/spreadsheets/useExportSharing';
import type { ImportFlow } from '@/hooks/spreadsheets/useImportFlow';

import { ConnectedFooter } from './ConnectedFooter';
import { ImportPage } from './ImportPage';

const TIPS = [
  { name: 'columns', icon: 'view-column' },
  { name: 'lots', icon: 'inventory' },
  { name: 'preview', icon: 'fact-check' },
] as const;

export function FileStep({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation('spreadsheets');
  const { shareExport, isPending } = useExportSharing();

  const footer = (
    <ConnectedFooter
      primary={{ label: t('file.choose'), icon: 'upload-file', onPress: flow.pickFile }}
      secondary={{
        label: t('file.template'),
        loading: isPending,
        onPress: () => shareExport('template'),
      }}
    />
  );

  return (
    <ImportPage stepNumber={1} error={flow.error} footer={footer} scrollable>
      <EmptyState icon="table-view" title={t('file.title')} message={t('file.formats')} />
      <RowGroup>
        {TIPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`file.tips.${name}.title`)}
            subtitle={t(`file.tips.${name}.message`)}
          />
        ))}
      </RowGroup>
    </ImportPage>
  );
}
