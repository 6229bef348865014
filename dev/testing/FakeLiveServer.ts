import { act } from '@testing-library/react-native';

/** The server's end of the app's WebSockets. Pass `createWebSocket` to `renderApp`. */
export class FakeLiveServer {
  sockets = [];

  createWebSocket = (url) => {
    const socket = {
      url,
      sentMessages: [],
      readyState: 0,
      isClosed: false,
      send: (text) => socket.sentMessages.push(JSON.parse(text)),
      close: () => void (socket.isClosed = true),
    };
    this.sockets.push(socket);
    return socket;
  };

  get latestSocket() {
    return this.sockets.at(-1);
  }

  async acceptConnection({ quietSeconds = 3_600 } = {}) {
    this.latestSocket.readyState = 1;
    this.latestSocket.onopen();
    await this.sendMessage({ type: 'ready', quiet_seconds: quietSeconds });
  }

  async sendMessage(message) {
    await act(async () => this.latestSocket.onmessage?.({ data: JSON.stringify(message) }));
  }

  async closeConnection(code = 1006) {
    await act(async () => this.latestSocket.onclose({ code }));
  }
}
