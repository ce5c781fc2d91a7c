import { waitUntil } from './processes.mjs';
import { createRandom } from './random.mjs';

const NETWORK_FAULTS = ['dropRequest', 'dropResponse', 'truncateResponse'];
const PROCESS_FAULTS = ['killApi', 'killPostgres', 'killRedis', 'killApp'];
const BACKGROUND_FAULT_PERCENTAGE = 10;

/** Each of these faults is injected once, before the random network faults begin. */
export const PLANNED_FAULTS_BY_PATH = {
  '/sync': [...NETWORK_FAULTS, ...PROCESS_FAULTS],
  '/uploads': [...NETWORK_FAULTS, ...PROCESS_FAULTS],
  '/pings': NETWORK_FAULTS,
};

/** Creates the proxy's exchange handler. injectedFaults lists only the faults that took effect. */
export function createFaultInjector({ backend, phone }) {
  const processesByFault = {
    killApi: backend.api,
    killPostgres: backend.postgres,
    killRedis: backend.redis,
    killApp: phone,
  };
  const plans = new Map(
    Object.entries(PLANNED_FAULTS_BY_PATH).map(([path, faults]) => {
      const random = createRandom(path);
      return [path, { random, pendingFaults: random.shuffle(faults), isRecovering: false }];
    }),
  );
  const injectedFaults = [];
  let activeRestart = null;

  function chooseFault({ random, pendingFaults }) {
    if (pendingFaults.length > 0) return pendingFaults.shift();
    if (random.nextInteger(100) >= BACKGROUND_FAULT_PERCENTAGE) return null;
    return NETWORK_FAULTS[random.nextInteger(NETWORK_FAULTS.length)];
  }

  async function countReceipts() {
    const [{ count }] = await backend.postgres.queryRows('SELECT count(*) FROM receipts');
    return count;
  }

  /** Kills a process once part of a batch has committed, or just after an upload has been sent. */
  async function restartDuringRequest({ path, forward }, fault) {
    const initialCount = await countReceipts();
    let isInFlight = true;
    const pendingResponse = forward().finally(() => (isInFlight = false));
    if (path === '/sync') {
      await waitUntil(async () => !isInFlight || (await countReceipts()) > initialCount);
    }
    const wasKilled = await processesByFault[fault].kill();
    const response = await pendingResponse;
    if (wasKilled) injectedFaults.push({ path, fault });
    return { response, restart: processesByFault[fault].start() };
  }

  async function injectProcessFault(exchange, fault) {
    const outcome = restartDuringRequest(exchange, fault);
    activeRestart = outcome.then(({ restart }) => restart).then(() => (activeRestart = null));
    return (await outcome).response;
  }

  async function injectNetworkFault({ path, forward }, fault) {
    const response = fault === 'dropRequest' ? null : await forward();
    // A lost response counts only when the server had committed the request.
    if (fault === 'dropRequest' || response?.status === 200) injectedFaults.push({ path, fault });
    else plans.get(path).pendingFaults.push(fault);
    return fault === 'truncateResponse' && response ? { ...response, isTruncated: true } : null;
  }

  return {
    injectedFaults,
    waitForRestart: () => activeRestart,

    async handleExchange(exchange) {
      const plan = plans.get(exchange.path);
      if (!plan) return exchange.forward();
      // Restarts must not overlap, because the API starts only while PostgreSQL and Redis run.
      // A success must separate two faults, so that each one hits data that is not yet stored.
      const fault = !activeRestart && !plan.isRecovering && chooseFault(plan);
      if (!fault) {
        const response = await exchange.forward();
        if (response?.status === 200) plan.isRecovering = false;
        return response;
      }
      plan.isRecovering = true;
      const inject = PROCESS_FAULTS.includes(fault) ? injectProcessFault : injectNetworkFault;
      return inject(exchange, fault);
    },
  };
}
