import type { components } from '../domain/api.gen';

/** The server refused the call. `message` is in the user's language and is shown verbatim. */
export class ApiError extends Error {
  readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly field?: string;

  constructor(status: number, { code, message, field }: components['schemas']['Error']) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

/**
 * No response came from the server: no network, a timeout, or an error page from a proxy.
 * The server may have executed the call.
 */
export class ConnectionError extends Error {
  readonly name = 'ConnectionError';
  readonly isTimeout: boolean;

  constructor({ cause, isTimeout = false }: { cause?: unknown; isTimeout?: boolean } = {}) {
    super('No response was received from the server.', { cause });
    this.isTimeout = isTimeout;
  }
}

/** True for a 4xx response, which the same call would get again. */
export function isClientError(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500;
}
