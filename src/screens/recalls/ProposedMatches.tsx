import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/data/RowGroup';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { SectionHeading } from '@/components/layout/SectionHeading';
import type { RecallTarget } from '@/models/recalls';
import { joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

interface ProposedMatchesProps {
  targets: RecallTarget[];
  checkedProductIds: string[];
  onToggle: (productId: string) => void;
}

export function ProposedMatches({ targets, checkedProductIds, onToggle }: ProposedMatchesProps) {
  const { t } = useTranslation('recalls');
  if (targets.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('form.proposed')} />
      <RowGroup>
        {targets.map((target) => (
          <ChoiceRow
            key={target.product_id}
            kind="checkbox"
            label={target.product_name}
            description={joinDetails(
              target.center_name,
              formatQuantityWithUnit(target.remaining_quantity, target.unit),
            )}
            checked={checkedProductIds.includes(target.product_id)}
            onPress={() => onToggle(target.product_id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
