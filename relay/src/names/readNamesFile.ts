import { readFile } from 'node:fs/promises';

import { stationIdSchema } from '@centilitre/domain';
import { parse } from 'csv-parse/sync';

import type { StationName } from './nameStore';
import { resolveStationLabels, type StationLabels } from './stationLabels';

const ID_COLUMN = 'ref:FR:prix-carburants';
const LABEL_COLUMNS = ['brand', 'name'];
const DELIMITERS = [',', ';', '\t'];

export interface NamesFile {
  names: StationName[];
  skippedRowCount: number;
  /** The non-empty id cells of skipped rows that hold no station id. */
  invalidIds: string[];
}

async function readUtf8File(filePath: string): Promise<string> {
  const bytes = await readFile(filePath);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${filePath} is not UTF-8 text; decompress it, or save it as CSV in UTF-8`);
  }
}

function normalizeColumnName(name: string): string {
  return name.trim().toLowerCase();
}

/** Returns the rows below the header, which is the first line that names the id column. */
function parseRows(text: string): Partial<Record<string, string>>[] {
  const headerMatch = new RegExp(`^.*${ID_COLUMN}.*$`, 'im').exec(text);
  if (!headerMatch) throw new Error(`the file has no ${ID_COLUMN} column`);

  return parse(text.slice(headerMatch.index), {
    delimiter: DELIMITERS.find((delimiter) => headerMatch[0].includes(delimiter)),
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count_less: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    skip_empty_lines: true,
    trim: true,
    columns(header: string[]) {
      const columnNames = header.map(normalizeColumnName);
      const missingName = LABEL_COLUMNS.find((name) => !columnNames.includes(name));
      if (missingName) throw new Error(`the file has no ${missingName} column`);
      return columnNames;
    },
  });
}

/** OpenStreetMap separates several values with `;`. The feed publishes no leading zero. */
function parseStationIds(text: string): string[] {
  return text
    .split(';')
    .map((id) => id.replace(/\s/g, '').replace(/^0+|\.0+$/g, ''))
    .filter((id) => stationIdSchema.safeParse(id).success);
}

function scoreLabels({ brand, name }: StationLabels): number {
  return (brand === null ? 0 : 2) + (name === null ? 0 : 1);
}

/** Of several rows for one station, keeps the most complete. */
export async function readNamesFile(filePath: string): Promise<NamesFile> {
  const namesById = new Map<string, StationName>();
  const invalidIds: string[] = [];
  let skippedRowCount = 0;

  for (const row of parseRows(await readUtf8File(filePath))) {
    const { brand = '', name = '', operator = '' } = row;
    const labels = resolveStationLabels({ brand, name, operator });
    const idText = row[normalizeColumnName(ID_COLUMN)] ?? '';
    const stationIds = parseStationIds(idText);
    if (idText !== '' && stationIds.length === 0) invalidIds.push(idText);
    if (stationIds.length === 0 || scoreLabels(labels) === 0) {
      skippedRowCount++;
      continue;
    }
    for (const stationId of stationIds) {
      const previous = namesById.get(stationId);
      if (!previous || scoreLabels(labels) > scoreLabels(previous)) {
        namesById.set(stationId, { stationId, ...labels });
      }
    }
  }
  if (namesById.size === 0) {
    throw new Error(
      invalidIds.length > 0
        ? `${ID_COLUMN} must be digits only, received ${invalidIds[0]}`
        : `no row has both a ${ID_COLUMN} and a label`,
    );
  }
  return { names: [...namesById.values()], skippedRowCount, invalidIds };
}
