import { useUnsavedChangesGuard } from '@/hooks/core/useUnsavedChangesGuard';
import { type ImportFlow, useImportFlow } from '@/hooks/spreadsheets/useImportFlow';

import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { ImportProgress } from './ImportProgress';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './QuestionStep';
import { ResultStep } from './ResultStep';

function CurrentStep({ flow }: { flow: ImportFlow }) {
  const { step, activity, uploadRatio } = flow;
  if (activity) return <ImportProgress activity={activity} uploadRatio={uploadRatio} />;

  switch (step.name) {
    case 'file':
      return <FileStep flow={flow} />;
    case 'columns':
      return <ColumnsStep flow={flow} draft={step.draft} />;
    case 'question':
      return <QuestionStep flow={flow} draft={step.draft} question={step.question} />;
    case 'preview':
      return <PreviewStep flow={flow} draft={step.draft} report={step.report} />;
    case 'result':
      return <ResultStep report={step.report} onImportAnother={flow.showFileStep} />;
  }
}

export function ImportProductsScreen() {
  const flow = useImportFlow();
  // An import that has been sent completes on the server, so leaving loses nothing.
  const guard = useUnsavedChangesGuard('draft' in flow.step && flow.activity !== 'importing');

  return (
    <>
      <CurrentStep flow={flow} />
      {guard.modal}
    </>
  );
}
