import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/layout/SectionHeading';

export function LinesHeading({ lineCount }: { lineCount: number }) {
  const { t } = useTranslation('documents');
  const detail = lineCount > 0 ? t('lineCount', { count: lineCount }) : undefined;
  return <SectionHeading title={t('products')} detail={detail} />;
}
