import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../context/DeviceContext';
import { useRunWithErrorDialog } from './useErrorDialog';
import { useLocalValue } from './useLocalValue';
import { useRequestPermission } from './usePermissions';
import { useSavePhoto } from './usePhotos';

/**
 * Adds photos to a draft. Android may kill the app while the camera is open, so the request is
 * stored first, and the field with the same fieldId recovers the photo when it next mounts.
 */
export function usePhotoCapture({ fieldId, onAdd }) {
  const { camera } = useDevice();
  const [pendingCapture, setPendingCapture] = useLocalValue('pending-photo-capture');
  const requestPermission = useRequestPermission();
  const runWithErrorDialog = useRunWithErrorDialog();
  const savePhoto = useSavePhoto();

  async function captureImage(source, getImage) {
    await setPendingCapture({ fieldId, source });
    await runWithErrorDialog('Could not add the photo', async () => {
      const image = await getImage();
      if (image) await onAdd(await savePhoto(image, source));
    });
    await setPendingCapture(null);
  }

  const recoverPhoto = useEffectEvent(() => {
    if (pendingCapture?.fieldId === fieldId)
      captureImage(pendingCapture.source, camera.recoverPhoto);
  });
  useEffect(() => recoverPhoto(), []);

  return {
    async takePhoto() {
      if (await requestPermission('camera')) await captureImage('camera', camera.takePhoto);
    },

    // The system picker needs no permission, so a refused camera never traps the driver.
    pickPhoto: () => captureImage('library', camera.pickPhoto),
  };
}
