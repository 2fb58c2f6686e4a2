import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../mobile');

/** Runs the Expo CLI offline, with a release configuration. Rejects with its output on failure. */
export async function runExpo(
  projectDirectory: string,
  expoArguments: string[],
  relayUrl = 'https://relay.example',
): Promise<void> {
  await promisify(execFile)('npx', ['expo', ...expoArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      RELAY_URL: relayUrl,
    },
  });
}

/** Returns the path of the exported bundle file whose name ends with `extension`. */
export async function findBundleFile(
  outputDirectory: string,
  platform: string,
  extension: string,
): Promise<string> {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = (await readdir(directory)).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`${directory} has no ${extension} file`);
  return path.join(directory, fileName);
}
