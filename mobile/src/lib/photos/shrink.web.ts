import { photoLimits } from '@marketplace/contract/media';
import { webFile } from './file.web';
import { inspectPhoto, undecodable } from './inspect';
import type { PhotoFile } from './photoFile';
import type { ShrinkJob } from './shrink.worker';

let running: { worker: Worker; failure: Promise<never> } | undefined;

function startWorker(): NonNullable<typeof running> {
  const worker = new Worker(new URL('./shrink.worker', window.location.href));
  const failure = new Promise<never>((_, reject) => {
    worker.onerror = () => reject(new Error('The photo worker did not load'));
  });
  failure.catch(() => (running = undefined));
  return { worker, failure };
}

/** Fetches the worker ahead of need, so that photos can be added once the connection has gone. */
export function prepareToShrink(): void {
  running ??= startWorker();
}

export async function shrinkPhoto({ blob }: PhotoFile): Promise<PhotoFile> {
  const format = inspectPhoto(new Uint8Array(await blob.arrayBuffer()));
  const { worker, failure } = (running ??= startWorker());
  const { port1: answers, port2: answerTo } = new MessageChannel();
  const answer = new Promise<Blob | null>((resolve) => {
    answers.onmessage = ({ data }: MessageEvent<Blob | null>) => resolve(data);
  });
  const job: ShrinkJob = { blob, longSide: photoLimits.longSide, bytes: photoLimits.bytes };
  worker.postMessage(job, [answerTo]);

  const shrunk = await Promise.race([answer, failure]).finally(() => answers.close());
  if (!shrunk) throw undecodable(format);
  return webFile(shrunk);
}
