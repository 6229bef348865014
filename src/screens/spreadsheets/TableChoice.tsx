import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { FilterChips } from '@/components/form/FilterChips';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import { Notice } from '@/components/ui/Notice';
import type { ImportDraft } from '@/hooks/spreadsheets/importDraft';
import type { TableOptions } from '@/models/spreadsheets';

interface TableChoiceProps {
  draft: ImportDraft;
  onChange: (options: TableOptions) => void;
}

/** The picked file, with the choice of its sheet and of whether it has headings. */
export function TableChoice({ draft: { file, layout, hasHeadings }, onChange }: TableChoiceProps) {
  const { t } = useTranslation('spreadsheets');

  return (
    <Stack>
      <RowGroup>
        <ListRow
          icon="table-view"
          title={file.name}
          subtitle={t('columns.rowCount', { count: layout.row_count })}
        />
        <ChoiceRow
          kind="checkbox"
          label={t('columns.hasHeadings')}
          checked={hasHeadings}
          onPress={() => onChange({ sheet: layout.sheet, has_headings: !hasHeadings })}
        />
      </RowGroup>
      {layout.sheets.length > 1 && (
        <Stack gap="xs">
          <SectionHeading title={t('columns.sheet')} />
          <FilterChips
            wrap
            options={layout.sheets.map((sheet) => ({ value: sheet, label: sheet }))}
            value={layout.sheet}
            onChange={(sheet) => onChange({ sheet, has_headings: hasHeadings })}
          />
        </Stack>
      )}
      {layout.is_sheet_ambiguous && <Notice tone="warning" message={t('columns.severalSheets')} />}
      <SectionHeading title={t('columns.title')} />
    </Stack>
  );
}
