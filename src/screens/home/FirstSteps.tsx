import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import { useRole } from '@/hooks/session/useRole';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Takes the place of the urgent alerts in a center without products. */
export function FirstSteps() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { canManage } = useRole();

  return (
    <Stack gap="xs">
      <SectionHeading title={t('firstSteps.title')} />
      <RowGroup>
        {canManage && (
          <ListRow
            icon="upload-file"
            title={t('firstSteps.import')}
            subtitle={t('firstSteps.importHint')}
            onPress={() => navigation.navigate('ImportProducts')}
          />
        )}
        <ListRow
          icon="add"
          title={t('firstSteps.add')}
          subtitle={t('firstSteps.addHint')}
          onPress={() => navigation.navigate('ProductEditor')}
        />
      </RowGroup>
    </Stack>
  );
}
