import createClient, { type Client } from 'openapi-fetch';

import { createApiError, NetworkError, type ApiError } from './errors';
import type { components, paths } from './schema';

export type Api = Client<paths>;
export type Schemas = components['schemas'];
export type Fetch = (request: Request, init: RequestInit) => Promise<Response>;

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiOptions {
  apiUrl: string;
  fetch: Fetch;
  getToken: () => string | null;
  /** Called when the server refuses `token` with a 401. */
  onUnauthorized?: (token: string, error: ApiError) => void;
}

export function createApi({ apiUrl, fetch, getToken, onUnauthorized }: ApiOptions): Api {
  async function sendRequest(request: Request): Promise<Response> {
    const token = request.headers.has('Authorization') ? null : getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    const signal = AbortSignal.any([request.signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]);
    const response = await fetch(request, { signal });
    if (response.status === 401 && token) {
      const body = await response
        .clone()
        .json()
        .catch(() => null);
      onUnauthorized?.(token, createApiError(401, body));
    }
    return response;
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest });
}

interface Reply<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Awaits an API call and returns its reply. Throws ApiError or NetworkError. */
export async function getReply<Data>(call: Promise<Reply<Data>>) {
  const { data, error, response } = await call.catch((cause: unknown) => {
    throw new NetworkError(cause);
  });
  if (!response.ok) throw createApiError(response.status, error);
  return { data: data as Data, response };
}

/** Awaits an API call and returns its body. Throws ApiError or NetworkError. */
export async function getData<Data>(call: Promise<Reply<Data>>): Promise<Data> {
  return (await getReply(call)).data;
}
