import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

const READY_CHECK_INTERVAL_MS = 500;

interface ExpoOptions {
  projectDirectory: URL;
  port: number;
  flags: string[];
  environment: Record<string, string>;
}

interface ExpoProcess {
  /** Resolves with the exit code, or the name of the signal that ended Expo. */
  exit: Promise<number | string>;
  /** Resolves with false when Expo exits before it answers. */
  waitUntilReady: () => Promise<boolean>;
  stop: () => Promise<void>;
}

export function startExpo({
  projectDirectory,
  port,
  flags,
  environment,
}: ExpoOptions): ExpoProcess {
  const cliPath = createRequire(projectDirectory).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [cliPath, 'start', '--port', String(port), ...flags], {
    cwd: projectDirectory,
    stdio: 'inherit',
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
  const exit = once(child, 'exit').then(
    ([exitCode, signal]) => (exitCode ?? signal) as number | string,
  );
  // Expo must not outlive a launcher that crashes.
  process.once('exit', () => child.kill());

  function isAnswering(): Promise<boolean> {
    return fetch(`http://127.0.0.1:${port}/status`).then(
      (response) => response.ok,
      () => false,
    );
  }

  return {
    exit,
    async waitUntilReady() {
      while (child.exitCode === null && child.signalCode === null) {
        if (await isAnswering()) return true;
        await sleep(READY_CHECK_INTERVAL_MS);
      }
      return false;
    },
    async stop() {
      child.kill();
      await exit;
    },
  };
}
