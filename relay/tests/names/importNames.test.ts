import { describe, expect, test } from 'vitest';

import { importNames } from '../../src/names/importNames';
import { readNamesFile } from '../../src/names/readNamesFile';
import { buildFeedStation, STATION_ID } from '../support/feedFixtures';
import { createTestRelay, writeTemporaryFile } from '../support/testRelay';

const HEADER = 'ref:FR:prix-carburants,brand,name,operator,branch';
const CSV = `${HEADER}\n${STATION_ID},Total,Relais de l'Étang,,\n`;
const EXPECTED_LABELS = { brand: 'TotalEnergies', name: "Relais de l'Étang" };

async function readNames(content: string | Buffer) {
  return readNamesFile(await writeTemporaryFile(content));
}

describe('file', () => {
  test.each([
    ['semicolons', CSV.replaceAll(',', ';')],
    ['a byte order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
    ['a title above the header', `Stations\n\n${CSV}`],
    ['an upper-case header', CSV.replace(HEADER, HEADER.toUpperCase())],
    ['empty rows', `${CSV},,,,\n\n`],
  ])('reads a file with %s', async (_, content) => {
    expect((await readNames(content)).names).toEqual([
      { stationId: STATION_ID, ...EXPECTED_LABELS },
    ]);
  });

  test('skips and counts a row without an id', async () => {
    expect((await readNames(`${CSV},Esso,,,`)).skippedRowCount).toBe(1);
  });

  test('lists an invalid id', async () => {
    expect((await readNames(`${CSV}n/a,Esso,,,`)).invalidIds).toEqual(['n/a']);
  });

  test('keeps the most complete row of a station', async () => {
    const { names } = await readNames(`${CSV}${STATION_ID},,Garage Roy,,`);
    expect(names).toMatchObject([EXPECTED_LABELS]);
  });

  test('reads several ids in a cell, without their leading zero', async () => {
    const { names } = await readNames(`${HEADER}\n05100009;5100010,Esso,,,`);
    expect(names.map(({ stationId }) => stationId)).toEqual(['5100009', '5100010']);
  });

  test.each([
    ['id,brand,name\n1,Esso,', 'no ref:FR:prix-carburants column'],
    ['ref:FR:prix-carburants,name\n1,Esso', 'no brand column'],
    [HEADER, 'no row has'],
    [`${HEADER}\n3.5E+07,Esso,,,`, 'must be digits only, received 3.5E+07'],
    [Buffer.from(CSV, 'latin1'), 'not UTF-8'],
  ])('rejects a bad file with a message (%#)', async (content, expectedMessage) => {
    await expect(readNames(content)).rejects.toThrow(expectedMessage);
  });
});

describe('snapshot', () => {
  test('labels a station that is already listed', async () => {
    const relay = await createTestRelay();
    await relay.poll([buildFeedStation()]);
    await importNames(relay.database, await writeTemporaryFile(CSV));
    await relay.refreshSnapshot();
    expect(await relay.getStation()).toMatchObject(EXPECTED_LABELS);
  });

  test('labels a station that is listed later, through further polls', async () => {
    const relay = await createTestRelay();
    await importNames(relay.database, await writeTemporaryFile(CSV));
    await relay.poll([buildFeedStation()]);
    await relay.poll([buildFeedStation({ address: 'RN 7' })]);
    expect(await relay.getStation()).toMatchObject(EXPECTED_LABELS);
  });

  test('keeps the labels of a station that a later file omits', async () => {
    const relay = await createTestRelay();
    await importNames(relay.database, await writeTemporaryFile(CSV));
    await importNames(relay.database, await writeTemporaryFile(`${HEADER}\n1,Esso,,,`));
    await relay.poll([buildFeedStation()]);
    expect(await relay.getStation()).toMatchObject(EXPECTED_LABELS);
  });
});
