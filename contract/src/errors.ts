import { z } from 'zod';

export const errorBody = z
  .object({
    code: z.string().describe('Stable, such as `offers.storeSuspended`'),
    message: z.string().describe("In the reader's language"),
    fields: z.record(z.string(), z.string()).optional().describe('A message by field path'),
    recordId: z.string().optional().describe('The record that a reused Idempotency-Key made'),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorBody>;
