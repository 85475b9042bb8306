import type { Database } from './database';
import { buildUpsert } from './upsert';

export interface UsageCounter {
  /** The local calendar day, as YYYY-MM-DD. */
  date: string;
  generationsUsed: number;
}

export class UsageRepository {
  constructor(private readonly database: Database) {}

  async loadCounter(date: string): Promise<UsageCounter> {
    const [counter] = await this.database.queryRows<UsageCounter>(
      'SELECT date, generationsUsed FROM usageCounters WHERE date = ?',
      date
    );
    return counter ?? { date, generationsUsed: 0 };
  }

  saveCounter(counter: UsageCounter): Promise<void> {
    return this.database.runTransaction(
      buildUpsert('usageCounters', ['date', 'generationsUsed'], [counter])
    );
  }
}
