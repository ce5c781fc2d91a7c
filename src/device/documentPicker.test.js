import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ASSET = { uri: 'file:///cache/1.csv', name: 'Fleet.csv', size: 120 };

test('returns an upload part even when the provider gives no MIME type', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await documentPicker.pickCsvFile()).toEqual({
    name: 'Fleet.csv',
    byteCount: 120,
    filePart: { uri: ASSET.uri, name: 'Fleet.csv', type: 'text/csv' },
  });
});

test('offers files of every MIME type', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  await documentPicker.pickCsvFile();

  expect(getDocumentAsync.mock.lastCall[0].type).toBe('*/*');
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickCsvFile()).toBeNull();
});

test('rejects with document_unreadable when the file cannot be copied', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document'));

  await expect(documentPicker.pickCsvFile()).rejects.toMatchObject({ code: 'document_unreadable' });
});
