import * as Clipboard from 'expo-clipboard';

export const clipboard = {
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
};
