import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '@/components/data/usePullToRefresh';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { OfflineBanner } from './OfflineBanner';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { Stack } from './Stack';
import { useBottomInset } from './useBottomInset';

interface PageLayoutProps extends PageHeaderProps {
  /** Replaces the row with the back button and the title. */
  header?: ReactNode;
  /** Search field, chips or progress, fixed under the title. */
  toolbar?: ReactNode;
  /** Main actions, kept above the keyboard and inside the safe area. */
  footer?: ReactNode;
  /** Pads and scrolls `children`. Leave it off for a `RecordList`, which does both itself. */
  scrollable?: boolean;
  /** Enables pull to refresh on a scrollable page. */
  onRefresh?: () => unknown;
  children: ReactNode;
}

export function PageLayout({
  header,
  toolbar,
  footer,
  scrollable,
  onRefresh,
  children,
  ...headerProps
}: PageLayoutProps) {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  const footerBar = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View style={styles.page}>
      <View style={[styles.header, { paddingTop: topInset }]}>
        {header ?? <PageHeader {...headerProps} />}
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      </View>
      <OfflineBanner />
      {scrollable ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.body}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
          >
            <Stack style={styles.content}>{children}</Stack>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.body}
        >
          <View style={styles.body}>{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  toolbar: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  body: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
