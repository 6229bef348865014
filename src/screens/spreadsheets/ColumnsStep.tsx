import { useTranslation } from 'react-i18next';

import type { ImportDraft } from '@/hooks/spreadsheets/importDraft';
import type { ImportFlow } from '@/hooks/spreadsheets/useImportFlow';
import { CardList } from '@/screens/documents/CardList';

import { ColumnCard } from './ColumnCard';
import { ConnectedFooter } from './ConnectedFooter';
import { ImportPage } from './ImportPage';
import { TableChoice } from './TableChoice';

interface ColumnsStepProps {
  flow: ImportFlow;
  draft: ImportDraft;
}

export function ColumnsStep({ flow, draft }: ColumnsStepProps) {
  const { t } = useTranslation('spreadsheets');
  const filledColumns = draft.layout.columns
    .map((column, index) => ({ key: String(index), index, column }))
    .filter(({ column }) => column.samples.length > 0);
  const hasNameColumn = filledColumns.some(({ column }) => column.field === 'name');

  const footer = (
    <ConnectedFooter
      primary={{ label: t('import.continue'), onPress: () => flow.checkRows(draft) }}
      secondary={{ label: t('actions.back'), onPress: flow.showFileStep }}
      disabledReason={hasNameColumn ? null : t('columns.nameNeeded')}
    />
  );

  return (
    <ImportPage stepNumber={2} error={flow.error} footer={footer}>
      <CardList
        data={filledColumns}
        ListHeaderComponent={
          <TableChoice draft={draft} onChange={(options) => flow.readFile(draft.file, options)} />
        }
        renderItem={({ item: { column, index } }) => (
          <ColumnCard column={column} onChange={(field) => flow.changeField(draft, index, field)} />
        )}
      />
    </ImportPage>
  );
}
