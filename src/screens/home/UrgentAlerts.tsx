import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import type { Dashboard } from '@/models/alerts';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { AlertRow } from '@/screens/alerts/AlertRow';

export function UrgentAlerts({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation(['home', 'alerts']);
  const navigation = useAppNavigation();
  const alerts = dashboard.urgent_alerts;

  return (
    <Stack gap="xs">
      <SectionHeading
        title={t('attention.title')}
        action={{ label: t('attention.allAlerts'), onPress: () => navigation.navigate('Alerts') }}
      />
      <RowGroup>
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
        {alerts.length === 0 && (
          <ListRow
            icon="task-alt"
            tone="success"
            title={t('alerts:empty.title')}
            subtitle={t('alerts:empty.all', { count: dashboard.expiry_warning_days })}
          />
        )}
      </RowGroup>
    </Stack>
  );
}
