import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/buttons/AppPressable';
import { Stack } from '@/components/layout/Stack';
import type { IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { IconCircle } from '@/components/ui/IconCircle';
import type { Tone } from '@/styles/theme';
import { sizes, spacing } from '@/styles/tokens';

import { BottomSheet } from './BottomSheet';

interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  tone?: Tone;
  /** Disables the action and is shown under its label. */
  disabledReason?: string | null;
}

/** A falsy entry is skipped, so that an action can be written as `isManager && {...}`. */
export type MenuActions = readonly (MenuAction | false | null | undefined)[];

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: MenuActions;
  onClose: () => void;
  /** Shown above the actions. */
  children?: ReactNode;
}

export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      {children}
      <View>
        {actions
          .filter((action) => !!action)
          .map(({ label, icon, tone, disabledReason, onPress }) => (
            <AppPressable
              key={label}
              aria-label={label}
              accessibilityHint={disabledReason ?? undefined}
              disabled={Boolean(disabledReason)}
              style={styles.action}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            >
              <IconCircle icon={icon} tone={disabledReason ? 'neutral' : tone} />
              <Stack gap="none" fill>
                <AppText variant="bodyStrong" color={disabledReason ? 'secondary' : tone}>
                  {label}
                </AppText>
                {disabledReason ? (
                  <AppText variant="caption" color="secondary">
                    {disabledReason}
                  </AppText>
                ) : null}
              </Stack>
            </AppPressable>
          ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainAction,
    paddingVertical: spacing.xs,
  },
});
