import { AwsClient } from 'aws4fetch';
import type { FileStore } from './fileStore';

interface Bucket {
  /** In either style: `https://host/bucket` or `https://bucket.host`. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

// Someone is waiting for most of these calls, so they give up soon.
const timeoutMs = 15_000;
const retries = 2;

export function s3Store({ bucketUrl, ...credentials }: Bucket): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries });

  async function call(method: string, name: string, body?: Buffer): Promise<Buffer | undefined> {
    const response = await client.fetch(`${bucketUrl.replace(/\/$/, '')}/${name}`, {
      method,
      body,
      signal: AbortSignal.timeout(timeoutMs),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    const code = /<Code>(\w+)</.exec(bytes.toString())?.[1];
    if (code === 'NoSuchKey') return undefined;
    throw new Error(`${method} answered ${response.status} ${code ?? response.statusText}`);
  }

  return {
    put: async (name, bytes) => void (await call('PUT', name, bytes)),
    get: (name) => call('GET', name),
    remove: async (name) => void (await call('DELETE', name)),
  };
}
