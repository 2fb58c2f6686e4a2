import path from 'node:path';

import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({
  cwd: path.join(import.meta.dirname, '..'),
  overrideConfig: typescript.configs.disableTypeChecked,
});

test.each([
  ['mobile/src/a.ts', "import '../../dev/fakePush';", 'no-restricted-imports'],
  ['mobile/src/a.ts', "import '@centilitre/relay/clock';", 'no-restricted-imports'],
  ['relay/src/a.ts', "import '../../dev/feed/feedFile';", 'no-restricted-imports'],
  ['domain/src/a.ts', "import 'node:fs';", 'no-restricted-imports'],
  ['mobile/src/a.ts', 'Location.reverseGeocodeAsync(point);', 'no-restricted-syntax'],
  ['mobile/src/a.ts', 'Notifications.getExpoPushTokenAsync();', 'no-restricted-syntax'],
  ['mobile/src/a.ts', 'stations.values().map(String);', 'no-restricted-syntax'],
  ['domain/src/a.ts', 'prices.toSorted();', 'no-restricted-properties'],
  ['mobile/src/a.ts', 'crypto.randomUUID();', 'no-restricted-globals'],
  ['mobile/src/a.tsx', '<View className="bg-red-500" />;', 'tailwindcss/no-custom-classname'],
])('lint rejects in %s: %s', async (filePath, code, expectedRuleId) => {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  expect(messages.map((message) => message.ruleId)).toContain(expectedRuleId);
});
