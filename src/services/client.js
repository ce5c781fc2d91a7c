import { create } from 'axios';
import { readBlobAsText } from '../utils/bytes';
import { AppError } from '../utils/errors';
import { SECOND_MS } from '../utils/time';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

/** With responseType 'blob', the JSON body of an error arrives as a Blob too. */
async function readErrorBody(data) {
  if (!(data instanceof Blob)) return data;
  return readBlobAsText(data)
    .then(JSON.parse)
    .catch(() => null);
}

/** Converts an axios failure. A body without `code` comes from a proxy, not from the server. */
async function toAppError(axiosError) {
  if (!axiosError.response) {
    return new AppError('network_unreachable', axiosError.message, { cause: axiosError });
  }
  const { status } = axiosError.response;
  const data = await readErrorBody(axiosError.response.data);
  return new AppError(data?.code ?? 'service_unavailable', data?.detail ?? axiosError.message, {
    status,
    fields: data?.fields,
  });
}

/**
 * Creates the HTTP client that every service function takes. Its methods resolve to the response
 * body and reject with an AppError.
 *
 * @param {object} options
 * @param {object} options.network The device's network adapter.
 * @param {object} options.connection Told the outcome of every request.
 * @param {object} [options.credentials] One user's tokens; omitted for the public routes.
 */
export function createClient({ network, connection, credentials }) {
  const http = create({
    baseURL: network.apiUrl,
    adapter: network.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
  });

  async function sendRequest(config, accessToken) {
    const authorization = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    const sentAt = Date.now();
    try {
      const response = await http.request({
        ...config,
        headers: { ...config.headers, ...authorization },
      });
      connection.recordResponse({ sentAt, serverTime: response.headers['x-server-time'] });
      return response.data;
    } catch (error) {
      if (error.response) {
        connection.recordResponse({ sentAt, serverTime: error.response.headers['x-server-time'] });
      } else {
        connection.recordNoResponse();
      }
      throw await toAppError(error);
    }
  }

  async function request(config) {
    if (!credentials) return sendRequest(config);
    try {
      return await sendRequest(config, await credentials.getAccessToken());
    } catch (error) {
      if (error.status !== 401 && error.code !== 'account_disabled') throw error;
      // The refresh either renews the token or ends the sign-in with the server's reason.
      return sendRequest(config, await credentials.refreshAccessToken());
    }
  }

  return {
    get: (url, config) => request({ ...config, method: 'get', url }),
    post: (url, data, config) => request({ ...config, method: 'post', url, data }),
    put: (url, data) => request({ method: 'put', url, data }),
    patch: (url, data) => request({ method: 'patch', url, data }),
    delete: (url) => request({ method: 'delete', url }),
  };
}
