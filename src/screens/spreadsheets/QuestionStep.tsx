import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/data/RowGroup';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { AppText } from '@/components/ui/AppText';
import type { ImportDraft, ImportQuestion } from '@/hooks/spreadsheets/importDraft';
import type { ImportFlow } from '@/hooks/spreadsheets/useImportFlow';
import { i18n } from '@/locales/i18n';
import { formatCalendarDate } from '@/utils/dates';
import { formatQuantity } from '@/utils/quantities';

import { ConnectedFooter } from './ConnectedFooter';
import { ImportPage } from './ImportPage';

const QUESTIONS = {
  date_order: {
    answers: ['day_first', 'month_first'],
    formatReading: (date: string) =>
      formatCalendarDate(date, i18n.t('spreadsheets:question.dateFormat')),
  },
  decimal_separator: { answers: ['point', 'comma'], formatReading: formatQuantity },
} as const;

interface QuestionStepProps {
  flow: ImportFlow;
  draft: ImportDraft;
  question: ImportQuestion;
}

export function QuestionStep({ flow, draft, question: { option, params } }: QuestionStepProps) {
  const { t } = useTranslation('spreadsheets');
  const [chosenAnswer, setChosenAnswer] = useState<string | null>(null);
  const { answers, formatReading } = QUESTIONS[option];

  const footer = (
    <ConnectedFooter
      primary={{
        label: t('import.continue'),
        onPress: () => flow.answerQuestion(draft, { [option]: chosenAnswer }),
      }}
      secondary={{ label: t('actions.back'), onPress: () => flow.showColumnsStep(draft) }}
      disabledReason={chosenAnswer ? null : t('question.answerNeeded')}
    />
  );

  return (
    <ImportPage stepNumber={2} error={flow.error} footer={footer} scrollable>
      <AppText variant="title" role="heading">
        {t(`question.${option}`, { value: params.value })}
      </AppText>
      <AppText variant="small" color="secondary">
        {t('question.location', { row: params.row, column: params.column })}
      </AppText>
      <RowGroup>
        {answers.map((answer) => (
          <ChoiceRow
            key={answer}
            label={formatReading(String(params[answer]))}
            description={t(`question.answers.${answer}`)}
            checked={answer === chosenAnswer}
            onPress={() => setChosenAnswer(answer)}
          />
        ))}
      </RowGroup>
    </ImportPage>
  );
}
