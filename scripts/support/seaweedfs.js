import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { findOnPath } from './commands.js';
import { freePort } from './ports.js';

const accessKey = 'test-access-key';
const secretKey = 'test-secret-key';
const startSeconds = 90;

/** A throwaway S3-compatible store on loopback, with one bucket that needs a signature. */
export async function startSeaweedFs() {
  const weed = findOnPath('weed');
  if (!weed) throw new Error('Install SeaweedFS: weed is not on PATH.');
  const folder = await mkdtemp(join(tmpdir(), 'marketplace-seaweedfs-'));
  const identity = { name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const port = await freePort();
  const flags = ['-ip=127.0.0.1', '-dir=.', '-s3', '-s3.config=s3.json', `-s3.port=${port}`];
  flags.push('-s3.port.iceberg=0', '-master.telemetry=false', '-volume.minFreeSpace=0');
  flags.push('-master.volumeSizeLimitMB=256', '-volume.max=32');
  flags.push('-s3.localSocket=s3.sock', '-filer.localSocket=filer.sock');
  for (const part of ['master', 'volume', 'filer', 's3']) {
    if (part !== 's3') flags.push(`-${part}.port=${await freePort()}`);
    flags.push(`-${part}.port.grpc=${await freePort()}`);
  }
  const child = spawn(weed, ['-logdir=.', 'server', ...flags], { cwd: folder, stdio: 'ignore' });
  const exited = once(child, 'exit');
  const remove = async () => {
    child.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true });
  };

  const bucketUrl = `http://127.0.0.1:${port}/photos`;
  const keys = { accessKeyId: accessKey, secretAccessKey: secretKey };
  const client = new AwsClient({ ...keys, service: 's3', retries: 0 });
  const takesFiles = async () => {
    await client.fetch(bucketUrl, { method: 'PUT' });
    return (await client.fetch(`${bucketUrl}/ready`, { method: 'PUT', body: 'ready' })).ok;
  };
  for (let second = 0; second < startSeconds; second++) {
    if (await takesFiles().catch(() => false)) {
      const settings = {
        S3_BUCKET_URL: bucketUrl,
        S3_ACCESS_KEY_ID: accessKey,
        S3_SECRET_ACCESS_KEY: secretKey,
      };
      return { settings, remove };
    }
    await sleep(1000);
  }
  await remove();
  throw new Error(`SeaweedFS did not start within ${startSeconds} seconds.`);
}
