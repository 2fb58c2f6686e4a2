import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Makes `className` yield the styles of a phone in this test file. By default, Jest ignores it. */
export function enableNativeStyles() {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  setupAllComponents();
  beforeEach(() => registerCSS(css, { inlineRem: 16 }));
}
