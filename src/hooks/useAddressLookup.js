import { useDevice } from '../context/DeviceContext';
import { isInAustralia } from '../domain/coordinates';

export function useAddressLookup() {
  const { geocoder, permissions } = useDevice();

  /** Resolves to { position }, or to { failure } with 'not_found' or the geocoder's error code. */
  async function locateAddress(address) {
    try {
      const position = await geocoder.findPosition(address);
      return position && isInAustralia(position) ? { position } : { failure: 'not_found' };
    } catch (error) {
      return { failure: error.code };
    }
  }

  /** Shows the phone's prompt, or its settings after a final refusal. Resolves to whether granted. */
  async function requestPermission() {
    if ((await permissions.getStatus('location')) === 'blocked') {
      await permissions.openSettings();
      return false;
    }
    return ['granted', 'approximate'].includes(await permissions.request('location'));
  }

  return { locateAddress, requestPermission };
}
