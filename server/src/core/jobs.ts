import type { Context } from './context';
import type { Transaction } from './transaction';

/** Runs on a timetable, on one of the server processes. */
export interface ScheduledJob {
  name: string;
  cron: string;
  run: (context: Context) => Promise<void>;
}

/** Runs at least once for each `enqueue`, so it must be safe to repeat. */
export interface QueuedJob<Data extends object> {
  name: string;
  run: (context: Context, data: Data) => Promise<void>;
}

export type Job = ScheduledJob | QueuedJob<never>;

// The waits double, so the last retry comes days after the first.
const retries = { retryLimit: 15, retryDelay: 10, retryBackoff: true };

/** The job exists only if the transaction commits. */
export async function enqueue<Data extends object>(
  tx: Transaction,
  job: QueuedJob<Data>,
  data: Data,
  afterSeconds = 0,
): Promise<void> {
  const id = await tx.jobQueue.send(job.name, data, {
    ...retries,
    startAfter: afterSeconds,
    db: tx,
  });
  if (id === null) throw new Error(`The job ${job.name} is not among the server's jobs`);
}

/** After this, jobs can be enqueued. */
export async function createQueues({ jobQueue, log }: Context, jobs: Job[]): Promise<void> {
  jobQueue.on('error', (error) => log.error({ err: error }, 'job queue failed'));
  await jobQueue.start();
  for (const job of jobs) {
    await jobQueue.createQueue(job.name);
    if ('cron' in job) await jobQueue.schedule(job.name, job.cron);
  }
}

export async function startWorkers(context: Context, jobs: Job[]): Promise<void> {
  const { jobQueue, log } = context;
  for (const job of jobs) {
    const worker: string = await jobQueue.work<never>(job.name, async (batch) => {
      try {
        for (const { data } of batch) await job.run(context, data);
      } catch (error) {
        log.error({ err: error, job: job.name }, 'job failed');
        throw error;
      } finally {
        // Left alone, a worker rests for two seconds after each job, however many are waiting.
        jobQueue.notifyWorker(worker);
      }
    });
  }
}
