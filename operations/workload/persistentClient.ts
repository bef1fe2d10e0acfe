import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { apiAt, Refusal, type Api } from '../../e2e/support/api';

export const patienceMs = 120_000;
const retryMs = 100;

export interface Tally {
  writes: number;
  /** Writes that needed more than one try. */
  retriedWrites: number;
  reconnections: number;
}

export function newTally(): Tally {
  return { writes: 0, retriedWrites: 0, reconnections: 0 };
}

/** Calls as a phone behind a load balancer would: whichever server, and again until one answers. */
export class PersistentClient {
  private turn = Math.floor(Math.random() * 2);

  constructor(
    private readonly origins: string[],
    readonly token: string,
    readonly tally: Tally,
  ) {}

  nextOrigin(): string {
    return this.origins[this.turn++ % this.origins.length]!;
  }

  /** Only an unreachable server or a 503 is tried again. A 500 fails the run. */
  async read<Result>(call: (api: Api) => Promise<Result>): Promise<Result> {
    const deadline = Date.now() + patienceMs;
    for (;;) {
      try {
        return await call(apiAt(this.nextOrigin(), { token: this.token }));
      } catch (error) {
        const isOutage =
          error instanceof Refusal ? error.status === 503 : error instanceof TypeError;
        if (!isOutage || Date.now() > deadline) throw error;
        await sleep(retryMs);
      }
    }
  }

  /** Every try carries the same key. */
  async write<Result>(
    call: (api: Api, idempotencyKey: string) => Promise<Result>,
  ): Promise<Result> {
    const idempotencyKey = randomUUID();
    let tries = 0;
    const result = await this.read((api) => {
      tries++;
      return call(api, idempotencyKey);
    });
    this.tally.writes++;
    if (tries > 1) this.tally.retriedWrites++;
    return result;
  }

  async readAll<Item>(
    call: (api: Api, cursor?: string) => Promise<{ items: Item[]; nextCursor: string | null }>,
  ): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
      const page = await this.read((api) => call(api, cursor));
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
  }
}
