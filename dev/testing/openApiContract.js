import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApi from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false }));
ajv.addSchema(openApi, 'openapi');

function toPointer(...segments) {
  const escapeSegment = (segment) => encodeURIComponent(segment.replaceAll('/', '~1'));
  return `openapi#/${segments.map(escapeSegment).join('/')}`;
}

function assertValid(pointer, value, description) {
  const validate = ajv.getSchema(pointer);
  if (validate && !validate(value)) {
    throw new Error(`${description} breaks openapi.json: ${ajv.errorsText(validate.errors)}`);
  }
}

/** Returns the OpenAPI path, such as /alerts/{alert_id}, that serves a request. */
export function findRoutePath(method, url) {
  const isMatch = (path) => new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`).test(url);
  const paths = Object.keys(openApi.paths).filter((path) => openApi.paths[path][method]);
  const routePath = paths.includes(url) ? url : paths.find(isMatch);
  if (!routePath) throw new Error(`openapi.json has no route for ${method} ${url}`);
  return routePath;
}

export function assertRequestValid({ method, routePath, body }) {
  const pointer = toPointer(
    'paths',
    routePath,
    method,
    'requestBody',
    'content',
    'application/json',
    'schema',
  );
  assertValid(pointer, body, `Request to ${method} ${routePath}`);
}

export function assertResponseValid({ method, routePath, body }) {
  const { responses } = openApi.paths[routePath][method];
  const status = Object.keys(responses).find((code) => code.startsWith('2'));
  const pointer = toPointer(
    'paths',
    routePath,
    method,
    'responses',
    status,
    'content',
    'application/json',
    'schema',
  );
  assertValid(pointer, body, `Fixture for ${method} ${routePath}`);
}
