import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import { describeFailure, OperatorError } from '../support/operatorError';
import { hashOf, newToken } from '../support/secrets';
import type { Site } from './site';
import { type Order, runOrder } from './tasks';

// Only one process can open the embedded database. While a server has it, subcommands hand their order
// to that server, on a loopback port whose secret only the owner of DATA_DIR can read.

const controlFile = (dataDir: string): string => join(dataDir, 'control.json');

export async function acceptOrders(site: Site): Promise<() => Promise<void>> {
  const secret = newToken();
  const server = createServer(async (incoming, response) => {
    if (hashOf(incoming.headers.authorization ?? '') !== hashOf(secret)) return response.writeHead(404).end();
    try {
      response.end(await runOrder(site, (await json(incoming)) as Order));
    } catch (error) {
      response.writeHead(400).end(describeFailure(error));
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const path = controlFile(site.settings.DATA_DIR);
  await writeFile(path, JSON.stringify({ port: (server.address() as AddressInfo).port, secret }), {
    mode: 0o600,
  });
  return async () => {
    await rm(path, { force: true });
    await new Promise((resolve) => server.close(resolve));
  };
}

export async function handOver(dataDir: string, order: Order): Promise<string> {
  let response: IncomingMessage;
  try {
    const { port, secret } = JSON.parse(await readFile(controlFile(dataDir), 'utf8'));
    const headers = { authorization: secret };
    const sent = request({ host: '127.0.0.1', port, method: 'POST', headers, agent: false });
    [response] = await once(sent.end(JSON.stringify(order)), 'response');
  } catch {
    throw new OperatorError(
      `Another process is using ${dataDir} and does not answer. Try again when it is ready.`,
    );
  }
  const report = await text(response);
  if (response.statusCode !== 200) throw new OperatorError(report);
  return report;
}
