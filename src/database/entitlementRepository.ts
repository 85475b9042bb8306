import type { Entitlement } from '@/deck/entitlement';

import type { Database } from './database';
import { buildUpsert } from './upsert';

const ENTITLEMENT_COLUMNS = [
  'isPro',
  'productId',
  'expiresAt',
  'willRenew',
  'purchaseProof',
  'lastVerifiedAt',
] as const;

export class EntitlementRepository {
  constructor(private readonly database: Database) {}

  /** Returns null until the store has answered once. */
  async loadEntitlement(): Promise<Entitlement | null> {
    const [row] = await this.database.queryRows<Entitlement>(
      `SELECT ${ENTITLEMENT_COLUMNS.join()} FROM entitlement`
    );
    return row ? { ...row, isPro: Boolean(row.isPro), willRenew: Boolean(row.willRenew) } : null;
  }

  saveEntitlement(entitlement: Entitlement): Promise<void> {
    return this.database.runTransaction(
      buildUpsert('entitlement', ['id', ...ENTITLEMENT_COLUMNS], [{ ...entitlement, id: 1 }])
    );
  }
}
