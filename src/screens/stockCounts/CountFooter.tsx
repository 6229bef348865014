import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/layout/FormFooter';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useRole } from '@/hooks/session/useRole';
import type { StockCount } from '@/models/stockCounts';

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
  const isOnline = useIsOnline();
  const offlineReason = isOnline ? null : t('errors.offline');

  if (!isReviewing) {
    return (
      <FormFooter
        disabledReason={offlineReason}
        secondary={{ label: t('review'), onPress: onReview }}
        primary={{ label: t('scanPackage'), icon: 'qr-code-scanner', onPress: onScan }}
      />
    );
  }

  function getPostReason(): string | null {
    if (!canManage) return t('post.managerOnly');
    return count.counted_product_count === 0 ? t('errors.nothing_counted') : null;
  }

  return (
    <FormFooter
      disabledReason={offlineReason ?? getPostReason()}
      secondary={{ label: t('scan'), disabled: !isOnline, onPress: onScan }}
      primary={{ label: t('post.action'), icon: 'check', onPress: onPost }}
    />
  );
}
