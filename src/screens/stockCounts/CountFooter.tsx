import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/layout/FormFooter';
import { AppText } from '@/components/ui/AppText';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useRole } from '@/hooks/session/useRole';
import type { StockCount } from '@/models/stockCounts';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface CountFooterProps {
  count: StockCount;
  isReviewing: boolean;
  onScan: () => void;
  onReview: () => void;
  onPost: () => void;
}

export function CountFooter({ count, isReviewing, onScan, onReview, onPost }: CountFooterProps) {
  const { t } = useTranslation('stockCounts');
  const { canManage } = useRole();
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();

  if (!isReviewing) {
    return (
      <FormFooter
        disabledReason={offlineReason}
        secondary={{ label: t('review'), onPress: onReview }}
        primary={{ label: t('scanPackage'), icon: 'qr-code-scanner', onPress: onScan }}
      />
    );
  }

  const scanAction = { label: t('scan'), disabled: offlineReason !== null, onPress: onScan };
  if (!canManage) {
    return (
      <>
        <AppText variant="caption" color="secondary" align="center">
          {t('post.managerOnly')}
        </AppText>
        <FormFooter
          secondary={scanAction}
          primary={{ label: t('actions.done'), onPress: navigation.goBack }}
        />
      </>
    );
  }

  return (
    <FormFooter
      disabledReason={
        offlineReason ?? (count.counted_product_count === 0 ? t('errors.nothing_counted') : null)
      }
      secondary={scanAction}
      primary={{ label: t('post.action'), icon: 'check', onPress: onPost }}
    />
  );
}
