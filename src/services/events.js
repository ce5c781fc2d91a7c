import { getRetryDelayMs } from '../utils/backoff';

const SIGN_IN_REFUSED_CLOSE_CODE = 4401;
const MIN_DELAY_FRACTION = 0.2;

/**
 * Keeps a WebSocket to the server open, reconnecting with backoff, until the returned function is
 * called.
 *
 * @param {object} options
 * @param {() => void} options.onReady Called at each connection; events before it were missed.
 * @param {(resources: string[]) => void} options.onChange
 */
export function subscribeToEvents({ network, credentials, onReady, onChange }) {
  let socket = null;
  let reconnectTimer = null;
  let failureCount = 0;
  let isStopped = false;

  function scheduleReconnect() {
    if (isStopped) return;
    failureCount += 1;
    // Jitter spreads a fleet's reconnections, and their refetches, after a server restart.
    const delayMs =
      getRetryDelayMs(failureCount) *
      (MIN_DELAY_FRACTION + Math.random() * (1 - MIN_DELAY_FRACTION));
    reconnectTimer = setTimeout(() => connectSocket(credentials.getAccessToken), delayMs);
  }

  function handleMessage({ data }) {
    const event = JSON.parse(data);
    if (event.type === 'ready') {
      failureCount = 0;
      onReady();
    } else if (event.type === 'changed') {
      onChange(event.resources);
    }
  }

  function handleClose({ code }) {
    if (isStopped) return;
    if (code === SIGN_IN_REFUSED_CLOSE_CODE) {
      // One immediate refresh per outage: it renews an expired token or ends a revoked sign-in.
      failureCount += 1;
      const delayMs = failureCount === 1 ? 0 : getRetryDelayMs(failureCount);
      reconnectTimer = setTimeout(() => connectSocket(credentials.refreshAccessToken), delayMs);
    } else {
      scheduleReconnect();
    }
  }

  async function connectSocket(getToken) {
    let token;
    try {
      token = await getToken();
    } catch {
      scheduleReconnect();
      return;
    }
    if (isStopped) return;
    socket = network.openSocket(`${network.apiUrl.replace(/^http/, 'ws')}/events`);
    // The token goes in a message because URLs are logged.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  connectSocket(credentials.getAccessToken);

  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
