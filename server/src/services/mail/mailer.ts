export interface Mail {
  to: string;
  subject: string;
  /** Plain text. */
  text: string;
}

export interface Mailer {
  /** Rejects if it is worth trying again. */
  send: (mail: Mail) => Promise<void>;
}
