import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '@/services/appServices';

import { prepareSharedFile } from './temporaryFiles';

// Shared files stay until sign-out: the receiving app can read one after shareAsync has resolved.
export const fileSharing: FileSharing = {
  async sharePdf({ fileName, html }) {
    const { uri: printedUri } = await printToFileAsync({ html });
    const file = prepareSharedFile(fileName);
    await new File(printedUri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareCsv({ fileName, content }) {
    const file = prepareSharedFile(fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
