import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/preview');

/** Builds and serves the browser preview, unless PREVIEW_URL names one that is running. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;

  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = createServer(sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
