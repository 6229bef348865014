import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { EmptyState } from '@/components/data/EmptyState';
import { PageLayout } from '@/components/layout/PageLayout';
import { AppIcon } from '@/components/ui/AppIcon';
import { useCenterPicker } from '@/hooks/centers/useCenterPicker';
import { useProfile } from '@/hooks/session/useProfile';
import { useSignOut } from '@/hooks/session/useSignOut';
import { joinDetails } from '@/utils/text';

import { CenterCard } from './CenterCard';

export function CenterPickerScreen() {
  const { t } = useTranslation('session');
  const { email } = useProfile();
  const { centers, activeCenterId, selectCenter, refresh, isRefreshing } = useCenterPicker();
  const { signOut, isPending } = useSignOut();

  return (
    <PageLayout
      scrollable
      title={t('centers.title')}
      subtitle={email}
      onRefresh={refresh}
      footer={
        !activeCenterId && (
          <AppButton
            variant="tinted"
            icon="logout"
            label={t('signOut.action')}
            loading={isPending}
            onPress={signOut}
          />
        )
      }
    >
      {centers.map((center) => (
        <CenterCard
          key={center.id}
          center={center}
          detail={joinDetails(
            t(`roles.${center.role}`),
            center.id === activeCenterId && t('centers.active'),
          )}
          isSelected={center.id === activeCenterId}
          trailing={
            center.id === activeCenterId ? (
              <AppIcon name="check-circle" color="primary" />
            ) : (
              <AppIcon name="chevron-right" color="secondary" />
            )
          }
          onPress={() => selectCenter(center.id)}
        />
      ))}
      {centers.length === 0 && (
        <EmptyState
          icon="domain-disabled"
          title={t('centers.noneTitle')}
          message={t('centers.noneMessage')}
          action={{
            label: t('centers.checkAgain'),
            icon: 'refresh',
            loading: isRefreshing,
            onPress: refresh,
          }}
        />
      )}
    </PageLayout>
  );
}
