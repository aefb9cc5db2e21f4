export interface RecordedRequest {
  /** The method and path, such as "POST /tickets". */
  route: string;
  query: URLSearchParams;
  headers: Headers;
  body: unknown;
}

type Handler = (request: RecordedRequest) => unknown;
type StoredRecord = { id: string };

function createJsonResponse(body: unknown, status: number, request: RecordedRequest) {
  const operationId = request.headers.get('Operation-Id');
  const headers = operationId ? { 'Operation-Id': operationId } : undefined;
  return new Response(JSON.stringify(body), { status, headers });
}

function createErrorResponse(request: RecordedRequest, status: number, code: string, params = {}) {
  return createJsonResponse({ code, message: code, params }, status, request);
}

/** An in-memory API that can be told to fail, delay or refuse. A route is "METHOD /path". */
export class FakeApi {
  readonly requests: RecordedRequest[] = [];
  isOffline = false;
  private readonly handlers = new Map<string, Handler>();
  private readonly collections = new Map<string, StoredRecord[]>();
  private readonly delays = new Map<string, Promise<void>>();

  /** Serves `records` at `GET path` and `GET path/{id}`; `POST path` adds one, once per id. */
  setRecords(path: string, records: StoredRecord[]) {
    this.collections.set(path, [...records]);
    return this;
  }

  getRecords(path: string) {
    return this.collections.get(path) ?? [];
  }

  /** Answers `route` with a JSON body, or with what a handler returns: a body or a Response. */
  reply(route: string, reply: Handler | object) {
    this.handlers.set(route, typeof reply === 'function' ? (reply as Handler) : () => reply);
    return this;
  }

  refuse(route: string, status: number, code: string, params = {}) {
    return this.reply(route, (request) => createErrorResponse(request, status, code, params));
  }

  fail(route: string) {
    return this.reply(route, () => Promise.reject(new TypeError('Network request failed')));
  }

  /** Holds the replies of `route` until the returned function is called. */
  delay(route: string) {
    let release = () => {};
    this.delays.set(route, new Promise((resolve) => (release = resolve)));
    return release;
  }

  getBodies(route: string) {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  fetch = async (rawRequest: Request) => {
    if (this.isOffline) throw new TypeError('Network request failed');
    const url = new URL(rawRequest.url);
    const isJson = rawRequest.headers.get('Content-Type') === 'application/json';
    const request = {
      route: `${rawRequest.method} ${url.pathname}`,
      query: url.searchParams,
      headers: rawRequest.headers,
      body: isJson ? await rawRequest.json() : undefined,
    };
    this.requests.push(request);
    await this.delays.get(request.route);
    const handler = this.handlers.get(request.route);
    const reply = await (handler ? handler(request) : this.serveRecords(request));
    if (reply === undefined) return createErrorResponse(request, 404, 'not_found');
    return reply instanceof Response ? reply : createJsonResponse(reply, 200, request);
  };

  private serveRecords({ route, body }: RecordedRequest) {
    const [method, path = ''] = route.split(' ');
    const records = this.collections.get(path);
    if (!records) {
      const [, collectionPath = '', id] = /^(.*)\/([^/]+)$/.exec(path) ?? [];
      return this.getRecords(collectionPath).find((record) => record.id === id);
    }
    if (method === 'GET') return { items: records, nextCursor: null };
    const record = { id: `record-${records.length + 1}`, ...(body as object) };
    if (!records.some(({ id }) => id === record.id)) records.push(record);
    return records.find(({ id }) => id === record.id);
  }
}
