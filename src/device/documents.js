import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_SIZE_PT = { width: 595, height: 842 };
// iOS ignores the CSS @page margin and reads this option; Android does the opposite.
const IOS_MARGINS_PT = { top: 36, right: 36, bottom: 36, left: 36 };
// Android's WebView would otherwise scale the text by the phone's font size setting.
const TEXT_ZOOM_PERCENT = 100;

export const documents = {
  /** Renders html to an A4 PDF on the phone and opens the share sheet. */
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_PT,
      margins: IOS_MARGINS_PT,
      textZoom: TEXT_ZOOM_PERCENT,
    });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
