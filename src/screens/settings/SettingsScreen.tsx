import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { PageLayout } from '@/components/layout/PageLayout';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import { useProfile } from '@/hooks/session/useProfile';
import type { ScreenProps } from '@/navigation/types';
import { NotificationStatusRow } from '@/screens/alerts/NotificationStatusRow';
import { joinDetails } from '@/utils/text';

import { DisplayNameSheet } from './DisplayNameSheet';
import { ExpiryWarningSheet } from './ExpiryWarningSheet';
import { LanguageSheet } from './LanguageSheet';
import { ProfileCard } from './ProfileCard';
import { SignOutModal } from './SignOutModal';

type Dialog = 'name' | 'expiryWarning' | 'language' | 'signOut';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'session']);
  const profile = useProfile();
  const center = useActiveCenter();
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const closeDialog = () => setDialog(null);

  return (
    <PageLayout scrollable title={t('title')}>
      <ProfileCard onEdit={() => setDialog('name')} />

      <SectionHeading title={t('sections.center')} />
      <RowGroup>
        <ListRow
          icon="domain"
          title={center.name}
          subtitle={joinDetails(
            t(`session:roles.${center.role}`),
            t(`session:centers.types.${center.type}`),
          )}
          onPress={() => navigation.navigate('CenterPicker')}
        />
      </RowGroup>

      <SectionHeading title={t('sections.preferences')} />
      <RowGroup>
        <ListRow
          icon="schedule"
          title={t('expiryWarning.title')}
          subtitle={t('expiryWarning.summary', { count: profile.expiry_warning_days })}
          onPress={() => setDialog('expiryWarning')}
        />
        <ListRow
          icon="translate"
          title={t('language.title')}
          subtitle={t('language.ownName')}
          onPress={() => setDialog('language')}
        />
        <NotificationStatusRow />
      </RowGroup>

      <SectionHeading title={t('sections.security')} />
      <RowGroup>
        <ListRow
          icon="lock"
          title={t('password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
      <AppButton
        variant="tinted"
        tone="danger"
        icon="logout"
        label={t('session:signOut.action')}
        onPress={() => setDialog('signOut')}
      />

      {dialog === 'name' && <DisplayNameSheet onClose={closeDialog} />}
      {dialog === 'expiryWarning' && <ExpiryWarningSheet onClose={closeDialog} />}
      {dialog === 'language' && <LanguageSheet onClose={closeDialog} />}
      {dialog === 'signOut' && <SignOutModal onClose={closeDialog} />}
    </PageLayout>
  );
}
