import type { SqlConnection } from './connection';

/** Entry `n` upgrades the schema from version `n` to `n + 1`. A released entry never changes. */
const MIGRATIONS = [
  `
  CREATE TABLE decks (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    searchKey TEXT NOT NULL,
    topic TEXT NOT NULL,
    language TEXT NOT NULL,
    style TEXT NOT NULL,
    accentHex TEXT NOT NULL,
    length TEXT NOT NULL,
    status TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    generationCount INTEGER NOT NULL,
    slideCount INTEGER NOT NULL
  );
  CREATE INDEX decksByUpdatedAt ON decks (updatedAt, id);

  CREATE TABLE slides (
    id TEXT PRIMARY KEY NOT NULL,
    deckId TEXT NOT NULL REFERENCES decks (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    layout TEXT NOT NULL,
    heading TEXT NOT NULL,
    subheading TEXT,
    points TEXT NOT NULL,
    statValue TEXT,
    statLabel TEXT,
    quoteText TEXT,
    quoteAuthor TEXT,
    photoUri TEXT,
    photoKeyword TEXT,
    speakerNotes TEXT,
    uncheckedClaims TEXT NOT NULL
  );
  CREATE INDEX slidesByDeck ON slides (deckId, position);
  CREATE INDEX slidesByPhotoUri ON slides (photoUri) WHERE photoUri IS NOT NULL;

  CREATE TABLE settings (
    installId TEXT PRIMARY KEY NOT NULL,
    reminderEnabled INTEGER NOT NULL,
    lastOpenedAt TEXT NOT NULL,
    defaultStyle TEXT NOT NULL,
    defaultLanguage TEXT NOT NULL,
    scheduledReminderId TEXT,
    pendingPhotoSlideId TEXT
  );

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    isPro INTEGER NOT NULL,
    productId TEXT,
    expiresAt TEXT,
    willRenew INTEGER NOT NULL,
    purchaseProof TEXT,
    lastVerifiedAt TEXT NOT NULL
  );

  CREATE TABLE usageCounters (
    date TEXT PRIMARY KEY NOT NULL,
    generationsUsed INTEGER NOT NULL
  );
  `,
];

/** Applies each pending migration and its version number in one transaction. */
export async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    []
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database schema version ${storedVersion} is newer than supported version ${MIGRATIONS.length}`
    );
  }

  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`)
    );
  }
}
