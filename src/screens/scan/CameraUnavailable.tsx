import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { EmptyState } from '@/components/data/EmptyState';
import { Card } from '@/components/ui/Card';
import { useDevice } from '@/services/dependencies';
import { spacing } from '@/styles/tokens';

interface CameraUnavailableProps {
  reason: 'denied' | 'offline';
  onTypeCode: () => void;
  onSearch?: () => void;
}

export function CameraUnavailable({ reason, onTypeCode, onSearch }: CameraUnavailableProps) {
  const { t } = useTranslation('scan');
  const { system } = useDevice();

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {reason === 'offline' ? (
        <Card>
          <EmptyState
            icon="cloud-off"
            tone="neutral"
            title={t('errors.offline')}
            message={t('camera.offlineHint')}
          />
        </Card>
      ) : (
        <Card gap="sm">
          <EmptyState
            icon="no-photography"
            title={t('camera.deniedTitle')}
            message={t('camera.deniedMessage')}
          />
          <AppButton
            icon="settings"
            label={t('camera.openSettings')}
            onPress={system.openSettings}
          />
          <AppButton
            variant="tinted"
            size="medium"
            icon="keyboard"
            label={t('camera.typeCode')}
            onPress={onTypeCode}
          />
          {onSearch && (
            <AppButton
              variant="tinted"
              size="medium"
              icon="search"
              label={t('camera.search')}
              onPress={onSearch}
            />
          )}
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    // Clears the Scan button, which rises above the tab bar.
    paddingBottom: spacing.xxxl,
  },
});
