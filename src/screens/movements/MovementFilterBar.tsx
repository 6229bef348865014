import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/form/Chip';
import { ChipRow } from '@/components/form/ChipRow';
import type { MovementFilter } from '@/models/stock';
import { ProductSearchSheet } from '@/screens/products/ProductSearchSheet';
import { useGetProductsQuery } from '@/services/entities/products';
import { useGetUsersQuery } from '@/services/entities/stock';
import { formatCalendarDate } from '@/utils/dates';

import { ChoiceFilterChip } from './ChoiceFilterChip';
import { DateRangeSheet } from './DateRangeSheet';

const MOVEMENT_TYPES = ['entry', 'exit', 'adjustment'] as const;

interface MovementFilterBarProps {
  filter: MovementFilter;
  onChange: (filter: MovementFilter) => void;
}

function formatDateRange({ start_date, end_date }: MovementFilter): string {
  const dates = start_date === end_date ? [start_date] : [start_date, end_date];
  return dates.map((date) => (date ? formatCalendarDate(date, 'D MMM') : '…')).join(' – ');
}

export function MovementFilterBar({ filter, onChange }: MovementFilterBarProps) {
  const { t } = useTranslation('movements');
  const [openSheet, setOpenSheet] = useState<'date' | 'product' | null>(null);
  const { data: users = [] } = useGetUsersQuery();
  const { product } = useGetProductsQuery(undefined, {
    selectFromResult: ({ data }) => ({ product: data?.find(({ id }) => id === filter.product_id) }),
  });
  const hasDateRange = Boolean(filter.start_date || filter.end_date);
  const closeSheet = () => setOpenSheet(null);

  function updateFilter(changes: MovementFilter) {
    closeSheet();
    onChange({ ...filter, ...changes });
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={product?.name ?? t('fields.product')}
          selected={Boolean(filter.product_id)}
          trailingIcon={filter.product_id ? 'close' : 'expand-more'}
          onPress={() =>
            filter.product_id ? updateFilter({ product_id: undefined }) : setOpenSheet('product')
          }
        />
        <Chip
          label={hasDateRange ? formatDateRange(filter) : t('fields.date')}
          selected={hasDateRange}
          trailingIcon="expand-more"
          onPress={() => setOpenSheet('date')}
        />
        <ChoiceFilterChip
          label={t('fields.type')}
          options={MOVEMENT_TYPES.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          value={filter.type}
          onChange={(type) => updateFilter({ type })}
        />
        <ChoiceFilterChip
          label={t('fields.user')}
          options={users.map((user) => ({ value: user.id, label: user.display_name }))}
          value={filter.user_id}
          onChange={(userId) => updateFilter({ user_id: userId })}
        />
      </ChipRow>
      {openSheet === 'date' && (
        <DateRangeSheet range={filter} onApply={updateFilter} onClose={closeSheet} />
      )}
      {openSheet === 'product' && (
        <ProductSearchSheet
          onSelect={({ id }) => updateFilter({ product_id: id })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
