import { getCameraEvent } from '../services/cameraEvents';
import { useApiQuery } from './useApiQuery';

export function useCameraEvent(cameraEventId) {
  return useApiQuery(['vehicles', 'cameraEvent', cameraEventId], (client) =>
    getCameraEvent(client, cameraEventId),
  );
}
