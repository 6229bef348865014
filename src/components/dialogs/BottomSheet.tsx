import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/buttons/IconButton';
import { FocusScrollView } from '@/components/layout/FocusScrollView';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/styles/theme';
import { fontScaleLimits, radii, spacing } from '@/styles/tokens';

import { Overlay } from './Overlay';

interface BottomSheetProps {
  visible?: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Main actions, kept above the keyboard. */
  footer?: ReactNode;
  /** Pads and scrolls `children`. Turn it off for a list, which does both itself. */
  scrollable?: boolean;
  /** Takes the screen's height, so that a changing list does not resize the sheet. */
  fullHeight?: boolean;
  /** Leaves the camera behind the sheet undimmed. */
  overCamera?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  visible = true,
  title,
  subtitle,
  onClose,
  footer,
  scrollable = true,
  fullHeight,
  overCamera,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  if (!visible) return null;
  return (
    <Overlay justify="flex-end" hasClearScrim={overCamera} onClose={onClose}>
      <View style={[styles.sheet, fullHeight && styles.fullHeight, { paddingBottom }]}>
        <Row gap="xs" align="flex-start" style={styles.header}>
          <Stack gap="none" fill style={styles.titles}>
            <AppText
              variant="title"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={fontScaleLimits.compact}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="small"
                color="secondary"
                numberOfLines={2}
                maxFontSizeMultiplier={fontScaleLimits.compact}
              >
                {subtitle}
              </AppText>
            ) : null}
          </Stack>
          <IconButton icon="close" color="secondary" label={t('actions.close')} onPress={onClose} />
        </Row>
        {scrollable ? (
          <FocusScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </FocusScrollView>
        ) : (
          children
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  titles: { paddingTop: 10 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
