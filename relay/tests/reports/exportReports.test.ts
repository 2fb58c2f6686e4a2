import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { exportReports } from '../../src/reports/exportReports';
import { createTestRelay } from '../support/testRelay';
import { postReport } from './reportFixtures';

const HEADER =
  '\ufeffid;station_id;type;fuel;observed_price;note;created_at_paris;received_at_paris\r\n';

async function exportCsv(relay) {
  const output = new PassThrough();
  const [bytes] = await Promise.all([buffer(output), exportReports(relay.database, output)]);
  return bytes.toString();
}

function parseRows(csv) {
  return parse(csv, { bom: true, delimiter: ';', columns: true, record_delimiter: ['\r\n', '\n'] });
}

async function exportNote(note) {
  const relay = await createTestRelay();
  await postReport(relay, { type: 'other', note });
  return parseRows(await exportCsv(relay))[0].note;
}

test('writes a BOM, semicolons, a decimal comma and Paris times', async () => {
  const relay = await createTestRelay();
  const id = '0c9e1a52-6f0d-4c1e-8a55-2b7f3d9c4e10';
  await postReport(relay, { id, observedPrice: 1.789 });

  expect(await exportCsv(relay)).toBe(
    `${HEADER}${id};35000001;wrong_price;diesel;1,789;;2026-10-14 12:00;2026-10-14 14:00\r\n`,
  );
});

test('writes the header when there is no report', async () => {
  expect(await exportCsv(await createTestRelay())).toBe(HEADER);
});

test.for(['Pompe n°2 fermée à 18 h ⛽😕', 'a;b "c"', 'ligne 1\nligne 2', '2 pompes en panne'])(
  'exports the note %j unchanged',
  async (note) => {
    expect(await exportNote(note)).toBe(note);
  },
);

test.for(['=1+1', '@SUM(A1)', '- fermée', '12/03', '0123'])(
  'prefixes the note %j so that a spreadsheet keeps it as text',
  async (note) => {
    expect(await exportNote(note)).toBe(`'${note}`);
  },
);

test('exports each report once across pages', async () => {
  const relay = await createTestRelay();
  await sql`
    insert into report (id, station_id, type, created_at, received_at)
    select gen_random_uuid(), '1', 'closed', '2026-10-14', '2026-10-14'
    from generate_series(1, 5001)
  `.execute(relay.database.sql);

  const rows = parseRows(await exportCsv(relay));

  expect(rows).toHaveLength(5001);
  expect(new Set(rows.map((row) => row.id)).size).toBe(5001);
});
