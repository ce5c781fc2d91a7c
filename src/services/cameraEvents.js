/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CameraEvent']>} */
export function getCameraEvent(client, cameraEventId) {
  return client.get(`/camera-events/${cameraEventId}`);
}
