import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { ImportRowError } from '@/models/spreadsheets';
import { joinDetails } from '@/utils/text';

export function RowErrorCard({ error }: { error: ImportRowError }) {
  const { t } = useTranslation('spreadsheets');

  return (
    <Card gap="xs" accessible>
      <AppText variant="label" color="danger">
        {joinDetails(t('preview.row', { row: error.row }), error.column)}
      </AppText>
      <AppText variant="small">
        {t(`rowErrors.${error.code}`, { defaultValue: error.detail, replace: error.params })}
      </AppText>
    </Card>
  );
}
