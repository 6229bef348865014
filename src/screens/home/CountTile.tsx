import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import type { IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import type { Tone } from '@/styles/theme';

interface CountTileProps {
  label: string;
  /** `count` and `detail` are undefined until they have loaded. */
  count: number | undefined;
  detail: string | undefined;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function CountTile({ label, count, detail, icon, tone, onPress }: CountTileProps) {
  return (
    <Card
      gap="xs"
      aria-label={count === undefined ? label : `${label}: ${count}. ${detail}`}
      onPress={onPress}
      style={styles.tile}
    >
      <Row>
        <AppText
          variant="display"
          color={count === undefined ? 'secondary' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          fill
        >
          {count ?? '–'}
        </AppText>
        <IconCircle icon={icon} tone={tone} />
      </Row>
      <AppText variant="label">{label}</AppText>
      <AppText variant="caption" color="secondary">
        {detail ?? '\u00a0'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
});
