import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useToday } from '@/components/ComponentContext';
import { RowGroup } from '@/components/data/RowGroup';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { ExpiryInput } from '@/components/form/ExpiryInput';
import { FormFooter } from '@/components/layout/FormFooter';
import { Row } from '@/components/layout/Row';
import type { MovementFilter } from '@/models/stock';
import { addDays, isCalendarDate } from '@/utils/dates';

type DateRange = Pick<MovementFilter, 'start_date' | 'end_date'>;

interface DateRangeSheetProps {
  range: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ range, onApply, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation('movements');
  const today = useToday();
  const [startDate, setStartDate] = useState(range.start_date ?? '');
  const [endDate, setEndDate] = useState(range.end_date ?? '');

  const presets = [
    { label: t('filters.anyDate'), start: '', end: '' },
    { label: t('filters.today'), start: today, end: today },
    ...[7, 30].map((count) => ({
      label: t('filters.lastDays', { count }),
      start: addDays(today, 1 - count),
      end: today,
    })),
  ];
  const applyRange = (start: string, end: string) =>
    onApply({ start_date: start || undefined, end_date: end || undefined });

  function getDisabledReason() {
    if ([startDate, endDate].some((date) => date !== '' && !isCalendarDate(date)))
      return t('filters.invalidDate');
    return endDate !== '' && startDate > endDate ? t('filters.reversedRange') : null;
  }

  const inputProps = { placeholder: t('filters.datePlaceholder'), containerStyle: styles.field };
  return (
    <BottomSheet
      title={t('fields.date')}
      onClose={onClose}
      footer={
        <FormFooter
          disabledReason={getDisabledReason()}
          primary={{ label: t('filters.apply'), onPress: () => applyRange(startDate, endDate) }}
        />
      }
    >
      <RowGroup>
        {presets.map(({ label, start, end }) => (
          <ChoiceRow
            key={label}
            label={label}
            checked={start === startDate && end === endDate}
            onPress={() => applyRange(start, end)}
          />
        ))}
      </RowGroup>
      <Row gap="md" align="flex-start">
        <ExpiryInput
          label={t('filters.from')}
          value={startDate}
          onChange={setStartDate}
          {...inputProps}
        />
        <ExpiryInput
          label={t('filters.to')}
          value={endDate}
          onChange={setEndDate}
          {...inputProps}
        />
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
