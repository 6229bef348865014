import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { ComponentContext } from '@/components/ComponentContext';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';
import { formatDeviceTime } from '@/utils/dates';

import { Row } from './Row';

/** Renders nothing while online. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { offline } = use(ComponentContext);
  if (!offline) return null;
  return (
    <Row accessible role="status" aria-live="polite" style={styles.banner}>
      <AppIcon name="cloud-off" size={18} color="onSolid" />
      <AppText variant="label" color="onSolid">
        {t('offlineBanner.title')}
      </AppText>
      {offline.dataTimestamp !== null && (
        <AppText variant="small" color="onSolid" fill>
          {t('offlineBanner.dataAge', { time: formatDeviceTime(offline.dataTimestamp) })}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: tones.neutral.solid,
  },
}));
