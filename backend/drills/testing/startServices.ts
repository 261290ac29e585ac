import { startPostgres } from '../../testing/postgresServer';
import { startS3 } from '../../testing/s3Server';

export default async function startServices() {
  const postgres = await startPostgres();
  const s3 = await startS3().catch((error) => postgres.close().then(() => Promise.reject(error)));
  Object.assign(process.env, { TEST_DATABASE_URL: postgres.url, TEST_S3_ENDPOINT: s3.endpoint });
  return () => Promise.all([postgres.close(), s3.close()]);
}
