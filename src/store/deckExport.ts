import type { DeckDocument } from '@/deck/types';
import { buildExportFileName } from '@/export/fileName';
import { buildPrintHtml } from '@/export/pdf/buildPrintHtml';
import { buildPptx } from '@/export/pptx/buildPptx';
import type { AppServices } from '@/services/appServices';
import type { ExportFile, ExportFormat } from '@/services/exportFiles';

/** How long an export runs before it lets the screen update. */
const TIME_SLICE_MS = 16;

type ProgressListener = (completedSlideCount: number) => void;

/** Returns a listener that reports progress, and yields to the event loop once per time slice. */
function createYieldingListener(
  onProgress: ProgressListener
): (completedSlideCount: number) => Promise<void> {
  let sliceStartTime = Date.now();
  return async (completedSlideCount) => {
    onProgress(completedSlideCount);
    if (Date.now() - sliceStartTime < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStartTime = Date.now();
  };
}

/** Builds the deck in `format`, and writes it to a file named after the deck. */
export async function writeExportFile(
  { exportFiles, photoFiles, readFontFile }: AppServices,
  { deck, slides }: DeckDocument,
  format: ExportFormat,
  onProgress: ProgressListener
): Promise<ExportFile> {
  const fileName = buildExportFileName(deck.title, format);
  const request = { appearance: deck, slides, onProgress: createYieldingListener(onProgress) };

  if (format === 'pptx') {
    const bytes = await buildPptx({ ...request, readPhoto: photoFiles.readBytes });
    return exportFiles.writePptx(fileName, bytes);
  }
  const html = await buildPrintHtml({
    ...request,
    readPhoto: photoFiles.readBase64,
    readFont: readFontFile,
  });
  return exportFiles.writePdf(fileName, html);
}
