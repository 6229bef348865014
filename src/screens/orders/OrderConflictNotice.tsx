import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { Row } from '@/components/layout/Row';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/styles/tokens';

interface OrderConflictNoticeProps {
  loadTheirs: () => void;
  keepMine: () => void;
}

export function OrderConflictNotice({ loadTheirs, keepMine }: OrderConflictNoticeProps) {
  const { t } = useTranslation('orders');
  return (
    <View style={styles.container}>
      <Notice tone="warning" message={t('conflict.message')}>
        <Row wrap justify="center">
          <AppButton
            variant="text"
            tone="warning"
            label={t('conflict.loadTheirs')}
            onPress={loadTheirs}
          />
          <AppButton
            variant="text"
            tone="warning"
            label={t('conflict.keepMine')}
            onPress={keepMine}
          />
        </Row>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md },
});
