import type { FileSharing } from '@/services/appServices';

interface SharedFile {
  fileName: string;
  /** A PDF's source HTML, or a CSV's text. */
  content: string;
}

export interface FakeFileSharing extends FileSharing {
  sharedFiles: SharedFile[];
}

export function createFakeFileSharing(): FakeFileSharing {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async sharePdf({ fileName, html }) {
      sharedFiles.push({ fileName, content: html });
    },
    async shareCsv({ fileName, content }) {
      sharedFiles.push({ fileName, content });
    },
  };
}
