import { sendPings } from '../services/pings';
import { DAY_MS, HOUR_MS, toEpochMs } from '../utils/time';
import { createLocalValues } from './localValues';

const RETENTION_MS = 14 * DAY_MS;
// Half of the server's limit, so that a request gets through on a weak signal.
const MAX_PINGS_PER_REQUEST = 500;
// The same pings would be refused again. forbidden means that the user is no longer a driver.
const REFUSAL_CODES = ['forbidden', 'payload_too_large', 'validation_failed'];

const getHourIndex = (epochMs) => Math.floor(epochMs / HOUR_MS);
const getPingHourIndex = (ping) => getHourIndex(toEpochMs(ping.ts));

/** Creates one user's durable queue of pings. It is apart from the outbox, so it delays no record. */
export function createPingQueue({ localStore, client, clock, onVehicleStatuses }) {
  const batches = createLocalValues(localStore, 'pings/');
  let activeSend = null;
  let serverVehicleIds = null;

  const getBatch = (hourIndex) => batches.getState()[hourIndex] ?? [];

  /** Newest first, so that the manager's map is current before a backlog has been sent. */
  function listHourIndexes() {
    return Object.keys(batches.getState())
      .map(Number)
      .filter((hourIndex) => getBatch(hourIndex).length > 0)
      .sort((a, b) => b - a);
  }

  async function sendNewestPings() {
    const pings = listHourIndexes().flatMap(getBatch).slice(0, MAX_PINGS_PER_REQUEST);
    try {
      const { vehicles } = await sendPings(client, pings);
      serverVehicleIds = vehicles.map(({ id }) => id);
      await onVehicleStatuses(vehicles);
    } catch (error) {
      if (!REFUSAL_CODES.includes(error.code)) throw error;
    }
    const sentPings = new Set(pings);
    for (const hourIndex of new Set(pings.map(getPingHourIndex))) {
      const unsentPings = getBatch(hourIndex).filter((ping) => !sentPings.has(ping));
      await batches.set(hourIndex, unsentPings.length > 0 ? unsentPings : null);
    }
  }

  async function sendUntilEmpty() {
    while (listHourIndexes().length > 0) await sendNewestPings();
  }

  return {
    load: batches.load,

    /** Returns the vehicles of the active shift in the latest response, or null before one. */
    getServerVehicleIds: () => serverVehicleIds,

    async add(ping) {
      const oldestIndex = getHourIndex(clock.now() - RETENTION_MS);
      const expiredIndexes = listHourIndexes().filter((hourIndex) => hourIndex < oldestIndex);
      await Promise.all(expiredIndexes.map((hourIndex) => batches.set(hourIndex, null)));
      const hourIndex = getPingHourIndex(ping);
      await batches.set(hourIndex, [...getBatch(hourIndex), ping]);
    },

    /** Sends every ping. Rejects when a request fails, which leaves its pings queued. */
    sendAll() {
      activeSend ??= sendUntilEmpty().finally(() => {
        activeSend = null;
      });
      return activeSend;
    },
  };
}
