import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui/StatusPill';

export function RecallStatusPill({ isLifted = false }: { isLifted?: boolean }) {
  const { t } = useTranslation('recalls');

  return isLifted ? (
    <StatusPill icon="restore" tone="neutral" label={t('statuses.lifted')} />
  ) : (
    <StatusPill icon="block" tone="danger" label={t('statuses.recalled')} />
  );
}
