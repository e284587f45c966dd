import axios, { AxiosError } from 'axios';

class ErrorResponse {
  constructor(
    public status,
    public body,
  ) {}
}

/** A route's answer with the server's error body. */
export function createErrorResponse(status, code, details = {}) {
  return new ErrorResponse(status, { code, message: code, ...details });
}

/**
 * Answers the requests of every axios client created afterwards. `routes` maps 'METHOD /path', where
 * `:name` matches one segment, to a body, an error response, or a function of the request that
 * returns either. A write without a route answers 204, and a read 404.
 */
export function installFakeApi(routes) {
  const api = {
    routes,
    requests: [],
    isReachable: true,
    findRequests: route => api.requests.filter(request => matchesRoute(request, route)),
  };

  axios.defaults.adapter = async config => {
    if (!api.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      params: config.params,
      headers: config.headers,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    api.requests.push(request);

    const answer = await resolveAnswer(api.routes, request);
    if (!(answer instanceof ErrorResponse)) {
      return { config, headers: {}, status: answer === undefined ? 204 : 200, data: answer };
    }
    const response = { config, headers: {}, status: answer.status, data: answer.body };
    throw new AxiosError(answer.body.code, AxiosError.ERR_BAD_REQUEST, config, null, response);
  };
  return api;
}

function matchesRoute({ method, path }, route) {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(`${method} ${path}`);
}

function resolveAnswer(routes, request) {
  const route = Object.keys(routes).find(key => matchesRoute(request, key));
  if (!route) return request.method === 'GET' ? createErrorResponse(404, 'not_found') : undefined;
  return typeof routes[route] === 'function' ? routes[route](request) : routes[route];
}
