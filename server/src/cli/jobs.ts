import { forgetLapsedAttempts } from '../core/attempts';
import { forgetOldKeys } from '../core/idempotency';
import type { Job } from '../core/jobs';
import { mailResetLink } from '../modules/accounts/passwordReset';
import { endExpiredSessions } from '../modules/accounts/sessions';
import { deliverUpdate } from '../modules/admin/updates';
import { eraseDeletedAccounts } from '../modules/erasure/erase';
import { removePhotoFiles, sweepUnattachedPhotos } from '../modules/media/photos';
import { retryDueRefunds } from '../modules/orders/refunds';
import { sweepUnpaidOrders } from '../modules/orders/sweep';

export const jobs: Job[] = [
  deliverUpdate,
  endExpiredSessions,
  eraseDeletedAccounts,
  forgetLapsedAttempts,
  forgetOldKeys,
  mailResetLink,
  removePhotoFiles,
  retryDueRefunds,
  sweepUnattachedPhotos,
  sweepUnpaidOrders,
];
