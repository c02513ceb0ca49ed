import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';

import { REQUEST_TIMEOUT_MS } from '../config/network';
import type { paths } from '../domain/api.gen';
import { ApiError, ConnectionError } from './errors';

export type Api = Client<paths>;

const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});

type ApiOptions = {
  baseUrl: string;
  token?: string;
  getLanguage: () => string;
  /** Aborts every call in flight when the session ends. */
  signal: AbortSignal;
  onUnauthorized: () => void;
};

/** The calls of this client reject with an `ApiError` or a `ConnectionError`. */
export function createApi({
  baseUrl,
  token,
  getLanguage,
  signal,
  onUnauthorized,
}: ApiOptions): Api {
  async function sendRequest(request: Request): Promise<Response> {
    request.headers.set('Accept-Language', getLanguage());
    const timeout = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(request, {
      signal: AbortSignal.any([request.signal, signal, timeout]),
    }).catch((cause: unknown) => {
      throw new ConnectionError({ cause, isTimeout: timeout.aborted });
    });
    if (response.status < 400) return response;

    const refusal = refusalSchema.safeParse(await response.json().catch(() => undefined));
    if (!refusal.success) throw new ConnectionError({ cause: refusal.error });
    if (response.status === 401 && token !== undefined && !signal.aborted) onUnauthorized();
    throw new ApiError(response.status, refusal.data);
  }

  return createClient<paths>({
    baseUrl,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    fetch: sendRequest,
  });
}

type SuccessData<Result> = Result extends { data: infer Data } ? Data : never;

/** On Android, expo/fetch resolves with the bytes received so far when the connection breaks. */
function isTruncated(data: unknown, response: Response): boolean {
  const expectedByteCount = Number(response.headers.get('Content-Length'));
  return data instanceof ArrayBuffer && data.byteLength < expectedByteCount;
}

/** Resolves to the response body of a call: `unwrap(api.GET('/me'))`. */
export async function unwrap<Result extends { data?: unknown; response: Response }>(
  call: Promise<Result>,
): Promise<SuccessData<Result>> {
  const { data, response } = await call.catch((error: unknown) => {
    if (error instanceof ApiError || error instanceof ConnectionError) throw error;
    // The body could not be read or parsed.
    throw new ConnectionError({ cause: error });
  });
  if (isTruncated(data, response)) throw new ConnectionError();
  // The client throws on a refusal, so the result is always the success variant.
  return data as SuccessData<Result>;
}
