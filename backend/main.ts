import { serveSchools } from './commands/serve';
import { readSettings } from './settings';
import { openDatabase } from './storage';
import { createLog } from './support/log';
import { OperatorError } from './support/operatorError';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLog(console.error);
  const database = await openDatabase(settings, log);
  await serveSchools({ settings, database, log }).finally(database.close);
}

main().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
