import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { showToast } from '@/components/dialogs/toast';
import { translateError } from '@/locales/translateError';
import {
  type ApiError,
  createLocalError,
  isUnansweredError,
  toApiError,
} from '@/services/core/apiError';
import { useDevice } from '@/services/dependencies';
import { selectIsOnline } from '@/store/connectionSlice';
import { selectCacheScope } from '@/store/sessionSlice';
import type { RootState } from '@/store/types';

export interface WriteOptions<Input, Result> {
  /** Sends the request: `(body, idempotencyKey) => mutate({ body, idempotencyKey }).unwrap()`. */
  send: (input: Input, idempotencyKey: string) => Promise<Result>;
  onSuccess?: (result: Result, input: Input) => void;
  /** Receives a refusal of the server. Return true if the form shows it, which omits the toast. */
  onError?: (error: ApiError, input: Input) => boolean | void;
}

export interface Write<Input> {
  /** Never rejects: the outcome goes to `onSuccess`, `onError` or a toast. */
  submit: (input: Input) => Promise<void>;
  isPending: boolean;
  /** True while it is unknown whether the server applied the last write. */
  isUnanswered: boolean;
}

interface Attempt<Input> {
  input: Input;
  /** Repeats the request with its original input and idempotency key. */
  sendRequest: () => Promise<void>;
}

/**
 * Runs the writes of one form. A write that got no answer is repeated with the same idempotency
 * key, and the form accepts no different write until the server has answered it.
 */
export function useWrite<Input = void, Result = unknown>(
  options: WriteOptions<Input, Result>,
): Write<Input> {
  const { t } = useTranslation('session');
  const { system } = useDevice();
  const store = useStore<RootState>();
  const [formScope] = useState(() => selectCacheScope(store.getState()));
  const [status, setStatus] = useState<'idle' | 'pending' | 'unanswered'>('idle');
  const isSending = useRef(false);
  const unansweredAttempt = useRef<Attempt<Input> | null>(null);

  // A response or a Retry can arrive many renders after `submit`.
  const latestOptions = useRef(options);
  useLayoutEffect(() => {
    latestOptions.current = options;
  });

  function showRetryToast(message: string) {
    function retry() {
      if (unansweredAttempt.current) void sendAttempt(unansweredAttempt.current);
    }
    showToast({ message, tone: 'error', action: { label: t('actions.retry'), onPress: retry } });
  }

  function reportFailure(error: ApiError, input: Input) {
    if (error.code === 'cancelled' || error.status === 401) return;
    if (unansweredAttempt.current) {
      showRetryToast(translateError(error));
    } else if (!latestOptions.current.onError?.(error, input)) {
      showToast({ message: translateError(error), tone: 'error' });
    }
  }

  async function sendAttempt(attempt: Attempt<Input>) {
    if (isSending.current || selectCacheScope(store.getState()) !== formScope) return;
    isSending.current = true;
    setStatus('pending');
    try {
      await attempt.sendRequest();
      unansweredAttempt.current = null;
    } catch (thrown) {
      const error = toApiError(thrown);
      // An offline retry is never sent, so it does not resolve the earlier request.
      if (error.code !== 'offline')
        unansweredAttempt.current = isUnansweredError(error) ? attempt : null;
      reportFailure(error, attempt.input);
    } finally {
      isSending.current = false;
      setStatus(unansweredAttempt.current ? 'unanswered' : 'idle');
    }
  }

  function createAttempt(input: Input): Attempt<Input> {
    const idempotencyKey = system.createUuid();
    async function sendRequest() {
      const result = await options.send(input, idempotencyKey);
      latestOptions.current.onSuccess?.(result, input);
    }
    return { input, sendRequest };
  }

  async function submit(input: Input) {
    const unanswered = unansweredAttempt.current;
    if (unanswered && JSON.stringify(unanswered.input) === JSON.stringify(input)) {
      await sendAttempt(unanswered);
    } else if (unanswered) {
      showRetryToast(t('write.unanswered'));
    } else if (selectIsOnline(store.getState())) {
      await sendAttempt(createAttempt(input));
    } else {
      showToast({
        message: translateError(createLocalError('offline', 'Blocked a write')),
        tone: 'error',
      });
    }
  }

  return { submit, isPending: status === 'pending', isUnanswered: status === 'unanswered' };
}
