import type { ExportFile, ExportFileService } from '@/services/exportFiles';

const PRINT_FRAME_ID = 'print-frame';

function downloadFile(file: ExportFile): void {
  Object.assign(document.createElement('a'), { href: file.uri, download: file.fileName }).click();
}

/** A page cannot write a PDF, so this opens the print dialog, which offers "Save as PDF". */
function printFile(file: ExportFile): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    src: file.uri,
    hidden: true,
  });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

/** Replaces the share sheet with a download for .pptx, and with the print dialog for PDF. */
export const browserExportFiles: ExportFileService = {
  writePptx: async (fileName, bytes) => ({
    uri: URL.createObjectURL(new Blob([new Uint8Array(bytes)])),
    fileName,
    format: 'pptx',
  }),

  writePdf: async (fileName, html) => ({
    uri: URL.createObjectURL(new Blob([html], { type: 'text/html' })),
    fileName,
    format: 'pdf',
  }),

  shareFile: async (file) => (file.format === 'pdf' ? printFile(file) : downloadFile(file)),

  // Object URLs do not outlive the page.
  deleteAllFiles: async () => undefined,
};
