import type { RecordKind } from '@marketplace/contract/records';
import type { Route } from '@marketplace/contract/route';
import type { TextKey } from '@marketplace/contract/texts';
import type { z } from 'zod';
import { haptics } from '../lib/haptics';
import { showToast } from '../lib/toasts';
import { refresh, showRecord } from './cache';
import { useWrite, type Write } from './hooks';

const overtaken: string[] = ['errors.statusChanged', 'errors.otherPartysMove'] satisfies TextKey[];

/** A move of an offer, a repair or an order. If it is refused, the screen shows the present state. */
export function useMove<R extends Route & { response: z.ZodType<{ id: string }> }>(
  kind: RecordKind,
  route: R,
): Write<R> {
  return useWrite(route, {
    onSuccess(record) {
      haptics.success();
      showRecord(kind, record as { id: string });
    },
    onError({ status, code, message }) {
      if (status === 403 || status === 409) void refresh({ queryKey: [kind] });
      // The sheet that asked goes with its move, so it cannot say this itself.
      if (overtaken.includes(code)) showToast(message, 'info');
    },
  });
}
