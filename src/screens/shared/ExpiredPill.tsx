import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui/StatusPill';

export function ExpiredPill() {
  const { t } = useTranslation();
  return <StatusPill tone="danger" icon="event-busy" label={t('lots.expired')} />;
}
