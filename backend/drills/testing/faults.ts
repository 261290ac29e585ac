import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Stands in front of a local service. While it is shut, the service is away. */
export async function gateTo(serviceUrl: string) {
  const connections = new Set<Socket>();
  const gate = createServer((client) => {
    connections.add(client.on('close', () => connections.delete(client)));
    pipeline(client, connect(Number(new URL(serviceUrl).port), '127.0.0.1'), client, () => {});
  });
  await once(gate.listen(0, '127.0.0.1'), 'listening');
  const { port } = gate.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    open: () => once(gate.listen(port, '127.0.0.1'), 'listening'),
    shut() {
      gate.close();
      for (const connection of connections) connection.destroy();
    },
  };
}

/** Makes every write of a process to a file fail, or work again. Unlike filling a real disk, it needs no rights. */
export function setDiskFull(processId: number, isFull: boolean, user?: { uid: number; gid: number }) {
  execFileSync('prlimit', [`--pid=${processId}`, `--fsize=${isFull ? 1 : 'unlimited'}:`], {
    ...user,
    stdio: 'ignore',
  });
}
