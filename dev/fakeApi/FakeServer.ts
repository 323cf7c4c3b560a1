import type { paths, User } from '@/infrastructure/api/generated/schema';
import type { LiveEvent } from '@/infrastructure/live/LiveSocket';

import { FakeApiError } from './FakeApiError';
import type { FakeState } from './FakeState';
import type { Handler, Method, PathWithMethod } from './handlerTypes';

export { FakeApiError };

/** A reserved name that never resolves, so no request for the fake API can leave the device. */
export const FAKE_API_URL = 'https://api.invalid';

const PUBLIC_PATH_PATTERN = /^\/(health|auth\/config|auth\/callback|public\/)/;

export interface FakeRequest {
  method: string;
  url: string;
  headers: Headers;
  body: string | Uint8Array;
}

export interface FakeResponse {
  status: number;
  body: string | Uint8Array;
}

export interface RecordedRequest {
  method: Method;
  /** The route as the OpenAPI file names it, such as `/nodes/{id}`. */
  path: string;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Headers;
  body: unknown;
}

/** `lostResponse` applies the request and then drops the connection. */
type Failure = FakeApiError | 'droppedRequest' | 'lostResponse';

interface Route {
  method: Method;
  path: string;
  pattern: RegExp;
  handler: (request: RecordedRequest & { user?: User }) => unknown;
  failures: Failure[];
}

/** Routes requests to typed handlers, replays repeated idempotency keys and fails on demand. */
export class FakeServer {
  readonly requests: RecordedRequest[] = [];
  readonly eventListeners = new Set<(event: LiveEvent) => void>();
  private readonly routes = new Map<string, Route>();
  private readonly responsesByIdempotencyKey = new Map<string, FakeResponse>();

  constructor(private readonly state: FakeState) {}

  /** Sets or replaces a route's handler. */
  handle<M extends Method, Path extends PathWithMethod<M>>(
    method: M,
    path: Path,
    handler: Handler<paths[Path][M]>,
  ): void {
    this.routes.set(`${method} ${path}`, {
      method,
      path,
      pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
      handler: handler as unknown as Route['handler'],
      failures: [],
    });
  }

  failNext<M extends Method>(method: M, path: PathWithMethod<M>, failure: Failure): void {
    const route = this.routes.get(`${method} ${path}`);
    if (!route) throw new Error(`No fake handler for method=${method} path=${path}`);
    route.failures.push(failure);
  }

  publishEvent(event: LiveEvent): void {
    this.eventListeners.forEach((listener) => listener(event));
  }

  async respond(request: FakeRequest): Promise<FakeResponse> {
    try {
      const route = this.findRoute(request);
      const recordedRequest = parseRequest(route, request);
      this.requests.push(recordedRequest);
      const failure = route.failures.shift();
      if (failure instanceof FakeApiError) throw failure;
      if (failure === 'droppedRequest') throw new TypeError('The request was dropped.');
      const response = await this.callHandlerOnce(route, recordedRequest);
      if (failure === 'lostResponse') throw new TypeError('The response was lost.');
      return response;
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      const { status, code, message, details } = error;
      return { status, body: JSON.stringify({ code, message, details }) };
    }
  }

  private findRoute({ method, url }: FakeRequest): Route {
    const { pathname } = new URL(url);
    const matches = [...this.routes.values()].filter(
      (route) => route.method === method.toLowerCase() && route.pattern.test(pathname),
    );
    const route = matches.find(({ path }) => path === pathname) ?? matches[0];
    if (!route) throw new FakeApiError(404, 'not_found', { method, pathname });
    return route;
  }

  private async callHandlerOnce(route: Route, request: RecordedRequest): Promise<FakeResponse> {
    const idempotencyKey = request.headers.get('Idempotency-Key');
    const firstResponse = idempotencyKey && this.responsesByIdempotencyKey.get(idempotencyKey);
    if (firstResponse) return firstResponse;

    const user = this.state.findSession(request.headers)?.user;
    if (!user && !PUBLIC_PATH_PATTERN.test(route.path)) {
      throw new FakeApiError(401, 'unauthenticated');
    }
    const result = await route.handler({ ...request, user });
    const response = {
      status: result === undefined ? 204 : 200,
      body: ArrayBuffer.isView(result) ? (result as Uint8Array) : (JSON.stringify(result) ?? ''),
    };
    if (idempotencyKey) this.responsesByIdempotencyKey.set(idempotencyKey, response);
    return response;
  }
}

function parseRequest(route: Route, { url, headers, body }: FakeRequest): RecordedRequest {
  const { pathname, searchParams } = new URL(url);
  return {
    method: route.method,
    path: route.path,
    params: { ...route.pattern.exec(pathname)?.groups },
    query: Object.fromEntries(searchParams),
    headers,
    body: typeof body === 'string' && body ? JSON.parse(body) : body || undefined,
  };
}
