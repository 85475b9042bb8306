import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { TitleBar } from '@/components/ui/TitleBar';
import { colors, radii, SCREEN_MARGIN } from '@/theme';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { DevEnvironment } from '../devEnvironment';
import { BILLING_STATE_LABELS } from '../FakeBilling';
import { GENERATION_FAULT_LABELS } from '../generationFaults';
import { OptionGroup } from './OptionGroup';
import { ReminderControls } from './ReminderControls';
import { FakeReminders } from '../FakeReminders';

interface Props {
  environment: DevEnvironment;
  onResetInstall: () => Promise<void>;
}

/** Controls for the stand-ins, behind a handle on the right edge of the screen. */
export function DevPanel({ environment, onResetInstall }: Props): ReactElement {
  const { billing, faultStore } = environment;
  const { reminders } = environment.services;
  const [isOpen, setIsOpen] = useState(false);
  const billingState = useStore(billing.stateStore);
  const fault = useStore(faultStore);

  const closePanel = (): void => setIsOpen(false);

  async function resetInstall(): Promise<void> {
    if (reminders instanceof FakeReminders) {
      reminders.stateStore.setState(reminders.stateStore.getInitialState());
    }
    await onResetInstall();
    closePanel();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}>
        <View style={styles.handleBar} />
      </Pressable>
      <Modal
        visible={isOpen}
        statusBarTranslucent
        aria-label="Dev panel"
        onRequestClose={closePanel}>
        <Screen>
          <TitleBar prefix="Dev" emphasis="panel">
            <TextButton label="Done" onPress={closePanel} />
          </TitleBar>
          <ScrollView contentContainerStyle={styles.content}>
            <OptionGroup
              title="Billing"
              labels={BILLING_STATE_LABELS}
              selectedValue={billingState}
              onSelect={(state) => billing.stateStore.setState(state)}
            />
            <OptionGroup
              title="Generation"
              labels={GENERATION_FAULT_LABELS}
              selectedValue={fault}
              onSelect={(selectedFault) => faultStore.setState(selectedFault)}
            />
            {reminders instanceof FakeReminders && <ReminderControls reminders={reminders} />}
            <Button variant="danger" label="Reset install" onPress={resetInstall} />
          </ScrollView>
        </Screen>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '38%',
    right: 0,
    width: SCREEN_MARGIN,
    alignItems: 'center',
    paddingVertical: 16,
  },
  handleBar: { width: 4, height: 36, borderRadius: radii.pill, backgroundColor: colors.skeleton },
  content: { gap: 20, padding: SCREEN_MARGIN },
});
