import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/data/RowGroup';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useProfile } from '@/hooks/session/useProfile';
import { useProfileUpdate } from '@/hooks/settings/useProfileUpdate';
import { languages } from '@/locales/i18n';

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('settings');
  const profile = useProfile();
  const isOnline = useIsOnline();
  const update = useProfileUpdate(onClose);

  return (
    <BottomSheet title={t('language.title')} subtitle={t('language.explanation')} onClose={onClose}>
      {!isOnline && <Notice tone="neutral" icon="cloud-off" message={t('connectionNeeded')} />}
      <RowGroup>
        {languages.map((language) => (
          <ChoiceRow
            key={language}
            label={t('language.ownName', { lng: language })}
            checked={language === profile.language}
            disabled={!isOnline || update.isPending}
            onPress={() => update.submit({ language })}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
