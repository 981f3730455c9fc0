import type {
  ActivityMessage,
  ErrorCode,
  TokensRead,
} from '../../../src/services/api/schema';
import { createDeferred } from '../createDeferred';
import { FakeWebSocket } from './FakeWebSocket';
import { createHandlers } from './handlers';
import type { Records } from './records';
import { Refusal } from './Refusal';
import { matchRoute } from './routes';
import type { Handlers, HttpRequest, HttpResponse, Route } from './types';

type Interceptor = (runHandler: () => HttpResponse) => Promise<HttpResponse>;

/** Records requests, answers them from `handlers`, and injects network faults. */
export class FakeServer {
  readonly handlers: Handlers;
  readonly sockets: FakeWebSocket[] = [];
  requests: (HttpRequest & { route: Route })[] = [];
  isReachable = true;
  validAccessToken: string | null = null;
  private readonly interceptors = new Map<Route, Interceptor>();
  private tokenCount = 0;

  constructor(readonly records: Records) {
    this.handlers = createHandlers(records, () => this.issueTokens());
  }

  async handleRequest(request: HttpRequest): Promise<HttpResponse> {
    const { route } = matchRoute(request);
    this.requests.push({ ...request, route });
    if (!this.isReachable) {
      throw new Error('connection refused');
    }
    const interceptor = this.interceptors.get(route);
    this.interceptors.delete(route);
    return interceptor
      ? interceptor(() => this.runHandler(request))
      : this.runHandler(request);
  }

  openWebSocket = (url: string): WebSocket => {
    const socket = new FakeWebSocket(url, this);
    this.sockets.push(socket);
    // FakeWebSocket has only the members that the app uses.
    return socket as unknown as WebSocket;
  };

  listOpenSockets(): FakeWebSocket[] {
    return this.sockets.filter(socket => !socket.isClosed);
  }

  closeSockets(code: number): void {
    this.sockets.forEach(socket => socket.close(code));
  }

  publishActivity(activity: Omit<ActivityMessage, 'type'>): void {
    this.sockets.forEach(socket =>
      socket.receiveMessage({ type: 'activity', ...activity }),
    );
  }

  listRequestBodies(route: Route): unknown[] {
    return this.requests
      .filter(request => request.route === route)
      .map(request => request.body);
  }

  countRequests(route: Route): number {
    return this.listRequestBodies(route).length;
  }

  listAuthenticatedRoutes(): Route[] {
    return this.requests
      .filter(request => request.authorization)
      .map(request => request.route);
  }

  clearRequests(): void {
    this.requests = [];
  }

  expireAccessToken(): void {
    this.validAccessToken = null;
  }

  /** Refuses the access token, and then the refresh with `code`. */
  revokeSession(code: ErrorCode = 'unauthenticated'): void {
    this.expireAccessToken();
    this.respondOnce('POST /auth/refresh', new Refusal(401, code));
  }

  /** Answers the next request with `response`, without running its handler. */
  respondOnce(route: Route, response: HttpResponse): void {
    this.interceptors.set(route, async () => response);
  }

  /** Runs the handler of the next request, and then drops the connection. */
  loseNextResponse(route: Route): void {
    this.interceptors.set(route, async runHandler => {
      runHandler();
      throw new Error('connection reset');
    });
  }

  /** Delays the next response until the returned function is called. */
  holdNextResponse(route: Route, replacement?: HttpResponse): () => void {
    const release = createDeferred();
    this.interceptors.set(route, async runHandler => {
      const response = replacement ?? runHandler();
      await release.promise;
      return response;
    });
    return release.resolve;
  }

  private issueTokens(): TokensRead {
    this.tokenCount += 1;
    this.validAccessToken = `access-${this.tokenCount}`;
    return {
      accessToken: this.validAccessToken,
      refreshToken: `refresh-${this.tokenCount}`,
      userId: this.records.user.id,
    };
  }

  private runHandler(request: HttpRequest): HttpResponse {
    const { authorization, body } = request;
    const { route, id, successStatus } = matchRoute(request);
    if (authorization && authorization !== `Bearer ${this.validAccessToken}`) {
      return new Refusal(401, 'unauthenticated');
    }
    try {
      // The app's own types guarantee that `body` belongs to `route`.
      const handler = this.handlers[route] as (request: object) => unknown;
      return {
        status: successStatus,
        body: JSON.stringify(handler({ id, body })) ?? '',
      };
    } catch (error) {
      if (error instanceof Refusal) {
        return error;
      }
      // The app treats a rejection as a network fault. Console output fails the test.
      console.error(`route=${route} has no working handler`, error);
      throw error;
    }
  }
}
