/** The server, or a proxy before it, answered with an error status. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    /** Undefined when the reply was not the API's error body. */
    readonly code?: string,
    readonly params: Record<string, unknown> = {},
  ) {
    super(`Request failed with status ${status} and code ${code}.`);
  }
}

/** No usable reply arrived: the connection failed or timed out, or the body was not the API's. */
export class NetworkError extends Error {
  constructor(cause?: unknown) {
    super('The server did not answer.', { cause });
  }
}

export function createApiError(status: number, body: unknown): ApiError {
  const { code, params } = (body ?? {}) as { code?: string; params?: Record<string, unknown> };
  return new ApiError(status, code, params);
}

/** Whether sending the same request again may succeed. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return error instanceof NetworkError;
  return error.status === 408 || error.status === 429 || error.status >= 500;
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
