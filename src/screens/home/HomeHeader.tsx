import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToday } from '@/components/ComponentContext';
import { AppText } from '@/components/ui/AppText';
import { AlertsButton } from '@/screens/shared/AlertsButton';
import { CenterButton } from '@/screens/shared/CenterButton';
import { useTheme } from '@/styles/theme';
import { spacing } from '@/styles/tokens';
import { formatCalendarDate } from '@/utils/dates';

export function HomeHeader() {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const topInset = useSafeAreaInsets().top;
  const isFocused = useIsFocused();
  const date = formatCalendarDate(useToday(), t('dateFormat'));

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      style={[styles.header, { paddingTop: topInset + spacing.lg }]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.titles}>
        <AppText variant="small" color="onSolid">
          {date.charAt(0).toUpperCase() + date.slice(1)}
        </AppText>
        <CenterButton variant="headline" color="onSolid" style={styles.centerButton} />
      </View>
      <AlertsButton color="onSolid" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  titles: { flex: 1 },
  // The touch target extends upwards over the date.
  centerButton: { marginTop: -spacing.lg, paddingTop: spacing.lg },
});
