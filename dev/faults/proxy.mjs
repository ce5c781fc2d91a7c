import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { HOST } from './backend.mjs';

/**
 * Starts the proxy between the phone and the API.
 *
 * @param {(exchange: {path: string, body: Buffer, forward: Function}) => Promise<object | null>} handleExchange
 *   forward resolves to the API's response, or to null when there is none. Return a response to
 *   deliver it, one with isTruncated to deliver half of it, or null to drop the connection.
 */
export async function startProxy({ apiPort, handleExchange }) {
  async function forwardRequest({ method, url, headers }, body) {
    const request = createRequest({
      host: HOST,
      port: apiPort,
      method,
      path: url,
      headers,
      agent: false,
    });
    // An error after the response has begun is reported by the response's stream.
    request.on('error', () => {});
    const [response] = await once(request.end(body), 'response');
    return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
  }

  const server = createServer(async (request, response) => {
    const body = await buffer(request).catch(() => null);
    const tryForwardRequest = () => forwardRequest(request, body).catch(() => null);
    const result =
      body && (await handleExchange({ path: request.url, body, forward: tryForwardRequest }));
    if (!result) return response.destroy();
    response.writeHead(result.status, result.headers);
    if (!result.isTruncated) return response.end(result.body);
    response.write(result.body.subarray(0, result.body.length >> 1), () => response.destroy());
  });
  await once(server.listen(0, HOST).unref(), 'listening');
  return `http://${HOST}:${server.address().port}`;
}
