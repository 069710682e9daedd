import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '@/services/appServices';

// Shared files stay in the cache: the receiving app can read one after shareAsync has resolved.
export const fileSharing: FileSharing = {
  async sharePdf({ fileName, html }) {
    const { uri: printedUri } = await printToFileAsync({ html });
    const file = new File(Paths.cache, fileName);
    await new File(printedUri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareCsv({ fileName, content }) {
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
