import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { TextButton } from '@/components/ui/TextButton';
import { useSaveStore } from '@/hooks/editor/useEditorStores';
import { useExitGuard } from '@/hooks/editor/useExitGuard';
import { SCREEN_MARGIN } from '@/theme';

/** Reports a failed write, and asks before the editor closes with its changes unsaved. */
export function SaveFailure(): ReactElement {
  const { status, saveChanges } = useSaveStore((state) => state);
  const { isExitBlocked, confirmExit, cancelExit } = useExitGuard();

  return (
    <>
      {status === 'failed' && (
        <View style={styles.banner}>
          <Banner
            icon={CircleAlert}
            tone="danger"
            message="Your changes couldn't be saved. Your phone may be out of storage.">
            <TextButton label="Retry" onPress={saveChanges} />
          </Banner>
        </View>
      )}
      {isExitBlocked && (
        <Dialog
          icon={CircleAlert}
          tone="danger"
          title="Leave without saving?"
          message="Your latest changes couldn't be saved. If you leave now, they will be lost."
          confirmLabel="Leave"
          cancelLabel="Stay"
          onConfirm={confirmExit}
          onCancel={cancelExit}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6 },
});
