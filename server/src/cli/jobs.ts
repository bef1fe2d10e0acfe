import { forgetLapsedAttempts } from '../core/attempts';
import { forgetOldKeys } from '../core/idempotency';
import type { Job } from '../core/jobs';
import { endExpiredSessions } from '../modules/accounts/sessions';
import { deliverUpdate } from '../modules/admin/updates';
import { removePhotoFiles, sweepUnattachedPhotos } from '../modules/media/photos';

export const jobs: Job[] = [
  deliverUpdate,
  endExpiredSessions,
  forgetLapsedAttempts,
  forgetOldKeys,
  removePhotoFiles,
  sweepUnattachedPhotos,
];
