import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

export function waitUntil(isMet: () => unknown) {
  return vi.waitUntil(isMet, { timeout: 50_000 });
}

/** Runs in this directory, so that a developer's `.env` is not loaded. */
export function spawnScript(
  scriptName: string,
  environment: Record<string, string>,
  ...operands: string[]
) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', `../../src/${scriptName}`, ...operands],
    { cwd: import.meta.dirname, env: { PGPASSWORD: process.env.PGPASSWORD, ...environment } },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exitCode = once(child, 'close').then(([code]) => code);

  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
  }
  async function kill() {
    sendSignal('SIGKILL');
    await exitCode;
  }
  onTestFinished(kill);

  return {
    exitCode,
    sendSignal,
    kill,
    /** Standard output and standard error. */
    getOutput: () => output,
    waitForOutput: (text: string) => waitUntil(() => output.includes(text)),
  };
}

/** Starts the production relay, which polls only when `environment` has a `FEED_BASE_URL`. */
export async function startRelayProcess(databaseUrl: string, environment = {}) {
  const relay = spawnScript('main.ts', {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    POLLING_ENABLED: String('FEED_BASE_URL' in environment),
    FEED_TIMEOUT_SECONDS: '60',
    ...environment,
  });
  await relay.waitForOutput('relay listening');
  const [, url] = /"address":"(.+?)"/.exec(relay.getOutput());

  const request = (path: string, options?: RequestInit) => fetch(url + path, options);
  return {
    ...relay,
    request,
    getJson: async (path: string) => (await request(path)).json(),
    post: (path: string, body: unknown, headers = {}) =>
      request(path, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(body),
      }),
    /** Resolves when the relay has begun to stop. */
    async beginStop() {
      relay.sendSignal('SIGTERM');
      await relay.waitForOutput('relay stopping');
    },
  };
}
