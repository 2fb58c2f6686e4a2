import { onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../database/localDatabases';

/** Returns the URL of an empty database that lasts for the current test. */
export async function createTestDatabase() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return database.url;
}
