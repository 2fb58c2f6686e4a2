import { createTemporaryDatabase } from '../../dev/database/localDatabases';
import { createDevServer } from '../../dev/server/createDevServer';

/** Starts a dev server on generated data, unless NATIONAL_RELAY_URL names one that is running. */
export default async function serveNationalRelay() {
  if (process.env.NATIONAL_RELAY_URL) return undefined;

  const database = await createTemporaryDatabase();
  const server = await createDevServer({
    databaseUrl: database.url,
    feed: 'generated',
    host: '127.0.0.1',
    port: 0,
  });
  process.env.NATIONAL_RELAY_URL = server.url;
  return async () => {
    await server.stop();
    await database.drop();
  };
}
