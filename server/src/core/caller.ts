import type { Language } from '@marketplace/contract/languages';

/** The signed-in person behind a request or a socket. */
export interface Caller {
  userId: string;
  sessionId: string;
  language: Language;
  isAdmin: boolean;
  /** The store that they own. */
  storeId: string | null;
}
