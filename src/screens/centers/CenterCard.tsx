import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import type { IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import type { Center } from '@/models/session';

const TYPE_ICONS: Record<Center['type'], IconName> = {
  clinic: 'medical-services',
  medical_center: 'local-hospital',
  aesthetic_center: 'spa',
};

interface CenterCardProps {
  center: Center;
  detail: string;
  trailing: ReactNode;
  isSelected?: boolean;
  onPress: () => void;
}

export function CenterCard({ center, detail, trailing, isSelected, onPress }: CenterCardProps) {
  const { t } = useTranslation('session');

  return (
    <Card selected={isSelected} onPress={onPress}>
      <Row gap="md">
        <IconCircle icon={TYPE_ICONS[center.type]} size={48} />
        <Stack gap="none" fill>
          <AppText variant="heading">{center.name}</AppText>
          <AppText variant="small" color="secondary">
            {detail}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {center.address || t(`centers.types.${center.type}`)}
          </AppText>
        </Stack>
        {trailing}
      </Row>
    </Card>
  );
}
