import type { ReminderPermission, ReminderService } from '@/services/reminders';
import { createStore } from 'zustand';

interface FakeRemindersState {
  permission: ReminderPermission;
  pendingReminders: { id: string; at: Date }[];
}

/** Keeps scheduled reminders in memory, and grants permission when it is first requested. */
export class FakeReminders implements ReminderService {
  readonly stateStore = createStore<FakeRemindersState>(() => ({
    permission: 'undetermined',
    pendingReminders: [],
  }));

  private scheduledCount = 0;

  async schedule(at: Date): Promise<string> {
    this.scheduledCount += 1;
    const id = `reminder-${this.scheduledCount}`;
    this.stateStore.setState((state) => ({
      pendingReminders: [...state.pendingReminders, { id, at }],
    }));
    return id;
  }

  async cancel(id: string): Promise<void> {
    this.stateStore.setState((state) => ({
      pendingReminders: state.pendingReminders.filter((reminder) => reminder.id !== id),
    }));
  }

  async permission(): Promise<ReminderPermission> {
    return this.stateStore.getState().permission;
  }

  async requestPermission(): Promise<void> {
    if ((await this.permission()) === 'undetermined') {
      this.stateStore.setState({ permission: 'granted' });
    }
  }
}
