/** @param {ArrayBuffer} buffer */
export function encodeHex(buffer) {
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function countUtf8Bytes(text) {
  return new TextEncoder().encode(text).length;
}

// React Native's Blob has no text() or arrayBuffer().
function readBlob(startReading) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    startReading(reader);
  });
}

export function readBlobAsDataUri(blob) {
  return readBlob((reader) => reader.readAsDataURL(blob));
}

export function readBlobAsText(blob) {
  return readBlob((reader) => reader.readAsText(blob));
}
