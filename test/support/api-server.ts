import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/native';

import type { paths } from '@/lib/api/schema';
import type { Schemas } from '@/lib/api/types';

export const API_URL = 'https://yardlight.test';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonBody<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : null;

type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonBody<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export interface RecordedRequest {
  pathParams: Record<string, unknown>;
  query: Record<string, string>;
  authorization: string | null;
  body: unknown;
}

/** Intercepts every HTTP request of a test. A request without a handler gets a 404. */
export const apiServer = setupServer(
  http.all('*', ({ request }) =>
    HttpResponse.json(
      { code: 'not_found', message: `No mock for ${request.method} ${request.url}` },
      { status: 404 },
    ),
  ),
);

beforeAll(() => apiServer.listen());
beforeEach(() => apiServer.resetHandlers());
afterAll(() => apiServer.close());

/** Answers with the Response of `createResponse`. Returns the requests, appended as they arrive. */
export function mockResponse(
  method: Method,
  path: keyof paths,
  createResponse: (request: RecordedRequest) => Response | Promise<Response>,
): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  const urlPattern = API_URL + path.replace(/\{(\w+)\}/g, ':$1');
  apiServer.use(
    http[method](urlPattern, async ({ request, params }) => {
      const bodyText = await request.text();
      const recordedRequest = {
        pathParams: { ...params },
        query: Object.fromEntries(new URL(request.url).searchParams),
        authorization: request.headers.get('Authorization'),
        body: bodyText ? JSON.parse(bodyText) : undefined,
      };
      requests.push(recordedRequest);
      return createResponse(recordedRequest);
    }),
  );
  return requests;
}

/** Answers with `body`, which is checked against the OpenAPI types. Null gives a 204. */
export function mockApi<Path extends keyof paths, PathMethod extends Method>(
  method: PathMethod,
  path: Path,
  body:
    | SuccessBody<paths[Path][PathMethod]>
    | ((request: RecordedRequest) => SuccessBody<paths[Path][PathMethod]>),
): RecordedRequest[] {
  return mockResponse(method, path, (request) => {
    const json = body instanceof Function ? body(request) : body;
    return json === null
      ? new HttpResponse(null, { status: 204 })
      : HttpResponse.json(json as JsonBodyType);
  });
}

export function mockApiError(
  method: Method,
  path: keyof paths,
  status: number,
  error: Schemas['ApiError'],
): RecordedRequest[] {
  return mockResponse(method, path, () => HttpResponse.json(error, { status }));
}

/** Fails every request with a network error, until a later mock replaces it. */
export function mockUnreachableServer(): void {
  apiServer.use(http.all('*', () => HttpResponse.error()));
}
