import { createClient } from './client';
import { downloadPhoto } from './uploads';

// Node has no FileReader.
beforeEach(() => {
  globalThis.FileReader = class {
    async readAsText(blob) {
      this.result = await blob.text();
      this.onload();
    }
  };
});

function createFailingClient({ status, body }) {
  const response = { status, data: new Blob([body]), headers: {} };
  const httpAdapter = () => Promise.reject(Object.assign(new Error('Refused'), { response }));
  return createClient({
    network: { apiUrl: 'https://haulbook.example', httpAdapter },
    connection: { recordResponse() {} },
  });
}

const PHOTO = { photoId: 'photo-1', size: 'full' };

test('a failed download has the code from its Blob body', async () => {
  const client = createFailingClient({ status: 404, body: '{"code":"not_found"}' });

  await expect(downloadPhoto(client, PHOTO)).rejects.toMatchObject({ code: 'not_found' });
});

test('a download that a proxy refuses with HTML is service_unavailable', async () => {
  const client = createFailingClient({ status: 502, body: '<h1>Bad Gateway</h1>' });

  await expect(downloadPhoto(client, PHOTO)).rejects.toMatchObject({ code: 'service_unavailable' });
});
