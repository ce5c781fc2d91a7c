import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { documents } from './documents';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const readSharedFile = () => new File(shareAsync.mock.lastCall[0]).text();

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('shares a PDF under the given name', async () => {
  await documents.sharePdf({ html: 'Record', fileName: 'Pre-trip.pdf' });

  expect(shareAsync).toHaveBeenLastCalledWith(new File(Paths.cache, 'Pre-trip.pdf').uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('prints on A4', async () => {
  await documents.sharePdf({ html: 'Record', fileName: 'Pre-trip.pdf' });

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
});

test('replaces an earlier PDF of the same name', async () => {
  await documents.sharePdf({ html: 'First', fileName: 'Diary.pdf' });

  await documents.sharePdf({ html: 'Second', fileName: 'Diary.pdf' });

  expect(await readSharedFile()).toBe('Second');
});

test('prints at the document’s own text size', async () => {
  await documents.sharePdf({ html: 'Record', fileName: 'Pre-trip.pdf' });

  expect(printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
});
