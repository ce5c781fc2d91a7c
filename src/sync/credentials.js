import { logOut, refreshSignIn } from '../services/auth';
import { AppError } from '../utils/errors';

const SIGN_IN_ENDED_CODES = ['session_expired', 'account_disabled', 'account_deleted'];

/**
 * Holds one user's tokens in the keychain.
 *
 * @param {object} options
 * @param {(user: object) => void} options.onUserRefreshed
 * @param {(code: string) => Promise<void>} options.onSignInEnded Called when no refresh can succeed.
 */
export function createCredentials({
  userId,
  secureStore,
  publicClient,
  onUserRefreshed,
  onSignInEnded,
}) {
  const accessTokenKey = `access-token.${userId}`;
  const refreshTokenKey = `refresh-token.${userId}`;
  let accessToken = null;
  let activeRefresh = null;

  // A locked keychain is a temporary failure and must never look like a missing token.
  async function readToken(key) {
    try {
      return await secureStore.getItem(key);
    } catch (cause) {
      throw new AppError('keychain_unavailable', `could not read ${key}`, { cause });
    }
  }

  async function saveAccessToken(token) {
    accessToken = token;
    await secureStore.setItem(accessTokenKey, token);
  }

  async function clear() {
    accessToken = null;
    await secureStore.removeItem(accessTokenKey);
    await secureStore.removeItem(refreshTokenKey);
  }

  async function requestAccessToken() {
    const refreshToken = await readToken(refreshTokenKey);
    try {
      if (!refreshToken) {
        throw new AppError('session_expired', `${refreshTokenKey} is not set`, { status: 401 });
      }
      const { token, user } = await refreshSignIn(publicClient, refreshToken);
      await saveAccessToken(token);
      onUserRefreshed(user);
      return token;
    } catch (error) {
      const isCurrentSignIn = refreshToken === (await readToken(refreshTokenKey));
      if (isCurrentSignIn && SIGN_IN_ENDED_CODES.includes(error.code)) {
        await clear();
        await onSignInEnded(error.code);
      }
      throw error;
    }
  }

  function refreshAccessToken() {
    activeRefresh ??= requestAccessToken().finally(() => {
      activeRefresh = null;
    });
    return activeRefresh;
  }

  return {
    clear,
    refreshAccessToken,

    async getAccessToken() {
      accessToken ??= await readToken(accessTokenKey);
      return accessToken ?? refreshAccessToken();
    },

    /** Stores a new sign-in's tokens, and revokes those that an unfinished sign-out kept. */
    async save({ token, refreshToken }) {
      const previousRefreshToken = await readToken(refreshTokenKey);
      await secureStore.setItem(refreshTokenKey, refreshToken);
      await saveAccessToken(token);
      if (previousRefreshToken) logOut(publicClient, previousRefreshToken).catch(console.warn);
    },

    async revoke() {
      const refreshToken = await readToken(refreshTokenKey);
      if (refreshToken) await logOut(publicClient, refreshToken);
      if (refreshToken === (await readToken(refreshTokenKey))) await clear();
    },
  };
}
