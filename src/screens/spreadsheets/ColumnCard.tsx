import { useTranslation } from 'react-i18next';

import { SelectInput } from '@/components/form/SelectInput';
import { Row } from '@/components/layout/Row';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { ImportColumn, ImportField } from '@/models/spreadsheets';
import { joinDetails } from '@/utils/text';

type FieldChoice = ImportField | 'ignored';

interface ColumnCardProps {
  column: ImportColumn;
  onChange: (field: ImportField | null) => void;
}

export function ColumnCard({ column: { label, field, samples }, onChange }: ColumnCardProps) {
  const { t } = useTranslation('spreadsheets');
  const fieldLabels: Record<FieldChoice, string> = t('fields', { returnObjects: true });
  const choices = Object.keys(fieldLabels) as FieldChoice[];

  return (
    <Card>
      <SelectInput
        label={label}
        value={field ?? 'ignored'}
        options={choices.map((value) => ({ value, label: fieldLabels[value] }))}
        onChange={(value) => onChange(value === 'ignored' ? null : value)}
      />
      <Row gap="xs" align="flex-start">
        <AppIcon
          name={field ? 'check-circle' : 'remove-circle-outline'}
          color={field ? 'success' : 'secondary'}
          size={16}
        />
        <AppText variant="caption" color="secondary" numberOfLines={2} fill>
          {joinDetails(...samples)}
        </AppText>
      </Row>
    </Card>
  );
}
