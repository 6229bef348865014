import { useTranslation } from 'react-i18next';

import { PageLayout } from '@/components/layout/PageLayout';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import { useProfile } from '@/hooks/session/useProfile';
import { joinDetails } from '@/utils/text';

import { AlertList } from './AlertList';

export function ExpiringBatchesScreen() {
  const { t } = useTranslation('home');
  const center = useActiveCenter();
  const dayCount = useProfile().expiry_warning_days;

  return (
    <PageLayout
      title={t('tiles.expiring')}
      subtitle={joinDetails(t('tiles.window', { count: dayCount }), center.name)}
    >
      <AlertList kind="expiring" />
    </PageLayout>
  );
}
