import { FakeLiveServer } from '@dev/testing/FakeLiveServer';

import { LiveConnection } from './LiveConnection';

let server;
let connection;
let onResume;

beforeEach(() => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  server = new FakeLiveServer();
  onResume = jest.fn();
  connection = new LiveConnection({
    apiUrl: 'https://api.lotwise.test',
    token: 'token',
    centerId: 'center',
    createWebSocket: server.createWebSocket,
    onResume,
  });
  connection.open();
});

afterEach(() => {
  Math.random.mockRestore();
});

/** Closes the socket and returns the milliseconds until the next one opens. */
async function measureReconnectDelay() {
  await server.closeConnection();
  const closeTime = Date.now();
  jest.advanceTimersToNextTimer();
  return Date.now() - closeTime;
}

it('doubles the delay after each failure, up to 30 seconds', async () => {
  const delays = [];
  for (let attempt = 0; attempt < 7; attempt += 1) delays.push(await measureReconnectDelay());

  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

it('starts from the shortest delay after a successful connection', async () => {
  await measureReconnectDelay();
  await server.acceptConnection();

  expect(await measureReconnectDelay()).toBe(1_000);
});

it('replaces a socket that stays silent for a minute', async () => {
  await server.acceptConnection();

  jest.advanceTimersByTime(61_000);

  expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('keeps a socket that receives heartbeats', async () => {
  await server.acceptConnection();

  jest.advanceTimersByTime(50_000);
  await server.sendMessage({ type: 'heartbeat' });
  jest.advanceTimersByTime(50_000);

  expect(server.sockets).toHaveLength(1);
});

it('reports a gap if the center changed while the first connection was opening', async () => {
  jest.advanceTimersByTime(3_000);

  await server.acceptConnection({ quietSeconds: 2 });

  expect(onResume).toHaveBeenCalledTimes(1);
});

it('reports no gap if the center last changed before the first connection', async () => {
  await server.acceptConnection();

  expect(onResume).not.toHaveBeenCalled();
});

it('reports a gap when the server repeats its ready message', async () => {
  await server.acceptConnection();

  await server.sendMessage({ type: 'ready', quiet_seconds: 0 });

  expect(onResume).toHaveBeenCalledTimes(1);
});

it('does not reconnect once closed', async () => {
  await server.closeConnection();

  connection.close();
  jest.advanceTimersByTime(60_000);

  expect(server.sockets).toHaveLength(1);
});

it('closes a socket that opens after the connection was closed, without subscribing', async () => {
  connection.close();

  await server.acceptConnection();

  expect(server.latestSocket).toMatchObject({ isClosed: true, sentMessages: [] });
});
