import { useState } from 'react';

import { useWrite } from '@/hooks/core/useWrite';
import {
  type ImportField,
  type ImportReport,
  type TableOptions,
  XLSX_MIME_TYPE,
} from '@/models/spreadsheets';
import { type ApiError, createLocalError, toApiError } from '@/services/core/apiError';
import { useDevice } from '@/services/dependencies';
import type { PickedFile } from '@/services/device/types';
import {
  useDescribeLayoutMutation,
  useImportProductsMutation,
  usePreviewImportMutation,
} from '@/services/entities/spreadsheets';

import {
  assignField,
  buildImportOptions,
  getQuestion,
  type ImportAnswers,
  type ImportDraft,
  type ImportQuestion,
} from './importDraft';

const MAX_FILE_MEGABYTES = 10;

// Android's file providers do not agree on the type of a CSV file.
const MIME_TYPES = [
  XLSX_MIME_TYPE,
  'application/vnd.ms-excel',
  'application/csv',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
];

type ImportStep =
  | { name: 'file' }
  | { name: 'columns'; draft: ImportDraft }
  | { name: 'question'; draft: ImportDraft; question: ImportQuestion }
  | { name: 'preview'; draft: ImportDraft; report: ImportReport }
  | { name: 'result'; report: ImportReport };

export type ImportActivity = 'reading' | 'checking' | 'importing';

/** The steps of an import. Each request sends the file again, so the server keeps no state. */
export function useImportFlow() {
  const { files } = useDevice();
  const [step, setStep] = useState<ImportStep>({ name: 'file' });
  const [error, setError] = useState<ApiError | null>(null);
  const [activity, setActivity] = useState<ImportActivity | null>(null);
  const [uploadRatio, setUploadRatio] = useState(0);
  const [describeLayout] = useDescribeLayoutMutation();
  const [previewImport] = usePreviewImportMutation();
  const [importProducts] = useImportProductsMutation();

  function showStep(nextStep: ImportStep) {
    setError(null);
    setStep(nextStep);
  }

  async function trackUpload<Result>(name: ImportActivity, request: Promise<Result>) {
    setUploadRatio(0);
    setActivity(name);
    try {
      return await request;
    } finally {
      setActivity(null);
    }
  }

  async function readFile(file: PickedFile, options: TableOptions) {
    const request = describeLayout({ file, options, onProgress: setUploadRatio });
    const { data: layout, error: refusal } = await trackUpload('reading', request);
    if (!layout) return setError(toApiError(refusal));
    const hasHeadings = options.has_headings ?? true;
    showStep({ name: 'columns', draft: { file, hasHeadings, layout, answers: {} } });
  }

  async function pickFile() {
    const file = await files.pickDocument(MIME_TYPES);
    if (!file) return;
    if ((file.byteCount ?? 0) <= MAX_FILE_MEGABYTES * 1024 ** 2) return readFile(file, {});
    const refusal = createLocalError('spreadsheet_too_large', `File has ${file.byteCount} bytes`);
    setError({ ...refusal, params: { limit: MAX_FILE_MEGABYTES } });
  }

  async function checkRows(draft: ImportDraft) {
    const options = buildImportOptions(draft);
    const request = previewImport({ file: draft.file, options, onProgress: setUploadRatio });
    const { data: report, error: refusal } = await trackUpload('checking', request);
    if (report) return showStep({ name: 'preview', draft, report });
    const question = getQuestion(toApiError(refusal));
    if (question) showStep({ name: 'question', draft, question });
    else setError(toApiError(refusal));
  }

  const write = useWrite({
    send(input: { draft: ImportDraft; skipsInvalidRows: boolean }, idempotencyKey) {
      const { draft, skipsInvalidRows } = input;
      const options = { ...buildImportOptions(draft), skip_invalid_rows: skipsInvalidRows };
      const upload = { file: draft.file, options, onProgress: setUploadRatio, idempotencyKey };
      return trackUpload('importing', importProducts(upload).unwrap());
    },
    onSuccess: (report) => showStep({ name: 'result', report }),
    onError(refusal, { draft }) {
      // The products changed after the preview, so the user needs to see a new one.
      if (refusal.code === 'spreadsheet_has_errors') void checkRows(draft);
    },
  });

  return {
    step,
    error,
    activity,
    uploadRatio,
    pickFile,
    readFile,
    checkRows,
    submitImport: write.submit,
    showFileStep: () => showStep({ name: 'file' }),
    showColumnsStep: (draft: ImportDraft) =>
      showStep({ name: 'columns', draft: { ...draft, answers: {} } }),
    changeField: (draft: ImportDraft, index: number, field: ImportField | null) =>
      showStep({ name: 'columns', draft: assignField(draft, index, field) }),
    answerQuestion: (draft: ImportDraft, answers: ImportAnswers) =>
      checkRows({ ...draft, answers: { ...draft.answers, ...answers } }),
  };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
