/** What ties the provider's answer to the request that we made. */
export interface SignInChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface Identity {
  issuer: string;
  /** The issuer's own id for the person, which outlasts a change of email. */
  subject: string;
  /** Only an address that the provider has verified. */
  email: string | undefined;
  name: string | undefined;
}

/** An outside account provider. A call rejects when the provider is down or misbehaves. */
export interface IdentityProvider {
  /** As the sign-in button shows it. */
  name: string;
  signInUrl: (returnUrl: string, checks: SignInChecks, language: string) => Promise<string>;
  /** Takes the return address with the provider's answer. Nothing, if the sign-in was turned down. */
  identify: (answeredUrl: URL, checks: SignInChecks) => Promise<Identity | undefined>;
}
