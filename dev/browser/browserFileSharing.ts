import type { FileSharing } from '@/services/appServices';

function printHtml(html: string): void {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

function downloadCsv(fileName: string, content: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Prints a PDF's HTML and downloads a CSV. `recorder` also receives each file. */
export function createBrowserFileSharing(recorder: FileSharing): FileSharing {
  return {
    async sharePdf(file) {
      await recorder.sharePdf(file);
      printHtml(file.html);
    },
    async shareCsv(file) {
      await recorder.shareCsv(file);
      downloadCsv(file.fileName, file.content);
    },
  };
}
