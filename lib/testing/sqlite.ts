import fs from 'node:fs';
import { join } from 'node:path';
import initSqlJs from 'sql.js';
import { Paths } from './fileSystem';

// expo-sqlite's calls that the app uses, over a real SQLite, which has the same limit of 32,766 variables.

const { Database } = await initSqlJs();
const connections = new Map<string, InstanceType<typeof Database>>();
const pathOf = (name: string) => join(Paths.document.path, name);

/** Each call crosses to a native thread, so other work gets a turn. */
const later = async <Result>(work: () => Result) => (await new Promise(setImmediate), work());

/** The file is written when the database is closed. */
export async function openDatabaseAsync(name: string) {
  const path = pathOf(name);
  fs.appendFileSync(path, '');
  const database = new Database(fs.readFileSync(path));
  connections.set(path, database);
  const execAsync = (sql: string) => later(() => void database.exec(sql));

  const getAllAsync = (sql: string, values: unknown) =>
    later(() => {
      const [result] = database.exec(sql, Array.isArray(values) ? values : [values]);
      return (result?.values ?? []).map((row) =>
        Object.fromEntries(row.map((value, at) => [result.columns[at], value])),
      );
    });

  return {
    execAsync,
    getAllAsync,
    runAsync: getAllAsync,
    /** As in the library, calls from elsewhere that come in between run inside the transaction. */
    async withTransactionAsync(work: () => Promise<void>) {
      try {
        await execAsync('BEGIN');
        await work();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
    closeAsync: () =>
      later(() => {
        fs.writeFileSync(path, database.export());
        database.close();
        connections.delete(path);
      }),
  };
}

export async function deleteDatabaseAsync(name: string) {
  if (connections.has(pathOf(name))) throw new Error('Unable to delete a database that is open');
  fs.rmSync(pathOf(name));
}

/** Leaves an open database no room to grow. */
export function fillDisk() {
  for (const database of connections.values()) database.exec('PRAGMA max_page_count = 1');
}
