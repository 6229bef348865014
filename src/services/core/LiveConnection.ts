import type { LiveChange, LiveMessage } from '@/models/live';

const ACCESS_DENIED_CLOSE_CODE = 4403;
const CONNECTING_READY_STATE = 0;
const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat after 25 seconds without a message. */
const MESSAGE_TIMEOUT_MS = 60_000;
/** The screens' first requests may start this long before the connection does. */
const FIRST_REQUEST_LEAD_MS = 1_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveConnectionOptions {
  apiUrl: string;
  token: string;
  centerId: string;
  createWebSocket: (url: string) => WebSocket;
  onChange: (change: LiveChange) => void;
  /** Updates flow again after a gap in which changes may have been missed. */
  onResume: () => void;
  /** The login session ended, or the user's role in the center changed. */
  onAccessDenied: () => void;
}

/** A WebSocket for the changes of one center, which reconnects until it is closed. */
export class LiveConnection {
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isInitialConnection = true;
  private readonly creationTime = Date.now();

  constructor(private readonly options: LiveConnectionOptions) {}

  open(): void {
    const { apiUrl, token, centerId, createWebSocket } = this.options;
    const socket = createWebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token, center_id: centerId }));
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => {
      this.scheduleReconnect();
      if (code === ACCESS_DENIED_CLOSE_CODE) this.options.onAccessDenied();
    };
    this.socket = socket;
    this.restartTimer(() => this.scheduleReconnect(), CONNECT_TIMEOUT_MS);
  }

  close(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    if (!socket) return;
    this.socket = null;
    socket.onmessage = socket.onclose = null;
    // React Native on Android ignores `close` until the connection is established.
    if (socket.readyState === CONNECTING_READY_STATE) socket.onopen = () => socket.close();
    else socket.close();
  }

  private handleMessage(message: LiveMessage): void {
    this.restartTimer(() => this.scheduleReconnect(), MESSAGE_TIMEOUT_MS);
    if (message.type === 'change') this.options.onChange(message);
    if (message.type === 'ready') {
      if (this.hasMissedChanges(message.quiet_seconds)) this.options.onResume();
      this.isInitialConnection = false;
      this.failureCount = 0;
    }
  }

  private hasMissedChanges(quietSeconds: number): boolean {
    const gapMs = Date.now() - this.creationTime + FIRST_REQUEST_LEAD_MS;
    return !this.isInitialConnection || quietSeconds * 1_000 < gapMs;
  }

  private scheduleReconnect(): void {
    this.close();
    const delay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.isInitialConnection = false;
    this.failureCount += 1;
    // The jitter spreads the clients of a restarted server over half of the delay.
    this.restartTimer(() => this.open(), delay * (1 - Math.random() / 2));
  }

  private restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
