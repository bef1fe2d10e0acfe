import * as openId from 'openid-client';
import type { Identity, IdentityProvider, SignInChecks } from './identityProvider';

export interface OpenIdSettings {
  name: string;
  issuerUrl: string;
  clientId: string;
  clientSecret?: string;
}

const timeoutSeconds = 10;

function isTurnedDown(error: unknown): boolean {
  return (
    error instanceof openId.AuthorizationResponseError ||
    (error instanceof openId.ResponseBodyError && error.error === 'invalid_grant')
  );
}

/** OpenID Connect's code flow, with PKCE, state and nonce. */
export function openIdProvider(settings: OpenIdSettings): IdentityProvider {
  const issuer = new URL(settings.issuerUrl);
  let known: openId.Configuration | undefined;

  // Asked at first use, so that a provider which is down does not keep the server from starting.
  async function discover(): Promise<openId.Configuration> {
    known ??= await openId.discovery(issuer, settings.clientId, settings.clientSecret, undefined, {
      timeout: timeoutSeconds,
      execute: issuer.protocol === 'http:' ? [openId.allowInsecureRequests] : [],
    });
    return known;
  }

  async function exchange(answeredUrl: URL, checks: SignInChecks): Promise<Identity> {
    const provider = await discover();
    const tokens = await openId.authorizationCodeGrant(provider, answeredUrl, {
      expectedState: checks.state,
      expectedNonce: checks.nonce,
      pkceCodeVerifier: checks.codeVerifier,
    });
    const claims = tokens.claims();
    if (!claims) throw new Error('The provider sent no ID token');
    // The standard lets a provider leave the profile out of the ID token.
    const { email, email_verified, name } = claims.email
      ? claims
      : await openId.fetchUserInfo(provider, tokens.access_token, claims.sub);
    return {
      issuer: claims.iss,
      subject: claims.sub,
      email: email_verified === true && typeof email === 'string' ? email : undefined,
      name: typeof name === 'string' ? name : undefined,
    };
  }

  return {
    name: settings.name,

    async signInUrl(returnUrl, { state, nonce, codeVerifier }, language) {
      return openId.buildAuthorizationUrl(await discover(), {
        redirect_uri: returnUrl,
        scope: 'openid email profile',
        code_challenge: await openId.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
        state,
        nonce,
        ui_locales: language,
      }).href;
    },

    identify: (answeredUrl, checks) =>
      exchange(answeredUrl, checks).catch((error: Error) => {
        if (isTurnedDown(error)) return undefined;
        // The library's errors carry tokens and claims, which must stay out of the log.
        const detail = error instanceof openId.ResponseBodyError ? error.error : error.name;
        throw new Error(`${error.message} (${detail})`);
      }),
  };
}
