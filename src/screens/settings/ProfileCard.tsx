import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { useProfile } from '@/hooks/session/useProfile';

export function ProfileCard({ onEdit }: { onEdit: () => void }) {
  const { t } = useTranslation('settings');
  const profile = useProfile();

  return (
    <Card>
      <Row gap="md">
        <IconCircle icon="person" size={56} />
        <Stack gap="none" fill>
          <AppText variant="subtitle">{profile.display_name}</AppText>
          <AppText variant="small" color="secondary">
            {profile.email}
          </AppText>
        </Stack>
        <IconButton icon="edit" color="primary" label={t('name.edit')} onPress={onEdit} />
      </Row>
    </Card>
  );
}
