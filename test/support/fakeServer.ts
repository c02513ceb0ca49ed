import type { components, paths } from '../../src/domain/api.gen';

type Method = 'get' | 'put' | 'post' | 'delete';

/** An operation of the contract, such as 'GET /requests/{id}'. */
export type Route = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends { responses: unknown }
      ? `${Uppercase<M>} ${Path}`
      : never;
  }[Method];
}[keyof paths];

type Operation<R> = R extends `${infer M} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<M> & Method]
  : never;

type Content<T> = T extends { content: { 'application/json': infer Json } }
  ? Json
  : T extends { content: { 'application/pdf': unknown } }
    ? Uint8Array
    : void;

type Result<R> =
  Operation<R> extends { responses: infer All }
    ? Content<All[keyof All & (200 | 201 | 204)]>
    : never;

type Call<R = Route> = {
  route: R;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Headers;
  body: Operation<R> extends { requestBody: infer Body } ? Content<Body> : undefined;
};

type Reply<R> = Result<R> | Response;
type Handler<R> = Reply<R> | ((call: Call<R>) => Reply<R> | Promise<Reply<R>>);

export function createRefusal(status: number, error: components['schemas']['Error']): Response {
  return createJsonResponse(error, status);
}

/** A handler whose call stays pending. */
export function withholdResponse(): Promise<never> {
  return new Promise(() => {});
}

/** A handler whose call fails with a network error. */
export function dropConnection(): never {
  throw new TypeError('Network request failed');
}

function createJsonResponse(value: unknown, status: number): Response {
  return new Response(JSON.stringify(value), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

function createResponse(reply: unknown): Response {
  if (reply instanceof Response) return reply.clone();
  if (reply === undefined) return new Response(null, { status: 204 });
  if (ArrayBuffer.isView(reply)) return new Response(reply as Uint8Array<ArrayBuffer>);
  return createJsonResponse(reply, 200);
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

/** Stores scripted responses and records calls. It has no rules: an unscripted route is a 404. */
export function createFakeServer() {
  const handlers = new Map<string, unknown>();
  const calls: Call<string>[] = [];
  const state = { isReachable: true };

  /** A literal path wins over a template: /parcels/nearby is not /parcels/{id}. */
  function matchRoute(target: string) {
    if (handlers.has(target)) return { route: target, params: {} };
    for (const route of handlers.keys()) {
      const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(target);
      if (match) return { route, params: { ...match.groups } };
    }
    return { route: target, params: {} };
  }

  async function handleRequest(request: Request): Promise<Response> {
    const url = new URL(request.url);
    const text = await request.text();
    const call = {
      ...matchRoute(`${request.method} ${url.pathname}`),
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
      body: (text ? JSON.parse(text) : undefined) as never,
    };
    calls.push(call);
    if (!handlers.has(call.route)) {
      return createRefusal(404, { code: 'not_found', message: `No handler for ${call.route}.` });
    }
    const handler = handlers.get(call.route);
    return createResponse(typeof handler === 'function' ? await handler(call) : handler);
  }

  return {
    state,
    /** Every call received, in order. */
    calls,
    /** Sets the response of `route`: a value, a `Response`, or a function that returns either. */
    on<R extends Route>(route: R, handler: Handler<R>) {
      handlers.set(route, handler);
    },
    hasHandler: (route: Route) => handlers.has(route),
    getCalls: <R extends Route>(route: R) =>
      calls.filter((call) => call.route === route) as unknown as Call<R>[],
    async fetch(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
      const request = input instanceof Request ? input : new Request(input, init);
      const signal = init?.signal ?? request.signal;
      if (!state.isReachable || signal.aborted) dropConnection();
      return Promise.race([handleRequest(request), rejectOnAbort(signal)]);
    },
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
