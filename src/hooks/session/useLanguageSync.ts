import { useLayoutEffect } from 'react';

import { i18n, toSupportedLanguage } from '@/locales/i18n';
import { useDevice } from '@/services/dependencies';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/sessionSlice';

/** Shows texts in the profile's language, and in the device's before sign-in. */
export function useLanguageSync() {
  const { system } = useDevice();
  const profileLanguage = useAppSelector((state) => selectProfile(state)?.language);

  useLayoutEffect(() => {
    void i18n.changeLanguage(profileLanguage ?? toSupportedLanguage(system.getLanguageCode()));
  }, [profileLanguage, system]);
}
