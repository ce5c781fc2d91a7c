import { changePassword, confirmPasswordReset, getCurrentUser, logIn } from '../services/auth';
import { createClient } from '../services/client';
import { requestAccountDeletion } from '../services/erasure';
import { createStore } from '../utils/store';
import { openAccount } from './account';
import { createClock } from './clock';
import { createConnection } from './connection';
import { createLocalStore } from './localStore';
import { createTracker } from './tracker';

const SIGN_INS_KEY = 'sign-ins';
const PENDING_ERASURE_KEY_PREFIX = 'pending-erasures/';

/**
 * Creates the part of the app that works without React: who is signed in, and the sending of every
 * account's outbox. A user who signs out keeps a refresh token until their last item is sent.
 */
export function createRuntime(device) {
  const localStore = createLocalStore(device.storage, 'app');
  const clock = createClock(localStore);
  const connection = createConnection(clock);
  const publicClient = createClient({ network: device.network, connection });
  const tracker = createTracker({ device, clock });
  const store = createStore({
    isRestoring: true,
    user: null,
    account: null,
    signOutCode: null,
    /** Held in memory only, so that replacing it does not need it typed a second time. */
    oneTimePassword: null,
    /** The ids of all users whose tokens are in the keychain, signed in or not. */
    tokenHolderIds: [],
  });
  const accountsByUserId = new Map();
  let activeStart = null;
  let unsubscribeFromNetwork = null;
  let signingInUserId = null;

  const isSignedIn = (userId) => store.getState().user?.id === userId;

  function saveSignIns(changes) {
    store.setState(changes);
    const { user, tokenHolderIds } = store.getState();
    return localStore.write(SIGN_INS_KEY, { user, tokenHolderIds });
  }

  function updateUser(user) {
    const isChanged = JSON.stringify(user) !== JSON.stringify(store.getState().user);
    if (isSignedIn(user.id) && isChanged) saveSignIns({ user }).catch(console.warn);
  }

  async function clearSignedInUser(signOutCode) {
    const { account } = store.getState();
    tracker.setAccount(null);
    await saveSignIns({ user: null, account: null, signOutCode, oneTimePassword: null });
    await account.offlineCopies.clear();
  }

  /** Stops sending for a user whose tokens are gone. Unsent items stay for their next sign-in. */
  async function releaseAccount(userId) {
    accountsByUserId.get(userId).pauseSending();
    const { tokenHolderIds } = store.getState();
    await saveSignIns({ tokenHolderIds: tokenHolderIds.filter((id) => id !== userId) });
  }

  async function endSignIn(userId, code) {
    if (isSignedIn(userId)) await clearSignedInUser(code);
    await releaseAccount(userId);
  }

  /** Removes a deleted user's data. The stored key makes the next launch finish a partial run. */
  async function eraseAccount(userId) {
    const pendingKey = PENDING_ERASURE_KEY_PREFIX + userId;
    // A full disk must not prevent the erasure.
    await localStore.write(pendingKey, true).catch(console.warn);
    const account = await getAccount(userId);
    await endSignIn(userId, 'account_deleted').catch(console.warn);
    await account.erase();
    await localStore.remove(pendingKey);
  }

  async function resumeErasures() {
    for (const [userId] of await localStore.readEntries(PENDING_ERASURE_KEY_PREFIX)) {
      await eraseAccount(userId);
    }
  }

  async function handleOutboxEmpty(userId) {
    const { credentials, outbox, pingQueue } = accountsByUserId.get(userId);
    const isInUse = () => isSignedIn(userId) || signingInUserId === userId;
    if (isInUse()) return outbox.pruneDelivered();
    await outbox.pruneDelivered(0);
    await pingQueue.sendAll();
    if (!isInUse()) await credentials.revoke();
    if (!isInUse()) await releaseAccount(userId);
  }

  async function getAccount(userId) {
    if (!accountsByUserId.has(userId)) {
      const account = await openAccount({
        userId,
        device,
        clock,
        connection,
        publicClient,
        onUserRefreshed: updateUser,
        onSignInEnded: (code) =>
          code === 'account_deleted' ? eraseAccount(userId) : endSignIn(userId, code),
        onOutboxEmpty: () => handleOutboxEmpty(userId),
      });
      accountsByUserId.set(userId, account);
    }
    return accountsByUserId.get(userId);
  }

  /** Sends every account's outbox now, whatever its backoff. */
  async function syncNow() {
    await Promise.all([...accountsByUserId.values()].map(({ syncLoop }) => syncLoop.runNow()));
  }

  /** Reloads the signed-in user's details. Offline, the stored ones stay in use. */
  async function reloadUser() {
    const { account } = store.getState();
    if (account) await getCurrentUser(account.client).then(updateUser, () => {});
  }

  async function storeSignIn({ user, ...tokens }) {
    signingInUserId = user.id;
    try {
      const account = await getAccount(user.id);
      await account.credentials.save(tokens);
      const tokenHolderIds = [...new Set([...store.getState().tokenHolderIds, user.id])];
      await saveSignIns({ user, account, signOutCode: null, tokenHolderIds });
      account.resumeSending();
      tracker.setAccount(account);
    } finally {
      signingInUserId = null;
    }
  }

  async function restoreSignIn() {
    await clock.load();
    const { user = null, tokenHolderIds = [] } = (await localStore.read(SIGN_INS_KEY)) ?? {};
    await Promise.all(tokenHolderIds.map(getAccount));
    const account = user && (await getAccount(user.id));
    store.setState({ isRestoring: false, user, account, tokenHolderIds });
    tracker.setAccount(account);

    unsubscribeFromNetwork = device.network.subscribe((isConnected) => {
      connection.recordLinkState(isConnected);
      if (isConnected) syncNow();
    });
    resumeErasures().catch(console.warn);
    reloadUser();
    syncNow();
  }

  /** Restores the stored sign-in without waiting for the network. Safe to call repeatedly. */
  function start() {
    activeStart ??= restoreSignIn().catch((error) => {
      activeStart = null;
      throw error;
    });
    return activeStart;
  }

  return {
    clock,
    connection,
    publicClient,
    tracker,
    getState: store.getState,
    subscribe: store.subscribe,
    reloadUser,
    start,
    syncNow,
    updateUser,

    /** Handles a background location, which can be what launched the app. */
    async recordFix(fix) {
      await start();
      await tracker.recordFix(fix);
    },

    stop() {
      unsubscribeFromNetwork?.();
      tracker.releaseAccount();
      accountsByUserId.forEach((account) => account.pauseSending());
    },

    async signIn({ email, password }) {
      const login = await logIn(publicClient, { email, password });
      store.setState({ oneTimePassword: login.user.mustChangePassword ? password : null });
      await storeSignIn(login);
    },

    /** Sets a new password with an e-mailed code, and signs in. */
    async resetPassword(confirmation) {
      await storeSignIn(await confirmPasswordReset(publicClient, confirmation));
    },

    async changePassword(change) {
      updateUser(await changePassword(store.getState().account.client, change));
      store.setState({ oneTimePassword: null });
    },

    /** Sends what is unsent, requests the deletion, then erases the user's data on this phone. */
    async deleteAccount({ currentPassword }) {
      const { account } = store.getState();
      await account.sendAll();
      await requestAccountDeletion(account.client, { currentPassword });
      await eraseAccount(account.userId);
    },

    async signOut() {
      const { account } = store.getState();
      await clearSignedInUser(null);
      account.syncLoop.runNow();
    },
  };
}
