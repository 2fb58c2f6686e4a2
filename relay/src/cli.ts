import path from 'node:path';

import { systemClock } from './clock';
import { loadConfig, loadEnvironment } from './config';
import { connectDatabase, type Database } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { describeError } from './describeError';
import { importHistory } from './history/importHistory';
import { importNames } from './names/importNames';
import { exportReports } from './reports/exportReports';

const USAGE = `Usage: npm run --silent relay:cli -- <command>

  import-names FILE     Load station names and brands from the OpenStreetMap CSV
  import-history FILE   Load history and national averages from an official annual ZIP
  export-reports        Write the users' reports to standard output, as CSV`;

const PROGRESS_STEP_PERCENT = 10;

type Command = (database: Database) => Promise<unknown>;

async function runNameImport(database: Database, filePath: string): Promise<void> {
  const { nameCount, skippedRowCount, invalidIds, changedStationCount } = await importNames(
    database,
    filePath,
  );
  for (const id of invalidIds)
    console.error(`Skipped the row with the invalid id ${JSON.stringify(id)}.`);
  console.log(
    `Imported names for ${nameCount} stations (${changedStationCount} changed in the snapshot); ` +
      `skipped ${skippedRowCount} rows without a station id or a label.`,
  );
}

async function runHistoryImport(database: Database, filePath: string): Promise<void> {
  let lastLine = '';
  const result = await importHistory(database, filePath, systemClock, (stage, fraction) => {
    const percent = Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    const line = `${stage} ${percent}%`;
    if (line !== lastLine) console.error(line);
    lastLine = line;
  });
  console.log(
    `Imported history from ${result.startDate} to ${result.endDate} for ${result.stationCount} stations.`,
  );
}

function parseCommand([name, ...operands]: string[]): Command | null {
  if (name === 'export-reports' && operands.length === 0) {
    return (database) => exportReports(database, process.stdout);
  }
  if (operands.length !== 1) return null;
  // npm runs scripts in the project root, and puts the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', ...operands);
  if (name === 'import-names') return (database) => runNameImport(database, filePath);
  if (name === 'import-history') return (database) => runHistoryImport(database, filePath);
  return null;
}

async function runCommand(command: Command): Promise<void> {
  const database = await connectDatabase(loadConfig(loadEnvironment()).databaseUrl);
  try {
    await migrateDatabase(database);
    await command(database);
  } finally {
    await database.close();
  }
}

const commandArguments = process.argv.slice(2);
const command = parseCommand(commandArguments);
if (command) {
  await runCommand(command).catch((error: unknown) => {
    console.error(describeError(error));
    process.exitCode = 1;
  });
} else if (commandArguments.includes('--help')) {
  console.log(USAGE);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
