import { AppText } from '@/components/ui/AppText';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { ReminderPermission } from '@/services/reminders';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { FakeReminders } from '../FakeReminders';
import { OptionGroup } from './OptionGroup';

const PERMISSION_LABELS: Record<ReminderPermission, string> = {
  undetermined: 'Not asked',
  granted: 'Granted',
  denied: 'Denied',
};

interface Props {
  reminders: FakeReminders;
}

export function ReminderControls({ reminders }: Props): ReactElement {
  const { permission, pendingReminders } = useStore(reminders.stateStore);

  return (
    <>
      <View>
        <OptionGroup
          title="Notification permission"
          labels={PERMISSION_LABELS}
          selectedValue={permission}
          onSelect={(value) => reminders.stateStore.setState({ permission: value })}
        />
        <AppText variant="caption" color="secondaryText">
          The app reads it on return to the foreground, and when the toggle changes.
        </AppText>
      </View>
      <View style={styles.section}>
        <SectionLabel label="Pending reminders" />
        <View role="list" aria-label="Pending reminders">
          {pendingReminders.map(({ id, at }) => (
            <AppText key={id} role="listitem">
              {dayjs(at).format('D MMMM YYYY, HH:mm')}
            </AppText>
          ))}
        </View>
        {pendingReminders.length === 0 && <AppText color="secondaryText">None</AppText>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
});
