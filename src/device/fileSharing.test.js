import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileSharing } from './fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOWNLOAD = {
  url: 'https://api.test/payroll/export',
  headers: { Authorization: 'Bearer token' },
  fileName: 'Pay.csv',
  mimeType: 'text/csv',
};

beforeEach(() => {
  shareAsync.mockReset();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file) => file);
});

test('shares the download under the given name', async () => {
  await fileSharing.shareDownload(DOWNLOAD);

  expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'Pay.csv').uri, {
    mimeType: 'text/csv',
  });
});

test('downloads with the headers, over an earlier file of the same name', async () => {
  await fileSharing.shareDownload(DOWNLOAD);

  const [url, , options] = File.downloadFileAsync.mock.lastCall;
  expect(url).toBe(DOWNLOAD.url);
  expect(options).toEqual({ headers: DOWNLOAD.headers, idempotent: true });
});

test('shares nothing when the download fails', async () => {
  File.downloadFileAsync.mockRejectedValue(new Error('response has status 500'));

  await expect(fileSharing.shareDownload(DOWNLOAD)).rejects.toMatchObject({
    code: 'download_failed',
  });
  expect(shareAsync).not.toHaveBeenCalled();
});

test('rejects with share_failed when the share sheet cannot open', async () => {
  shareAsync.mockRejectedValue(new Error('Another share request is being processed'));

  await expect(fileSharing.shareDownload(DOWNLOAD)).rejects.toMatchObject({ code: 'share_failed' });
});

test('clearing the cache deletes a shared file', async () => {
  const file = new File(Paths.cache, 'Diary.pdf');
  file.write('content');

  await fileSharing.clearCache();

  expect(file.exists).toBe(false);
});
