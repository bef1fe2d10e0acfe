import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

const timeoutMs = 20_000;

/** `requireTLS` refuses a server that does not encrypt. */
export function smtpMailer(url: string, from: string, requireTLS: boolean): Mailer {
  const transport = createTransport({
    url,
    requireTLS,
    connectionTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send(mail) {
      await transport
        .sendMail({ ...mail, from })
        .catch(({ code, command, responseCode }: SmtpError) => {
          // The server's own words name the recipient, and would be kept in the log and the job.
          throw new Error(`The mail was not sent: ${[code, command, responseCode].join(' ')}`);
        });
    },
  };
}
