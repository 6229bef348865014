import { FakeApiError } from '@dev/fakeApi/errors';
import { FakeApi } from '@dev/fakeApi/FakeApi';
import { pressButtons } from '@dev/testing/pressButtons';
import { advanceTime, navigateTo, renderApp, restartApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const APPLIED_MESSAGE = /got no answer, but it was saved/;

let api;

beforeEach(() => {
  api = new FakeApi();
});

async function createSupplier(user) {
  await navigateTo('SupplierEditor');
  await user.paste(screen.getByLabelText('Name'), 'MedSupply');
  await pressButtons(user, 'Save');
}

async function abandonAppliedWrite() {
  const app = await renderApp({ api });
  api.dropNextWriteResponse();
  await createSupplier(app.user);
  await pressButtons(app.user, 'Back', 'Leave');
  return app;
}

function countWrites() {
  return api.getRequests('post', '/suppliers').length;
}

describe('a write that was applied without an answer', () => {
  it('is not repeated from a reopened form', async () => {
    const { user } = await abandonAppliedWrite();

    await createSupplier(user);

    expect(screen.getByText(APPLIED_MESSAGE)).toBeOnTheScreen();
    expect(countWrites()).toBe(1);
  });

  it('is not repeated after a restart', async () => {
    const { user } = await restartApp(await abandonAppliedWrite());

    await createSupplier(user);

    expect(screen.getByText(APPLIED_MESSAGE)).toBeOnTheScreen();
    expect(countWrites()).toBe(1);
  });

  it('offers no Retry once its form is closed', async () => {
    await abandonAppliedWrite();

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('stops the next write only once', async () => {
    const { user } = await abandonAppliedWrite();
    await createSupplier(user);

    await pressButtons(user, 'Save');

    expect(countWrites()).toBe(2);
  });

  it('stops the next write while the server cannot be asked about it', async () => {
    const { user } = await abandonAppliedWrite();
    api.stub('get', '/idempotency-keys/{key}', () => {
      throw new FakeApiError(500, 'internal_error');
    });

    await createSupplier(user);

    expect(countWrites()).toBe(1);
  });
});

it('sends the next write at once if the unanswered one never arrived', async () => {
  const { user } = await renderApp({ api });
  api.isReachable = false;
  await createSupplier(user);
  api.isReachable = true;
  await pressButtons(user, 'Back', 'Leave');
  await advanceTime(2_000);

  await createSupplier(user);

  expect(api.state.suppliers).toHaveLength(1);
});

it('asks about a write that was in flight when the app closed', async () => {
  const app = await renderApp({ api });
  api.stub('post', '/suppliers', () => new Promise(() => {}));
  await createSupplier(app.user);
  const { user } = await restartApp(app);

  await createSupplier(user);

  expect(api.getRequests('get', '/idempotency-keys/{key}')).toHaveLength(1);
});

it('asks about nothing after an answered write', async () => {
  const { user } = await renderApp({ api });
  await createSupplier(user);

  await createSupplier(user);

  expect(api.getRequests('get', '/idempotency-keys/{key}')).toEqual([]);
});
