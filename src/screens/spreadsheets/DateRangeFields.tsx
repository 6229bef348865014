import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useToday } from '@/components/ComponentContext';
import { ExpiryInput } from '@/components/form/ExpiryInput';
import { FilterChips } from '@/components/form/FilterChips';
import { Row } from '@/components/layout/Row';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import type { DateRange } from '@/hooks/spreadsheets/useExportSharing';
import { addDays, getDaysUntil, isCalendarDate } from '@/utils/dates';

const PRESET_DAY_COUNTS = [7, 30, 90, 365];

/** Returns the `dayCount` days that end with `today`. */
export function buildDateRange(today: string, dayCount: number): DateRange {
  return { start_date: addDays(today, 1 - dayCount), end_date: today };
}

export function isValidDateRange({ start_date, end_date }: DateRange): boolean {
  return isCalendarDate(start_date) && isCalendarDate(end_date) && start_date <= end_date;
}

interface DateRangeFieldsProps {
  value: DateRange;
  onChange: (value: DateRange) => void;
}

export function DateRangeFields({ value, onChange }: DateRangeFieldsProps) {
  const { t } = useTranslation(['spreadsheets', 'documents']);
  const today = useToday();
  const dayCount = value.end_date === today ? getDaysUntil(today, value.start_date) + 1 : 0;

  return (
    <Stack gap="xs">
      <SectionHeading title={t('export.dates')} />
      <FilterChips
        wrap
        options={PRESET_DAY_COUNTS.map((count) => ({
          value: count,
          label: t('dates.dayCount', { count }),
        }))}
        value={dayCount}
        onChange={(count) => onChange(buildDateRange(today, count))}
      />
      <Row gap="md" align="flex-start" wrap>
        {(['start_date', 'end_date'] as const).map((name) => (
          <ExpiryInput
            key={name}
            label={t(`export.${name}`)}
            placeholder={t('documents:datePlaceholder')}
            containerStyle={styles.date}
            value={value[name]}
            onChange={(date) => onChange({ ...value, [name]: date })}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 156 },
});
