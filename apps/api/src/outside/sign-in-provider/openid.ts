import * as openid from "openid-client";
import type { SignInProvider } from "./provider";

const LOOPBACK = ["127.0.0.1", "localhost"];

export function openIdProvider(
  issuer: URL,
  clientId: string,
  clientSecret?: string,
): SignInProvider {
  const execute = [openid.enableNonRepudiationChecks];
  if (LOOPBACK.includes(issuer.hostname)) execute.push(openid.allowInsecureRequests);
  const authentication = clientSecret ? openid.ClientSecretBasic(clientSecret) : openid.None();

  let discovered: openid.Configuration | undefined;
  const configuration = async (): Promise<openid.Configuration> => {
    discovered ??= await openid.discovery(issuer, clientId, undefined, authentication, {
      execute,
      timeout: 10,
    });
    return discovered;
  };

  return {
    async authorizationUrl({ redirectUri, state, nonce, codeChallenge }) {
      return openid.buildAuthorizationUrl(await configuration(), {
        redirect_uri: redirectUri,
        scope: "openid email",
        state,
        nonce,
        code_challenge: codeChallenge,
        code_challenge_method: "S256",
      }).href;
    },

    async identify({ returnUrl, state, nonce, codeVerifier }) {
      const config = await configuration();
      // This checks the ID token's signature, issuer, audience, expiry and nonce.
      const tokens = await openid.authorizationCodeGrant(config, returnUrl, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: codeVerifier,
      });
      const claims = tokens.claims();
      if (!claims) throw new Error("The provider sent no ID token");
      const { email, email_verified } = claims.email
        ? claims
        : await openid.fetchUserInfo(config, tokens.access_token, claims.sub);
      return {
        subject: `${claims.iss}|${claims.sub}`,
        verifiedEmail: email_verified === true && typeof email === "string" ? email : null,
      };
    },
  };
}
