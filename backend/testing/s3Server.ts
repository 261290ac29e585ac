import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AwsV4Signer } from 'aws4fetch';
import { freePorts, Program, scratchFolder } from './processes';

const KEYS = { accessKeyId: 'test-key', secretAccessKey: 'test-secret', region: 'eu-test-1' };
const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
  `-${part}.port`,
  `-${part}.port.grpc`,
]);

async function put(url: string, body?: string) {
  const { headers } = await new AwsV4Signer({ ...KEYS, service: 's3', method: 'PUT', url }).sign();
  const response = await fetch(url, { method: 'PUT', headers, body, signal: AbortSignal.timeout(5000) });
  return response.ok;
}

/** SeaweedFS's `weed`, found on the PATH, in a temporary folder and on free ports. */
export async function startS3() {
  const folder = await scratchFolder();
  const config = join(folder, 's3.json');
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  await writeFile(
    config,
    JSON.stringify({
      identities: [{ name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }],
    }),
  );
  const ports = await freePorts(PORT_FLAGS.length);
  const endpoint = `http://127.0.0.1:${ports[PORT_FLAGS.indexOf('-s3.port')]}`;
  const program = new Program(
    'weed',
    [
      ...[
        'server',
        '-s3',
        '-ip=127.0.0.1',
        '-ip.bind=127.0.0.1',
        '-master.telemetry=false',
        `-dir=${folder}`,
      ],
      ...[
        `-s3.config=${config}`,
        '-master.volumeSizeLimitMB=256',
        '-volume.max=50',
        '-volume.minFreeSpace=0',
        '-s3.port.iceberg=0',
      ],
      ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    ],
    { cwd: folder },
  );
  await program.until(() => put(`${endpoint}/staff-files`));
  await program.until(() => put(`${endpoint}/staff-files/${randomUUID()}`, 'ready'));
  return {
    endpoint,
    async close() {
      await program.stop('SIGKILL');
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** The server's settings for the S3 service that TEST_S3_ENDPOINT names, if any. */
export function testBucket(endpoint = process.env.TEST_S3_ENDPOINT): Record<string, string> {
  if (!endpoint) return {};
  return {
    S3_ENDPOINT: endpoint,
    S3_REGION: KEYS.region,
    S3_BUCKET: 'staff-files',
    S3_ACCESS_KEY_ID: KEYS.accessKeyId,
    S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
  };
}
