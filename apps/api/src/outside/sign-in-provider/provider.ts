export interface Identity {
  /** The issuer and its subject: stable for a person, unlike an email address. */
  subject: string;
  /** Null unless the provider says that it verified the address. */
  verifiedEmail: string | null;
}

interface Attempt {
  state: string;
  nonce: string;
}

export interface SignInProvider {
  authorizationUrl(
    attempt: Attempt & { redirectUri: string; codeChallenge: string },
  ): Promise<string>;
  /** Throws unless `returnUrl` is this provider's genuine answer to this attempt. */
  identify(attempt: Attempt & { returnUrl: URL; codeVerifier: string }): Promise<Identity>;
}
