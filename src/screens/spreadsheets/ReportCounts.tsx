import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import type { ImportReport } from '@/models/spreadsheets';

const COUNTS = [
  { name: 'created_count', icon: 'add', tone: 'success', showsZero: true },
  { name: 'updated_count', icon: 'edit', tone: 'info', showsZero: true },
  { name: 'unchanged_count', icon: 'drag-handle', tone: 'neutral', showsZero: false },
  { name: 'lot_count', icon: 'inventory', tone: 'primary', showsZero: false },
  { name: 'created_supplier_count', icon: 'storefront', tone: 'primary', showsZero: false },
] as const;

export function ReportCounts({ report }: { report: ImportReport }) {
  const { t, i18n } = useTranslation('spreadsheets');
  const counts = COUNTS.filter(({ name, showsZero }) => showsZero || report[name] > 0);

  return (
    <RowGroup>
      {counts.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`counts.${name}`)}
          value={report[name].toLocaleString(i18n.language)}
        />
      ))}
    </RowGroup>
  );
}
