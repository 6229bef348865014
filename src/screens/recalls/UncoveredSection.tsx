import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { SectionHeading } from '@/components/layout/SectionHeading';
import type { UncoveredEntry } from '@/models/recalls';
import { joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

interface UncoveredSectionProps {
  title: string;
  entries: UncoveredEntry[];
}

/** The centers and products that a recall leaves out, each with its reason. */
export function UncoveredSection({ title, entries }: UncoveredSectionProps) {
  const { t } = useTranslation('recalls');
  if (entries.length === 0) return null;

  function describeEntry({ reason, target }: UncoveredEntry): string {
    const explanation = t(`uncovered.${reason}`);
    if (!target) return explanation;
    const quantity = formatQuantityWithUnit(target.remaining_quantity, target.unit);
    return `${joinDetails(target.product_name, quantity)}\n${explanation}`;
  }

  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.target?.product_id ?? entry.center_id}
            icon={entry.reason === 'no_match' ? 'remove' : 'warning-amber'}
            tone={entry.reason === 'no_match' ? 'neutral' : 'warning'}
            title={entry.center_name}
            subtitle={describeEntry(entry)}
          />
        ))}
      </RowGroup>
    </>
  );
}
