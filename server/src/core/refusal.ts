import type { FieldProblems } from '@marketplace/contract/problems';
import { text, type Text } from '@marketplace/contract/texts';

interface Details {
  fields?: FieldProblems;
  recordId?: string;
  retryAfterSeconds?: number;
}

/** A request that we turn down on purpose. The HTTP layer words it in the reader's language. */
export class Refusal extends Error {
  constructor(
    readonly status: 401 | 403 | 404 | 409 | 413 | 422 | 429 | 503,
    readonly reason: Text,
    readonly details: Details = {},
  ) {
    super(reason.key);
  }
}

export function signedOut(): Refusal {
  return new Refusal(401, text('errors.signedOut'));
}

/** Also for what exists but is not the caller's to see. */
export function notFound(): Refusal {
  return new Refusal(404, text('errors.notFound'));
}

/** The request is sound, but the present state, stock or balance rules it out. */
export function conflict(reason: Text, field?: string): Refusal {
  return new Refusal(409, reason, field === undefined ? {} : { fields: { [field]: reason } });
}

export function invalid(field: string, reason: Text): Refusal {
  return new Refusal(422, reason, { fields: { [field]: reason } });
}

export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw notFound();
  return value;
}
