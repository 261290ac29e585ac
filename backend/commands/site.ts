import type { Database } from '../database/database';
import type { Settings } from '../settings';
import type { Log } from '../support/log';

/** One installation, as a command finds it. */
export type Site = { settings: Settings; database: Database; log: Log };
