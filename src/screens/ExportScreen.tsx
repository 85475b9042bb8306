import FileX from 'lucide-react-native/icons/file-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExportSummary } from '@/components/export/ExportSummary';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { TitleBar } from '@/components/ui/TitleBar';
import { FORMAT_LABELS } from '@/constants/labels';
import { useDeckExport } from '@/hooks/useDeckExport';
import type { RootScreenProps } from '@/navigation/routes';

export function ExportScreen({ navigation, route }: RootScreenProps<'Export'>): ReactElement {
  const { deckDocument, format, phase, canSaveToDevice, startExport, shareFile, saveToDevice } =
    useDeckExport(route.params.deckId, route.params.format);
  const otherFormat = format === 'pptx' ? 'pdf' : 'pptx';

  return (
    <Screen>
      <TitleBar prefix="Export" emphasis="slides">
        <IconButton icon={X} label="Close" onPress={navigation.goBack} />
      </TitleBar>
      {phase.status === 'failed' ? (
        <>
          <StatusMessage
            icon={FileX}
            tone="danger"
            title="Export failed"
            message="Your deck is safe. Check that your phone has some free storage, then try again."
          />
          <ActionBar>
            <Button label="Retry" icon={RefreshCw} onPress={() => startExport(format)} />
          </ActionBar>
        </>
      ) : (
        <ExportSummary
          deckDocument={deckDocument}
          format={format}
          completedSlideCount={phase.status === 'preparing' ? phase.completedSlideCount : null}
        />
      )}
      {phase.status === 'ready' && (
        <ActionBar>
          <Button label="Share again" icon={Share} onPress={() => shareFile(phase.file)} />
          <View style={styles.secondaryActions}>
            {canSaveToDevice && (
              <Button
                variant="secondary"
                label="Save to device"
                style={styles.secondaryAction}
                onPress={() => saveToDevice(phase.file)}
              />
            )}
            <Button
              variant="secondary"
              label={`Share as ${FORMAT_LABELS[otherFormat]}`}
              style={styles.secondaryAction}
              onPress={() => startExport(otherFormat)}
            />
          </View>
        </ActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: 'row', gap: 10 },
  secondaryAction: { flex: 1 },
});
