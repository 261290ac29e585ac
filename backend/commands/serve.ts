import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Database } from '../database/database';
import { mailTransportFor } from '../mail/transports';
import { type RunningServer, startServer } from '../server';
import type { Settings } from '../settings';
import { openStore } from '../storage';
import type { Log } from '../support/log';

/** Beside the folder of the built server. */
const WEB_FOLDER = fileURLToPath(new URL('../web', import.meta.url));

export type Site = { settings: Settings; database: Database; log: Log };

/** Runs until the process is asked to stop. */
export async function serve(site: Site, greet: (server: RunningServer) => Promise<string[]>): Promise<void> {
  const server = await startServer({
    ...site,
    store: await openStore(site.settings),
    transport: mailTransportFor(site.settings, console.log),
    now: Date.now,
    webFolder: WEB_FOLDER,
  });
  const stopRequested = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  console.log(
    [`School Staff Messaging is running at ${server.publicUrl}`, ...(await greet(server))].join('\n'),
  );
  await stopRequested;
  await server.close();
}

export function serveSchools(site: Site): Promise<void> {
  const { HOST, PUBLIC_URL, SMTP_URL, DATA_DIR } = site.settings;
  return serve(site, async ({ publicUrl, port, setupToken }) => [
    ...(PUBLIC_URL ? [`Listening on ${HOST}:${port}`] : []),
    ...(SMTP_URL ? [] : [`SMTP_URL is not set, so mail is printed here and saved in ${DATA_DIR}/outbox`]),
    ...(setupToken
      ? ['', `Create your school with this one-time link: ${publicUrl}/setup#${setupToken}`]
      : []),
  ]);
}
