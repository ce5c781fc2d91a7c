import { createStore } from '../utils/store';
import { MINUTE_MS, toEpochMs, toIsoString } from '../utils/time';
import { fetchOfflineResource, readOfflineResource } from './offlineResource';
import { OVERVIEW_RESOURCE } from './overviewResource';

const PING_INTERVAL_MS = MINUTE_MS;
// Stored, because Android can start a new JavaScript context for each background location.
const LAST_PING_TIME_NAME = 'last-ping-time';

/** Runs background location while the signed-in driver has an active shift, and queues pings. */
export function createTracker({ device, clock }) {
  const { backgroundLocation, permissions } = device;
  const store = createStore({ isUnavailable: false });
  let account = null;
  let accountScope = null;
  let wasOnShift = false;
  let lastRefresh = Promise.resolve();

  function findActiveShift() {
    const overview = account && readOfflineResource(account, OVERVIEW_RESOURCE);
    return overview?.shifts.find((shift) => shift.status === 'active') ?? null;
  }

  async function startOrStopUpdates() {
    const isOnShift = findActiveShift() !== null;
    const canTrack = isOnShift && (await permissions.getStatus('backgroundLocation')) === 'granted';
    await (canTrack ? backgroundLocation.start() : backgroundLocation.stop());
    store.setState({ isUnavailable: isOnShift && !canTrack });
  }

  /** Applies the current shift and permission. Calls run in order, and never reject. */
  function refresh() {
    lastRefresh = lastRefresh
      .then(startOrStopUpdates)
      .catch(() => store.setState({ isUnavailable: true }));
    return lastRefresh;
  }

  function refreshIfShiftChanged() {
    const isOnShift = findActiveShift() !== null;
    if (isOnShift !== wasOnShift) refresh();
    wasOnShift = isOnShift;
  }

  async function sendPing(ping) {
    const sender = account;
    const { signal } = accountScope.controller;
    await sender.pingQueue.add(ping).catch(console.warn);
    await sender.pingLoop.runNow();
    // With no socket in the background, this is how the phone learns of a manager's close.
    const isShiftOutdated =
      sender.pingQueue.getServerVehicleIds()?.includes(ping.vehicleId) === false;
    if (isShiftOutdated && !signal.aborted) {
      await fetchOfflineResource(sender, OVERVIEW_RESOURCE, signal).catch(() => {});
    }
  }

  function releaseAccount() {
    accountScope?.controller.abort();
    accountScope?.subscriptions.forEach((unsubscribe) => unsubscribe());
    accountScope = null;
    account = null;
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    refresh,
    releaseAccount,

    /** Follows the shifts of the signed-in user's account, or with null stops tracking. */
    setAccount(newAccount) {
      releaseAccount();
      account = newAccount;
      const stores = account ? [account.outbox, account.offlineCopies] : [];
      accountScope = {
        controller: new AbortController(),
        subscriptions: stores.map(({ subscribe }) => subscribe(refreshIfShiftChanged)),
      };
      wasOnShift = findActiveShift() !== null;
      refresh();
    },

    /** @param {import('../device/backgroundLocation').Fix} fix */
    async recordFix({ timestamp, ...measurements }) {
      const capturedAt = Math.min(timestamp + clock.getOffsetMs(), clock.now());
      // iOS emits about one location per second, whatever interval was requested.
      const lastPingTime = account?.localValues.getState()[LAST_PING_TIME_NAME] ?? 0;
      if (Math.abs(capturedAt - lastPingTime) < PING_INTERVAL_MS) return;

      const shift = findActiveShift();
      if (!shift) return refresh();
      // The first location can be a cached one, from the driver's own time.
      if (capturedAt < toEpochMs(shift.startedAt)) return;

      store.setState({ isUnavailable: false });
      account.localValues.set(LAST_PING_TIME_NAME, capturedAt).catch(console.warn);
      await sendPing({ vehicleId: shift.vehicleId, ts: toIsoString(capturedAt), ...measurements });
    },
  };
}
