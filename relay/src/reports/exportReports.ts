import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { formatPrice, toEuros, toParisTime } from '@centilitre/domain';
import { stringify } from 'csv-stringify';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import type { ReportTables } from './tables';

type StoredReport = ReportTables['report'];

const PAGE_SIZE = 5000;

const COLUMN_NAMES = [
  'id',
  'station_id',
  'type',
  'fuel',
  'observed_price',
  'note',
  'created_at_paris',
  'received_at_paris',
];

/** A spreadsheet converts such text to a number or a date, even between quotes. */
const NUMERIC_TEXT_PATTERN = /^\s*[\d(.,][\d\s.,:/()%€eE+-]*$/;

function formatInstant(instant: Date): string {
  const { date, time } = toParisTime(instant.getTime());
  return `${date} ${time}`;
}

function formatRow(report: StoredReport): (string | null)[] {
  const { id, stationId, type, fuel, observedPriceMilli, note } = report;
  return [
    id,
    stationId,
    type,
    fuel,
    observedPriceMilli === null ? null : formatPrice(toEuros(observedPriceMilli), 'fr'),
    note !== null && NUMERIC_TEXT_PATTERN.test(note) ? `'${note}` : note,
    formatInstant(report.createdAt),
    formatInstant(report.receivedAt),
  ];
}

async function* readRows(database: Database): AsyncGenerator<(string | null)[]> {
  let lastReport: StoredReport | undefined;
  do {
    let query = database.sql.selectFrom('report').selectAll();
    if (lastReport) {
      const { receivedAt, id } = lastReport;
      query = query.where(sql<boolean>`(received_at, id) > (${receivedAt}, ${id})`);
    }
    const reports = await query.orderBy('receivedAt').orderBy('id').limit(PAGE_SIZE).execute();
    yield* reports.map(formatRow);
    lastReport = reports.at(-1);
  } while (lastReport);
}

/** Writes every report, oldest first, in the CSV dialect of French spreadsheets. */
export async function exportReports(database: Database, output: Writable): Promise<void> {
  const csv = stringify({
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    header: true,
    columns: COLUMN_NAMES,
    escape_formulas: true,
    // The library quotes only the record delimiter itself, not a lone line feed.
    quoted_match: /[\r\n]/,
  });
  await pipeline(readRows(database), csv, output);
}
