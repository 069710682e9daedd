import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { fileSharing } from './fileSharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mocked(printToFileAsync).mockImplementation(async (options) => {
  const file = new File(Paths.cache, 'random-name.pdf');
  file.write(`PDF of ${options?.html}`);
  return { uri: file.uri, numberOfPages: 1 };
});

function getSharedFile() {
  const [uri = '', options] = jest.mocked(shareAsync).mock.lastCall ?? [];
  const file = new File(uri);
  return { name: file.name, content: file.textSync(), mimeType: options?.mimeType };
}

it('shares a PDF under the given name', async () => {
  await fileSharing.sharePdf({ fileName: 'INV-2027-000001.pdf', html: '<p>Total</p>' });

  expect(getSharedFile()).toEqual({
    name: 'INV-2027-000001.pdf',
    content: 'PDF of <p>Total</p>',
    mimeType: 'application/pdf',
  });
});

it('replaces an earlier PDF of the same name', async () => {
  await fileSharing.sharePdf({ fileName: 'invoice.pdf', html: 'first' });

  await fileSharing.sharePdf({ fileName: 'invoice.pdf', html: 'second' });

  expect(getSharedFile().content).toBe('PDF of second');
});

it('shares a CSV under the given name', async () => {
  await fileSharing.shareCsv({ fileName: 'earnings.csv', content: 'Électricité,33.00' });

  expect(getSharedFile()).toEqual({
    name: 'earnings.csv',
    content: 'Électricité,33.00',
    mimeType: 'text/csv',
  });
});
