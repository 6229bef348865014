import { useTranslation } from 'react-i18next';

import { PageLayout } from '@/components/layout/PageLayout';
import { AppIcon } from '@/components/ui/AppIcon';
import { useCenters } from '@/hooks/session/useCenters';
import type { ScreenProps } from '@/navigation/types';
import { useGetCentersQuery } from '@/services/entities/centers';

import { CenterCard } from './CenterCard';
import { formatTimeZone } from './timeZones';

export function CenterListScreen({ navigation }: ScreenProps<'Centers'>) {
  const { t } = useTranslation('settings');
  const centers = useCenters();
  const { refetch } = useGetCentersQuery();

  return (
    <PageLayout
      scrollable
      title={t('centers.title')}
      subtitle={t('centers.count', { count: centers.length })}
      onRefresh={refetch}
    >
      {centers.map((center) => (
        <CenterCard
          key={center.id}
          center={center}
          detail={formatTimeZone(center.time_zone)}
          trailing={<AppIcon name="edit" color="primary" />}
          onPress={() => navigation.navigate('CenterEditor', { centerId: center.id })}
        />
      ))}
    </PageLayout>
  );
}
