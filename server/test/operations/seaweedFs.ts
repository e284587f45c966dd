import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { execa } from 'execa';
import getPort from 'get-port';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { vi } from 'vitest';

const HOST = '127.0.0.1';
const BUCKET = 'bitepin';
const ACCESS_KEY = 'test-access-key';
const SECRET_KEY = 'test-secret-key';
const SERVICE_NAMES = ['s3', 'master', 'volume', 'filer'];

/** Waits for the server, creates a bucket and returns its environment variables. */
async function createBucket(endpoint) {
  vi.stubEnv('AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED', 'true');
  const credentials = { accessKeyId: ACCESS_KEY, secretAccessKey: SECRET_KEY };
  const client = new S3Client({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  await vi.waitFor(() => client.send(new CreateBucketCommand({ Bucket: BUCKET })), {
    timeout: 60_000,
    interval: 200,
  });
  return {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: BUCKET,
    S3_ACCESS_KEY_ID: ACCESS_KEY,
    S3_SECRET_ACCESS_KEY: SECRET_KEY,
  };
}

/** Starts SeaweedFS, an S3-compatible server, on loopback and without telemetry. */
export async function startSeaweedFs() {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'bitepin-test-'));
  const identity = {
    name: 'test',
    credentials: [{ accessKey: ACCESS_KEY, secretKey: SECRET_KEY }],
    actions: ['Admin'],
  };
  await writeFile(join(dataDirectory, 's3.json'), JSON.stringify({ identities: [identity] }));
  const services = await Promise.all(
    SERVICE_NAMES.map(async name => ({
      name,
      port: await getPort({ host: HOST }),
      grpcPort: await getPort({ host: HOST }),
    })),
  );
  const args = [
    ['server', '-dir=.', `-ip=${HOST}`, `-ip.bind=${HOST}`],
    ['-master.telemetry=false', '-master.peers=none', '-master.volumeSizeLimitMB=64'],
    ['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
    ['-filer.localSocket=filer.sock', '-s3.localSocket=s3.sock'],
    services.flatMap(({ name, port, grpcPort }) => [
      `-${name}.port=${port}`,
      `-${name}.port.grpc=${grpcPort}`,
    ]),
  ].flat();
  const subprocess = execa('weed', args, { cwd: dataDirectory, stdio: 'ignore', reject: false });
  return {
    createBucket: () => createBucket(`http://${HOST}:${services[0].port}`),
    async stop() {
      subprocess.kill('SIGKILL');
      await subprocess;
      await rm(dataDirectory, { recursive: true });
      for (const { name, grpcPort } of services) {
        await rm(`/tmp/seaweedfs-${name}-grpc-${grpcPort}.sock`, { force: true });
      }
    },
  };
}
