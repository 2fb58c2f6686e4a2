import { createTemporaryDatabase } from '../../dev/database/localDatabases';
import { buildFeedZip } from '../../dev/feed/feedFile';
import { FIXTURE_NOW } from '../../dev/fixtures/stations';
import { createDevServer } from '../../dev/server/createDevServer';

/** Starts the dev server on a new empty database, with its clock at `FIXTURE_NOW`. */
export async function startTestRelay() {
  const database = await createTemporaryDatabase();
  const server = await createDevServer({
    databaseUrl: database.url,
    feed: 'none',
    host: '127.0.0.1',
    port: 0,
    now: FIXTURE_NOW,
  });

  async function post(route, contentType, body) {
    const headers = { 'content-type': contentType };
    const response = await fetch(server.url + route, { method: 'POST', headers, body });
    if (!response.ok) throw new Error(`POST ${route}: ${response.status} ${await response.text()}`);
  }

  return {
    url: server.url,
    databaseUrl: database.url,
    now: FIXTURE_NOW,
    publishFeed: async (stations) =>
      post('/dev/feed', 'application/zip', await buildFeedZip(stations)),
    publishDailyFile: async (stations) =>
      post('/dev/daily', 'application/zip', await buildFeedZip(stations, 'daily')),
    /** Calls a control route, such as `/dev/price`. */
    control: (route, body) => post(route, 'application/json', JSON.stringify(body)),
    listPushes: async () => (await fetch(`${server.url}/dev/pushes`)).json(),
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
