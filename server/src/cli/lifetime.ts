import type { RunningServer } from './start';

/** Under the 30 seconds after which most supervisors kill a process. */
const shutdownSeconds = 25;

/** Keeps the server up until a signal comes, then lets its requests and jobs finish. */
export function runUntilSignalled(server: RunningServer): void {
  const { log } = server.context;

  // pg-boss does not await the query that ends a job. If the database is down just then, the
  // job runs again later, which is no reason to drop every connection.
  process.on('unhandledRejection', (error) => log.error({ err: error }, 'background work failed'));

  let stopping = false;
  async function stop(signal: string): Promise<void> {
    // Ctrl+C under npm arrives twice.
    if (stopping) return;
    stopping = true;
    log.info({ signal }, 'stopping');
    setTimeout(() => {
      log.error(`still busy after ${shutdownSeconds} seconds`);
      process.exit(1);
    }, shutdownSeconds * 1000);
    await server.stop();
    process.exit();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
}
