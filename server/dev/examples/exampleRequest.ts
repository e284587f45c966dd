export interface ExampleRequest {
  /** The method and the path, as in `GET /places/{id}`. */
  route: string;
  /** Tells apart the examples of one route. */
  variant?: string;
  token?: string;
  params?: Record<string, string>;
  query?: Record<string, string>;
  /** Sent as JSON. */
  body?: object;
  /** Sent URL-encoded. */
  form?: Record<string, string>;
  /** Sent as the multipart field `file`. */
  file?: Blob;
}

/** Both `fetch` and Fastify's `inject` accept these options. */
export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string | FormData;
}

const PATH_PARAMETER_PATTERN = /\{(.+?)\}/g;

export function getExampleName({ route, variant }: ExampleRequest): string {
  return variant ? `${route} (${variant})` : route;
}

function encodeBody({ body, form, file }: ExampleRequest): Pick<HttpRequest, 'headers' | 'body'> {
  if (body) return { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
  if (form) {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    return { headers, body: String(new URLSearchParams(form)) };
  }
  if (!file) return { headers: {} };

  const multipartForm = new FormData();
  multipartForm.set('file', file);
  return { headers: {}, body: multipartForm };
}

export function encodeRequest(example: ExampleRequest): HttpRequest {
  const { route, token, params = {}, query } = example;
  const [method = '', pathTemplate = ''] = route.split(' ');
  const path = pathTemplate.replace(PATH_PARAMETER_PATTERN, (_, name) => String(params[name]));
  const { headers, body } = encodeBody(example);
  return {
    method,
    url: query ? `${path}?${new URLSearchParams(query)}` : path,
    headers: {
      // MCP requires both types.
      accept: 'application/json, text/event-stream',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body,
  };
}
