import type {
  ActivityMessage,
  ReadyMessage,
  SubscribeMessage,
} from '../../../src/services/api/schema';

export const CLOSE_CODE_ABNORMAL = 1006;
export const CLOSE_CODE_UNAUTHENTICATED = 4401;
const CLOSE_CODE_NORMAL = 1000;

interface SocketServer {
  isReachable: boolean;
  validAccessToken: string | null;
}

/** A connection to `WS /events`. It answers the first message with `ready` or code 4401. */
export class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  isClosed = false;
  private isConnecting = true;

  constructor(
    readonly url: string,
    private readonly server: SocketServer,
  ) {
    queueMicrotask(() => {
      this.isConnecting = false;
      if (!server.isReachable) {
        this.close(CLOSE_CODE_ABNORMAL);
      } else {
        this.onopen?.();
      }
    });
  }

  send(data: string): void {
    const { accessToken }: SubscribeMessage = JSON.parse(data);
    if (accessToken === this.server.validAccessToken) {
      this.receiveMessage({ type: 'ready' });
    } else {
      this.close(CLOSE_CODE_UNAUTHENTICATED);
    }
  }

  /** As on Android, it does nothing while the socket is connecting. */
  close(code = CLOSE_CODE_NORMAL): void {
    if (!this.isConnecting && !this.isClosed) {
      this.isClosed = true;
      queueMicrotask(() => this.onclose?.({ code }));
    }
  }

  receiveMessage(message: ReadyMessage | ActivityMessage): void {
    if (!this.isClosed) {
      this.onmessage?.({ data: JSON.stringify(message) });
    }
  }
}
