import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Connection, Database } from '../db/database';
import type { FileStore } from '../services/files/fileStore';
import type { IdentityProvider } from '../services/identity/identityProvider';
import type { Mailer } from '../services/mail/mailer';
import type { PaymentProvider } from '../services/payments/paymentProvider';
import type { PushSender } from '../services/push/pushSender';

/** Everything that a module may use. The command line chooses what stands behind each part. */
export interface Context extends Connection {
  database: Pick<Database, 'transaction' | 'listen'>;
  jobQueue: PgBoss;
  files: FileStore;
  push: PushSender;
  /** A service that is absent is not offered. */
  identity?: IdentityProvider;
  mailer?: Mailer;
  payments?: PaymentProvider;
  log: Logger;
  rateLimits: boolean;
  /** Where people reach this server, without a trailing slash. */
  publicUrl: () => string;
}
