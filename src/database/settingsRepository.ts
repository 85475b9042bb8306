import type { LanguageCode } from '@/deck/languages';
import type { DeckStyle } from '@/deck/types';

import type { Database } from './database';
import { buildUpsert } from './upsert';

export interface Settings {
  installId: string;
  reminderEnabled: boolean;
  /** ISO 8601 timestamp. */
  lastOpenedAt: string;
  defaultStyle: DeckStyle;
  defaultLanguage: LanguageCode;
  scheduledReminderId: string | null;
}

const SETTINGS_COLUMNS = [
  'installId',
  'reminderEnabled',
  'lastOpenedAt',
  'defaultStyle',
  'defaultLanguage',
  'scheduledReminderId',
] as const;

export class SettingsRepository {
  constructor(private readonly database: Database) {}

  /** Returns null on the first launch. */
  async loadSettings(): Promise<Settings | null> {
    const [row] = await this.database.queryRows<Settings>(
      `SELECT ${SETTINGS_COLUMNS.join()} FROM settings`
    );
    return row ? { ...row, reminderEnabled: Boolean(row.reminderEnabled) } : null;
  }

  saveSettings(settings: Settings): Promise<void> {
    return this.database.runTransaction(buildUpsert('settings', SETTINGS_COLUMNS, [settings]));
  }
}
