import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { ExportFormat } from '@/services/exportFiles';

import { useProGate } from './useProGate';

/** Returns a function that opens Export for a stored deck. A free user sees the Paywall first. */
export function useStartExport(): (deckId: string, format: ExportFormat) => void {
  const navigation = useNavigation();
  const requirePro = useProGate();

  return useCallback(
    (deckId, format) => requirePro(format, () => navigation.navigate('Export', { deckId, format })),
    [navigation, requirePro]
  );
}
