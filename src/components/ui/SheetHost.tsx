import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSheetStore } from '@/hooks/useAppContainer';

interface Props {
  children: ReactNode;
}

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: Props): ReactElement {
  const isCovered = useSheetStore((state) => state.visibleSheetCount > 0);

  return (
    <BottomSheetModalProvider>
      <View collapsable={false} aria-hidden={isCovered} style={styles.content}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
