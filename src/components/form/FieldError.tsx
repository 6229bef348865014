import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';

/** The error under an input, which screen readers announce when it appears. */
export function FieldError({ message, ...textProps }: AppTextProps & { message: string }) {
  // `aria-live` has no effect on iOS.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText variant="captionStrong" color="danger" role="alert" aria-live="polite" {...textProps}>
      {message}
    </AppText>
  );
}
