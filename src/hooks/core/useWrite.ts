import { t } from 'i18next';
import { useLayoutEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { showToast } from '@/components/dialogs/toast';
import { translateError } from '@/locales/translateError';
import { type ApiError, isUnansweredError, toApiError } from '@/services/core/apiError';
import { useDevice } from '@/services/dependencies';
import { selectIsOnline } from '@/store/connectionSlice';
import { useAppDispatch } from '@/store/hooks';
import { selectCacheScope } from '@/store/sessionSlice';
import type { RootState } from '@/store/types';
import { writeLeftUnanswered, writeResolved, writeSent } from '@/store/writesSlice';
import { findAppliedWrite } from '@/store/writeThunks';
import { formatDeviceTime } from '@/utils/dates';

export interface WriteOptions<Input, Result> {
  /** Sends the request: `(body, idempotencyKey) => mutate({ body, idempotencyKey }).unwrap()`. */
  send: (input: Input, idempotencyKey: string) => Promise<Result>;
  onSuccess?: (result: Result, input: Input) => void;
  /** Receives a refusal of the server. Return true if the form shows it, which omits the toast. */
  onError?: (error: ApiError, input: Input) => boolean | void;
}

interface Write<Input> {
  /** Never rejects: the outcome goes to `onSuccess`, `onError` or a toast. */
  submit: (input: Input) => Promise<void>;
  isPending: boolean;
  /** True while it is unknown whether the server applied the last write. */
  isUnanswered: boolean;
}

/** What a retry repeats unchanged. */
interface Attempt<Input, Result> {
  input: Input;
  idempotencyKey: string;
  send: WriteOptions<Input, Result>['send'];
}

function showErrorToast(message: string, onRetry?: () => void) {
  const action = onRetry && { label: t('actions.retry'), onPress: onRetry };
  showToast({ message, tone: 'error', action });
}

/**
 * Runs the writes of one form. A write that got no answer is repeated with the same idempotency
 * key, and the form accepts no different write until the server has answered it. If the form or
 * the app closes first, the next write of any form starts by asking the server about it.
 */
export function useWrite<Input = void, Result = unknown>(
  options: WriteOptions<Input, Result>,
): Write<Input> {
  const { system } = useDevice();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [scope] = useState(() => selectCacheScope(store.getState()));
  const [status, setStatus] = useState<'idle' | 'pending' | 'unanswered'>('idle');
  const isBusy = useRef(false);
  const unansweredAttempt = useRef<Attempt<Input, Result> | null>(null);

  // A response or a Retry can arrive many renders after `submit`.
  const latestOptions = useRef(options);
  useLayoutEffect(() => {
    latestOptions.current = options;
  });

  const isInScope = () => selectCacheScope(store.getState()) === scope;

  async function runExclusively(task: () => Promise<void>) {
    if (isBusy.current || !isInScope()) return;
    isBusy.current = true;
    setStatus('pending');
    await task();
    isBusy.current = false;
    setStatus(unansweredAttempt.current ? 'unanswered' : 'idle');
  }

  async function retry() {
    const attempt = unansweredAttempt.current;
    if (attempt) await runExclusively(() => sendAttempt(attempt));
  }

  function reportFailure(error: ApiError, input: Input) {
    if (error.code === 'cancelled' || error.status === 401) return;
    if (unansweredAttempt.current) showErrorToast(translateError(error), retry);
    else if (!latestOptions.current.onError?.(error, input)) showErrorToast(translateError(error));
  }

  async function sendAttempt(attempt: Attempt<Input, Result>) {
    const { input, idempotencyKey, send } = attempt;
    dispatch(writeSent({ idempotencyKey, scope, timestamp: Date.now() }));
    try {
      const result = await send(input, idempotencyKey);
      unansweredAttempt.current = null;
      latestOptions.current.onSuccess?.(result, input);
    } catch (thrown) {
      const error = toApiError(thrown);
      // An offline retry is never sent, so it does not resolve the earlier request.
      if (error.code !== 'offline')
        unansweredAttempt.current = isUnansweredError(error) ? attempt : null;
      reportFailure(error, input);
    }
    // A center switch drops the response.
    const isAnswered = !unansweredAttempt.current && isInScope();
    dispatch(isAnswered ? writeResolved(idempotencyKey) : writeLeftUnanswered(idempotencyKey));
  }

  /** Stops once if an unanswered write was applied after all, because `input` may repeat it. */
  async function sendNewWrite(input: Input) {
    try {
      const appliedWrite = await dispatch(findAppliedWrite());
      if (appliedWrite) {
        const message = t('writes.applied', { time: formatDeviceTime(appliedWrite.timestamp) });
        showToast({ message, tone: 'info' });
      } else {
        await sendAttempt({ input, idempotencyKey: system.createUuid(), send: options.send });
      }
    } catch (error) {
      showErrorToast(translateError(toApiError(error)));
    }
  }

  async function submit(input: Input) {
    const unanswered = unansweredAttempt.current;
    if (unanswered && JSON.stringify(unanswered.input) === JSON.stringify(input)) await retry();
    else if (unanswered) showErrorToast(t('writes.unanswered'), retry);
    else if (selectIsOnline(store.getState())) await runExclusively(() => sendNewWrite(input));
    else showErrorToast(t('errors.offline'));
  }

  return { submit, isPending: status === 'pending', isUnanswered: status === 'unanswered' };
}
