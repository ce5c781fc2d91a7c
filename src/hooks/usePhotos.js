import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../context/AccountContext';
import { useDevice } from '../context/DeviceContext';
import { getPhotoPath } from '../domain/photo';
import { downloadPhoto } from '../services/uploads';
import { createId } from '../utils/ids';

function useGetPhotoQueryOptions() {
  const { client, userId } = useAccount();
  const { photoFiles } = useDevice();

  return (photo, size) => ({
    queryKey: ['photos', photo.id, size, Boolean(photo.isUploaded)],
    async queryFn() {
      const localUri = await photoFiles.readDataUri(getPhotoPath(userId, photo.id));
      if (localUri || !photo.isUploaded) return localUri;
      return downloadPhoto(client, { photoId: photo.id, size });
    },
    // A photo never changes, so a loaded one is exempt from invalidation.
    staleTime: (query) => (query.state.data ? 'static' : 0),
  });
}

/** Resolves to a data URI from this phone or the server, or null while another phone holds it. */
export function usePhotoUri(photo, size) {
  return useQuery(useGetPhotoQueryOptions()(photo, size));
}

/** Returns a function that loads full-size data URIs by photo id; an unreachable photo is null. */
export function useLoadPhotoUris() {
  const queryClient = useQueryClient();
  const getOptions = useGetPhotoQueryOptions();

  return async (photos) => {
    const uris = await Promise.all(
      photos.map((photo) => queryClient.fetchQuery(getOptions(photo, 'full')).catch(() => null)),
    );
    return Object.fromEntries(photos.map((photo, index) => [photo.id, uris[index]]));
  };
}

/** Returns a function that stores a captured image and resolves to the reference for its record. */
export function useSavePhoto() {
  const { userId } = useAccount();
  const { photoFiles } = useDevice();

  return async (image, source) => {
    const id = createId();
    const sha256 = await photoFiles.save(image.uri, getPhotoPath(userId, id));
    return { id, sha256, source };
  };
}
