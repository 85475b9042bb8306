import { useCallback, useEffect, useRef, useState } from 'react';

import type { DeckDocument } from '@/deck/types';
import type { ExportFile, ExportFormat } from '@/services/exportFiles';
import { playSuccessHaptic } from '@/services/haptics';
import { writeExportFile } from '@/store/deckExport';

import { useAppContainer, useToastStore } from './useAppContainer';

type ExportPhase =
  | { status: 'preparing'; completedSlideCount: number }
  | { status: 'ready'; file: ExportFile }
  | { status: 'failed' };

interface DeckExport {
  /** Null until the deck has loaded. */
  deckDocument: DeckDocument | null;
  format: ExportFormat;
  phase: ExportPhase;
  canSaveToDevice: boolean;
  startExport(format: ExportFormat): void;
  shareFile(file: ExportFile): Promise<void>;
  saveToDevice(file: ExportFile): Promise<void>;
}

const INITIAL_PHASE: ExportPhase = { status: 'preparing', completedSlideCount: 0 };

/** Exports the stored deck on mount, then opens the share sheet. */
export function useDeckExport(deckId: string, initialFormat: ExportFormat): DeckExport {
  const { services, deckRepository } = useAppContainer();
  const showToast = useToastStore((state) => state.showToast);
  // Each new object starts an export, also when it repeats the format.
  const [attempt, setAttempt] = useState({ format: initialFormat });
  const [phase, setPhase] = useState(INITIAL_PHASE);
  const [deckDocument, setDeckDocument] = useState<DeckDocument | null>(null);
  const isSystemSheetOpenRef = useRef(false);

  // Android rejects a second share sheet or directory picker while one is open.
  const openSystemSheet = useCallback(async (present: () => Promise<void>) => {
    if (isSystemSheetOpenRef.current) return;
    isSystemSheetOpenRef.current = true;
    try {
      await present();
    } catch {
      setPhase({ status: 'failed' });
    } finally {
      isSystemSheetOpenRef.current = false;
    }
  }, []);

  const shareFile = useCallback(
    (file: ExportFile) => openSystemSheet(() => services.exportFiles.shareFile(file)),
    [openSystemSheet, services]
  );

  useEffect(() => {
    let isCurrent = true;

    async function runExport(): Promise<void> {
      const loadedDocument = await deckRepository.loadDocument(deckId);
      setDeckDocument(loadedDocument);
      const file = await writeExportFile(services, loadedDocument, attempt.format, (count) => {
        if (isCurrent) setPhase({ status: 'preparing', completedSlideCount: count });
      });
      if (!isCurrent) return;
      setPhase({ status: 'ready', file });
      playSuccessHaptic();
      await shareFile(file);
    }

    runExport().catch(() => {
      if (isCurrent) setPhase({ status: 'failed' });
    });
    return () => {
      isCurrent = false;
    };
  }, [attempt, deckId, deckRepository, services, shareFile]);

  return {
    deckDocument,
    format: attempt.format,
    phase,
    canSaveToDevice: services.exportFiles.saveToDevice !== undefined,
    startExport(format) {
      setPhase(INITIAL_PHASE);
      setAttempt({ format });
    },
    shareFile,
    saveToDevice: (file) =>
      openSystemSheet(async () => {
        const isSaved = await services.exportFiles.saveToDevice?.(file);
        if (isSaved) showToast('Saved to your device.', 'success');
      }),
  };
}
