import { once } from 'node:events';
import { createServer } from 'node:http';

import { createRelayClient } from '@centilitre/mobile/src/api/relayClient';
import { expect, onTestFinished, test } from 'vitest';

/** Answers successive requests with `responses`; a null one drops the connection. */
async function startServer(responses) {
  const requestUrls = [];
  const server = createServer((request, response) => {
    const next = responses[Math.min(requestUrls.push(request.url), responses.length) - 1];
    if (next === null) request.destroy();
    else response.writeHead(next.status, { 'content-type': 'application/json' }).end(next.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { requestUrls, client: createRelayClient(`http://127.0.0.1:${server.address().port}`) };
}

test('the snapshot arrives as unparsed text', async () => {
  const { client } = await startServer([{ status: 200, body: '{ "version": "a" }' }]);
  expect(await client.fetchSnapshot(null)).toBe('{ "version": "a" }');
});

test('since is sent only when a version is cached', async () => {
  const { client, requestUrls } = await startServer([{ status: 200, body: '{}' }]);
  await client.fetchSnapshot(null);
  await client.fetchSnapshot('a&b');
  expect(requestUrls).toEqual(['/snapshot', '/snapshot?since=a%26b']);
});

test('a read is retried after a server error and a dropped connection', async () => {
  const { client } = await startServer([
    { status: 502 },
    null,
    { status: 200, body: '{"averages":[]}' },
  ]);
  expect(await client.fetchStats({ days: 30 })).toEqual({ averages: [] });
});

test('a rate-limited read is not retried', async () => {
  const { client, requestUrls } = await startServer([{ status: 429 }]);
  await expect(client.fetchSnapshot(null)).rejects.toMatchObject({ status: 429 });
  expect(requestUrls).toHaveLength(1);
});

test('a write is sent once', async () => {
  const { client, requestUrls } = await startServer([{ status: 503 }]);
  await expect(client.sendReport({})).rejects.toMatchObject({ isTransient: true });
  expect(requestUrls).toHaveLength(1);
});

test('a refusal carries the status and code of the relay', async () => {
  const body = '{"code":"duplicate_report","message":"already reported"}';
  const { client } = await startServer([{ status: 409, body }]);
  await expect(client.sendReport({})).rejects.toMatchObject({
    status: 409,
    code: 'duplicate_report',
    isTransient: false,
  });
});

test('a failure without a response has no status', async () => {
  const { client } = await startServer([null]);
  await expect(client.deleteSubscription('id')).rejects.toMatchObject({ status: null });
});
