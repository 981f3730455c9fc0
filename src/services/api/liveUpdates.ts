import { calculateBackoffDelay } from '../../utils/backoff';
import type { Unsubscribe } from '../device/types';
import { ApiError } from './ApiError';
import type { ActivityMessage, ReadyMessage, SubscribeMessage } from './schema';
import type { TokenManager } from './tokens';

const CLOSE_CODE_UNAUTHENTICATED = 4401;

export type OpenWebSocket = (url: string) => WebSocket;

interface LiveUpdatesApiOptions {
  baseUrl: string;
  tokenManager: TokenManager;
  openWebSocket: OpenWebSocket;
}

export function createLiveUpdatesApi({
  baseUrl,
  tokenManager,
  openWebSocket,
}: LiveUpdatesApiOptions) {
  /** Stays connected to `WS /events`. Every connection starts with a `ready` message. */
  function subscribeToUpdates(
    listener: (message: ReadyMessage | ActivityMessage) => void,
  ): Unsubscribe {
    let socket: WebSocket | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let isSubscribed = true;

    /** Rejects when the socket closes, with status 401 if the token was refused. */
    function listenUntilClosed(accessToken: string): Promise<void> {
      if (!isSubscribed) {
        return Promise.resolve();
      }
      return new Promise((_, reject) => {
        socket = openWebSocket(`${baseUrl.replace(/^http/, 'ws')}/events`);
        socket.onopen = () => {
          if (isSubscribed) {
            socket?.send(
              JSON.stringify({ accessToken } satisfies SubscribeMessage),
            );
          } else {
            // Android ignores `close` while the socket is connecting.
            socket?.close();
          }
        };
        socket.onmessage = event => {
          failureCount = 0;
          if (isSubscribed) {
            listener(JSON.parse(event.data));
          }
        };
        socket.onclose = ({ code }) => {
          const status = code === CLOSE_CODE_UNAUTHENTICATED ? 401 : undefined;
          reject(
            new ApiError('unreachable', `WebSocket closed with code=${code}`, {
              status,
            }),
          );
        };
      });
    }

    function connectSocket(): void {
      tokenManager.sendWithToken(listenUntilClosed).catch(() => {
        failureCount += 1;
        if (isSubscribed) {
          timer = setTimeout(
            connectSocket,
            calculateBackoffDelay(failureCount),
          );
        }
      });
    }

    connectSocket();
    return () => {
      isSubscribed = false;
      clearTimeout(timer);
      socket?.close();
    };
  }

  return { subscribeToUpdates };
}
