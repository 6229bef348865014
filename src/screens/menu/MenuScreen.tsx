import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { PageLayout } from '@/components/layout/PageLayout';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import { useRole } from '@/hooks/session/useRole';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { TabHeader } from '@/screens/shared/TabHeader';

import { getMenuGroups } from './menuGroups';

export function MenuScreen() {
  const { t } = useTranslation('session');
  const navigation = useAppNavigation();
  const { role } = useRole();

  return (
    <PageLayout scrollable header={<TabHeader title={t('tabs.MoreTab')} />}>
      {getMenuGroups(role).map(({ name, entries }) => (
        <Stack key={name} gap="sm">
          <SectionHeading title={t(`menu.groups.${name}`)} />
          <RowGroup>
            {entries.map(({ route, icon }) => (
              <ListRow
                key={route}
                icon={icon}
                title={t(`menu.${route}.title`)}
                subtitle={t(`menu.${route}.description`)}
                accessibilityLabel={t(`menu.${route}.title`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </RowGroup>
        </Stack>
      ))}
    </PageLayout>
  );
}
