import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/buttons/AppPressable';
import { FieldFrame } from '@/components/form/FieldFrame';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/styles/tokens';

import { formatTimeZone } from './timeZones';
import { TimeZoneSheet } from './TimeZoneSheet';

interface TimeZoneInputProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneInput({ value, onChange }: TimeZoneInputProps) {
  const { t } = useTranslation('settings');
  const [isOpen, setIsOpen] = useState(false);
  const label = t('centers.timeZone');

  function selectTimeZone(timeZone: string) {
    onChange(timeZone);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} hint={t('centers.timeZoneHint')}>
      <AppPressable
        aria-label={label}
        aria-valuetext={value}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText fill numberOfLines={1}>
          {formatTimeZone(value)}
        </AppText>
        <AppIcon name="expand-more" color="secondary" />
      </AppPressable>
      {isOpen && (
        <TimeZoneSheet value={value} onSelect={selectTimeZone} onClose={() => setIsOpen(false)} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
});
