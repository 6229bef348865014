import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { QuantityText } from '@/components/ui/QuantityText';
import type { RecallTarget } from '@/models/recalls';

import { RecallStatusPill } from './RecallStatusPill';

interface TargetRowsProps {
  targets: RecallTarget[];
  /** Marks the targets that an earlier recall has withdrawn. */
  marksRecalled?: boolean;
}

/** Each center with the quantity that a recall has withdrawn there, or is about to. */
export function TargetRows({ targets, marksRecalled }: TargetRowsProps) {
  return (
    <RowGroup>
      {targets.map((target) => (
        <ListRow
          key={target.product_id}
          title={target.center_name}
          subtitle={target.product_name}
          pills={marksRecalled && target.is_recalled && <RecallStatusPill />}
          trailing={
            <QuantityText
              quantity={target.is_recalled ? target.withdrawn_quantity : target.remaining_quantity}
              unit={target.unit}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
