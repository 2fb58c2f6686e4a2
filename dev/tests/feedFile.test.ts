import { expect, test } from 'vitest';

import { unzipFeedXml } from '../feed/editFeedXml';
import { buildFeedXml, buildFeedZip } from '../feed/feedFile';
import { buildFeedStation } from './support/testServer';

test('keeps ISO-8859-1 letters and writes other symbols as references', async () => {
  const zipBytes = await buildFeedZip([buildFeedStation({ address: 'Pré & Cœur' })]);

  expect(await unzipFeedXml(zipBytes)).toContain('<adresse>Pré &#38; C&#339;ur</adresse>');
});

test.each([
  ['instant', '2026-07-01 14:00:00'],
  ['daily', '2026-07-01T14:00:00'],
])('the %s variant writes an instant as the Paris time %s', (variant, expectedText) => {
  const prices = [{ fuel: 'e10', price: 1.7, updatedAt: Date.parse('2026-07-01T12:00:00Z') }];

  expect(buildFeedXml([buildFeedStation({ prices })], variant)).toContain(
    `<prix nom="E10" id="5" maj="${expectedText}" valeur="1.700"/>`,
  );
});

test('the instant variant omits closures', () => {
  const station = buildFeedStation({ closures: [{ type: 'T', start: '2026-10-01T00:00:00' }] });

  expect(buildFeedXml([station])).not.toContain('<fermeture');
});
