import { useAccount } from '../context/AccountContext';
import { useDevice } from '../context/DeviceContext';

/** Returns a function that downloads an API path to a file and opens the share sheet. */
export function useShareDownload() {
  const { credentials } = useAccount();
  const { fileSharing, network } = useDevice();

  return async ({ path, fileName, mimeType }) => {
    // The download goes straight to disk, past the client that would renew an expired token.
    const token = await credentials.refreshAccessToken();
    const headers = { Authorization: `Bearer ${token}` };
    await fileSharing.shareDownload({ url: network.apiUrl + path, headers, fileName, mimeType });
  };
}
