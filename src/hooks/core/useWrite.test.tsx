import { FakeApi } from '@dev/fakeApi/FakeApi';
import { createFakeDevice } from '@dev/testing/createFakeDevice';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { ToastHost } from '@/components/dialogs/toast';
import { createLocalError } from '@/services/core/apiError';
import { DependenciesContext } from '@/services/dependencies';
import { deviceConnectionChanged } from '@/store/connectionSlice';
import { createAppStore } from '@/store/createAppStore';
import { signedIn } from '@/store/sessionSlice';

import { useWrite } from './useWrite';

const TIMEOUT = createLocalError('timeout', 'timeout exceeded');
const REFUSAL = { status: 409, code: 'untranslated_code', detail: 'Refused', params: {} };

function renderWrite({ onError = jest.fn() } = {}) {
  const api = new FakeApi();
  const dependencies = { apiUrl: api.url, httpAdapter: api.adapter, device: createFakeDevice() };
  const store = createAppStore(dependencies);
  const send = jest.fn(async () => 'result');
  const onSuccess = jest.fn();
  const wrapper = ({ children }) => (
    <DependenciesContext value={dependencies}>
      <Provider store={store}>{children}</Provider>
      <ToastHost />
    </DependenciesContext>
  );
  const { result } = renderHook(() => useWrite({ send, onSuccess, onError }), { wrapper });
  const submit = (input) => act(() => result.current.submit(input));
  return { api, store, send, onSuccess, submit, result };
}

async function pressRetry() {
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Retry' })));
}

function switchCenter(api, store) {
  const { centers, users } = api.state;
  const account = { profile: users.manager.profile, centers, activeCenterId: centers[1].id };
  store.dispatch(signedIn({ token: 'token', account }));
}

function getKeyCount(send) {
  return new Set(send.mock.calls.map(([, idempotencyKey]) => idempotencyKey)).size;
}

it('uses a new idempotency key for each answered write', async () => {
  const { send, submit } = renderWrite();

  await submit(3);
  await submit(3);

  expect(getKeyCount(send)).toBe(2);
});

it('repeats the idempotency key on Retry after a timeout', async () => {
  const { send, submit, onSuccess } = renderWrite();
  send.mockRejectedValueOnce(TIMEOUT);
  await submit(3);

  await pressRetry();

  expect(getKeyCount(send)).toBe(1);
  expect(onSuccess.mock.calls).toEqual([['result', 3]]);
});

it('repeats the idempotency key when the same input is submitted after a timeout', async () => {
  const { send, submit } = renderWrite();
  send.mockRejectedValueOnce(TIMEOUT);
  await submit({ quantity: '3' });

  await submit({ quantity: '3' });

  expect(send).toHaveBeenCalledTimes(2);
  expect(getKeyCount(send)).toBe(1);
});

it('sends no different write while one is unanswered', async () => {
  const { send, submit } = renderWrite();
  send.mockRejectedValueOnce(TIMEOUT);
  await submit(3);

  await submit(4);

  expect(send).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/may already be saved/)).toBeOnTheScreen();
});

it('keeps a write unanswered when its retry is blocked offline', async () => {
  const { send, submit, result } = renderWrite();
  send.mockRejectedValueOnce(TIMEOUT).mockRejectedValueOnce(createLocalError('offline', ''));
  await submit(3);

  await pressRetry();

  expect(result.current.isUnanswered).toBe(true);
});

it('accepts a different write after a refusal', async () => {
  const { send, submit, onSuccess } = renderWrite();
  send.mockRejectedValueOnce(REFUSAL);
  await submit(3);

  await submit(4);

  expect(onSuccess).toHaveBeenCalledWith('result', 4);
});

it('sends a double tap once', async () => {
  const { send, result } = renderWrite();

  await act(() => Promise.all([result.current.submit(3), result.current.submit(3)]));

  expect(send).toHaveBeenCalledTimes(1);
});

it('blocks a write while offline', async () => {
  const { store, send, submit } = renderWrite();
  store.dispatch(deviceConnectionChanged(false));

  await submit(3);

  expect(send).not.toHaveBeenCalled();
  expect(screen.getByText('Connection needed to change stock')).toBeOnTheScreen();
});

it('shows no toast for a refusal that the form handles', async () => {
  const { send, submit } = renderWrite({ onError: () => true });
  send.mockRejectedValueOnce(REFUSAL);

  await submit(3);

  expect(screen.queryByText('Refused')).not.toBeOnTheScreen();
});

it('does not retry in a center other than the one where the form opened', async () => {
  const { api, store, send, submit } = renderWrite();
  send.mockRejectedValueOnce(TIMEOUT);
  await submit(3);
  switchCenter(api, store);

  await pressRetry();

  expect(send).toHaveBeenCalledTimes(1);
});

it('remembers a write whose response a center switch dropped', async () => {
  const { api, store, send, submit } = renderWrite();
  send.mockImplementationOnce(async () => {
    switchCenter(api, store);
    throw createLocalError('cancelled', 'Dropped the response');
  });

  await submit(3);

  expect(store.getState().writes).toMatchObject([{ isPending: false }]);
});
