import * as Clipboard from 'expo-clipboard';
import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('puts the text on the phone’s clipboard', async () => {
  await clipboard.copyText('hbk_example');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('hbk_example');
});
