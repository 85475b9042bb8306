import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { playSelectionHaptic } from '@/services/haptics';
import { REMINDER_DELAY_DAYS } from '@/store/reminderStore';
import { colors } from '@/theme';

import { SwitchIndicator } from './SwitchIndicator';

interface Props {
  isEnabled: boolean;
  isPermissionDenied: boolean;
  onChange: (isEnabled: boolean) => void;
}

/** The whole row is the control, because a switch alone is under 44 points high. */
export function ReminderRow({ isEnabled, isPermissionDenied, onChange }: Props): ReactElement {
  const description = isPermissionDenied
    ? 'Notifications off in system settings.'
    : `One nudge after ${REMINDER_DELAY_DAYS} days away`;

  function toggleReminder(): void {
    playSelectionHaptic();
    onChange(!isEnabled);
  }

  return (
    <Pressable
      role="switch"
      aria-label="Reminder"
      aria-checked={isEnabled}
      accessibilityHint={description}
      onPress={toggleReminder}
      style={({ pressed }) => pressed && styles.pressed}>
      <ListRow
        icon={isPermissionDenied ? BellOff : Bell}
        label="Reminder"
        description={description}>
        <SwitchIndicator isOn={isEnabled} />
      </ListRow>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.pressedOverlay },
});
