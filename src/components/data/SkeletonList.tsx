import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { Card } from '@/components/ui/Card';
import { createStyles } from '@/styles/theme';
import { radii, spacing } from '@/styles/tokens';

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="sm" accessible role="progressbar" aria-label={t('lists.loading')} aria-busy>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} gap="md" style={styles.card}>
          <Row justify="space-between">
            <View style={[styles.bar, { width: '55%', height: 14 }]} />
            <View style={[styles.bar, { width: '17%', height: 14 }]} />
          </Row>
          <View style={[styles.bar, { height: 6 }]} />
          <View style={[styles.bar, { width: '30%', height: 10 }]} />
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: spacing.lg },
  bar: { borderRadius: radii.round, backgroundColor: colors.track },
}));
