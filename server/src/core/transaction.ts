import type { Context } from './context';
import { sendEvents, type LiveEvent } from './events';

/** A context whose `db` is the open transaction, so nothing inside can reach past it by mistake. */
export interface Transaction extends Context {
  /** Reaches the sockets of every server process, and only if this transaction commits. */
  publish: (event: LiveEvent) => void;
  /** For work that may be lost in a crash. What must happen is a job. */
  afterCommit: (task: (context: Context) => Promise<void>) => void;
}

/** Runs `work` in a new transaction, or in the one that `context` already is. */
export async function transact<Result>(
  context: Context | Transaction,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  if ('publish' in context) return work(context);

  const events: LiveEvent[] = [];
  const tasks: Parameters<Transaction['afterCommit']>[0][] = [];
  const result = await context.database.transaction(async (connection) => {
    const outcome = await work({
      ...context,
      ...connection,
      publish: (event) => void events.push(event),
      afterCommit: (task) => void tasks.push(task),
    });
    await sendEvents(connection, events);
    return outcome;
  });

  for (const task of tasks) {
    task(context).catch((error: unknown) => context.log.error({ err: error }, 'follow-up failed'));
  }
  return result;
}
