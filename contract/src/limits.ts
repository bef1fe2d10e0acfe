export interface Range {
  readonly min: number;
  readonly max: number;
}

/** Limits that more than one area shares. An area's own stand beside its schemas. */
export const pageSize = 20;
export const priceCentsRange: Range = { min: 100, max: 100_000_000 };
export const titleLength: Range = { min: 3, max: 80 };
export const descriptionLength: Range = { min: 0, max: 2000 };
export const noteLength: Range = { min: 0, max: 500 };
export const searchLength: Range = { min: 0, max: 100 };

/** Counting stops one past this, so that a badge costs the same at any size. Shown as "999+". */
export const largestCount = 999;

export const maxJsonBodyBytes = 64 * 1024;
export const maxSocketFrameBytes = 32 * 1024;
export const socketFramesPerMinute = 600;
/** On one server process. A further socket closes the oldest. */
export const socketsPerAccount = 50;
export const idempotencyKeyLength: Range = { min: 1, max: 200 };
export const idempotencyKeyDays = 90;
