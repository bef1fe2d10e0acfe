import type { Context } from '../core/context';
import { isLoopback, type Settings } from './settings';

/** Outside sign-in and mail, where they are configured. Only then are their libraries loaded. */
export async function openAccountServices(
  settings: Settings,
): Promise<Pick<Context, 'identity' | 'mailer'>> {
  const { OIDC_ISSUER_URL: issuerUrl, OIDC_CLIENT_ID: clientId, OIDC_NAME: name } = settings;
  const { OIDC_CLIENT_SECRET: clientSecret, SMTP_URL: smtpUrl, MAIL_FROM: from } = settings;
  const services: Pick<Context, 'identity' | 'mailer'> = {};
  if (issuerUrl && clientId && name) {
    const { openIdProvider } = await import('../services/identity/openIdProvider');
    services.identity = openIdProvider({ name, issuerUrl, clientId, clientSecret });
  }
  if (smtpUrl && from) {
    const { smtpMailer } = await import('../services/mail/smtpMailer');
    services.mailer = smtpMailer(smtpUrl, from, !isLoopback(smtpUrl));
  }
  return services;
}
