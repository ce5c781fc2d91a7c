import { useUser } from '../context/AccountContext';
import { useDevice } from '../context/DeviceContext';
import { buildPodDocument } from '../documents/podDocument';
import { getPod } from '../services/pods';
import { useApiQuery } from './useApiQuery';
import { useLoadPhotoUris } from './usePhotos';

export function usePod(podId) {
  return useApiQuery(['runsheets', 'pod', podId], (client) => getPod(client, podId));
}

export function useSharePod() {
  const { operatorName, timeZone } = useUser();
  const { documents } = useDevice();
  const loadPhotoUris = useLoadPhotoUris();

  return async (pod) => {
    const photoUris = await loadPhotoUris(pod.photos);
    await documents.sharePdf(buildPodDocument({ pod, photoUris, operatorName, timeZone }));
  };
}
