import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { reportingOutages, type FileStore } from '../services/files/fileStore';
import { folderStore } from '../services/files/folderStore';
import { s3Store } from '../services/files/s3Store';
import type { Settings } from './settings';
import { blame } from './startupError';

async function tryOut(files: FileStore): Promise<void> {
  const name = `check-${randomUUID()}`;
  await files.put(name, Buffer.from(name));
  await files.get(name);
  await files.remove(name);
}

/** The photo store, tried once, so that a wrong key shows now and not at someone's upload. */
export async function openFiles(settings: Settings): Promise<FileStore> {
  const { S3_BUCKET_URL: bucketUrl, S3_REGION: region } = settings;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  const files =
    bucketUrl && accessKeyId && secretAccessKey
      ? s3Store({ bucketUrl, region, accessKeyId, secretAccessKey })
      : folderStore(join(settings.DATA_DIR, 'photos'));
  await tryOut(files).catch(
    blame(bucketUrl ? 'S3_BUCKET_URL' : 'DATA_DIR', 'photos cannot be stored'),
  );
  return reportingOutages(files);
}
