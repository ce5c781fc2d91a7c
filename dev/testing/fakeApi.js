import { assertRequestValid, assertResponseValid, findRoutePath } from './openApiContract';

const contractViolations = [];

// The app handles a thrown error as a failed request, so violations are reported after the test.
afterEach(() => expect(contractViolations.splice(0)).toEqual([]));

class Refusal {
  constructor(status, code) {
    Object.assign(this, { status, code });
  }
}

/** Throw it from a route handler to answer with an error. */
export function buildRefusal(status, code) {
  return new Refusal(status, code);
}

/** Throw it from a route handler to lose the response after the request has arrived. */
export const LOST_RESPONSE = new Error('Network Error');

const normalizeRoute = (route) => route.replace(/\{\w+\}/g, '{id}');

/**
 * Creates an axios adapter that answers from fixtures, each validated against openapi.json. It has
 * no business rules. A handler can delay by returning a promise; a route with none answers 503.
 */
export function createFakeApi() {
  const handlers = new Map();

  const api = {
    isReachable: true,
    requests: [],

    /** @param {string} route Such as 'GET /alerts/{id}'. */
    on(route, handler) {
      handlers.set(normalizeRoute(route), typeof handler === 'function' ? handler : () => handler);
      return api;
    },

    refuse(route, status, code) {
      return api.on(route, () => {
        throw buildRefusal(status, code);
      });
    },

    listRequests: (route) =>
      api.requests.filter((request) => request.route === normalizeRoute(route)),

    async handleRequest(config) {
      if (!api.isReachable) throw new Error('Network Error');
      try {
        return { status: 200, data: await answerRequest(config), headers: {} };
      } catch (error) {
        if (error instanceof Refusal) {
          const response = { status: error.status, data: { code: error.code }, headers: {} };
          throw Object.assign(new Error(error.code), { response });
        }
        if (error !== LOST_RESPONSE) contractViolations.push(error.message);
        throw error;
      }
    },
  };

  async function answerRequest({ method, url, params, data, headers }) {
    const routePath = findRoutePath(method, url);
    const route = normalizeRoute(`${method.toUpperCase()} ${routePath}`);
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    if (typeof data === 'string') assertRequestValid({ method, routePath, body });

    const request = {
      route,
      url,
      params,
      body,
      token: headers.Authorization?.replace('Bearer ', ''),
    };
    api.requests.push(request);
    if (!handlers.has(route)) throw buildRefusal(503, 'service_unavailable');
    const responseBody = await handlers.get(route)(request);
    assertResponseValid({ method, routePath, body: responseBody });
    return responseBody;
  }

  return api;
}

/** A POST /sync handler that accepts every item except those that getRefusal returns a result for. */
export function answerSync(getRefusal = () => null) {
  return ({ body }) => ({
    results: body.items.map((item) => ({
      id: item.id,
      status: 200,
      code: null,
      detail: null,
      ...getRefusal(item),
    })),
    vehicles: [],
  });
}
