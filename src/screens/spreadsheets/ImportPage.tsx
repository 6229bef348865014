import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { PageLayout } from '@/components/layout/PageLayout';
import { Notice } from '@/components/ui/Notice';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import { translateError } from '@/locales/translateError';
import { ProgressRow } from '@/screens/documents/ProgressRow';
import type { ApiError } from '@/services/core/apiError';

const STEP_COUNT = 3;

interface ImportPageProps extends ComponentProps<typeof PageLayout> {
  stepNumber?: number;
  error?: ApiError | null;
}

/** The frame that the steps of an import share. */
export function ImportPage({ stepNumber, error, footer, ...pageProps }: ImportPageProps) {
  const { t } = useTranslation('spreadsheets');
  const center = useActiveCenter();

  const stepIndicator = stepNumber && (
    <ProgressRow
      ratio={stepNumber / STEP_COUNT}
      label={t('import.step', { stepNumber, stepCount: STEP_COUNT })}
    />
  );
  const footerWithError = footer && (
    <>
      {error && <Notice tone="danger" message={translateError(error, 'spreadsheets')} />}
      {footer}
    </>
  );

  return (
    <PageLayout
      title={t('import.title')}
      subtitle={center.name}
      toolbar={stepIndicator}
      footer={footerWithError}
      {...pageProps}
    />
  );
}
