export interface AuthorizationRequest {
  /** The absolute URL of the hosted sign-in page, with no query. */
  authorizationEndpoint: string;
  clientId: string;
}

export type AuthorizationResult =
  | { type: "success"; code: string; codeVerifier: string; redirectUri: string }
  | { type: "cancelled" }
  /** `error` and `description` are the redirect's `error` and `error_description` parameters. */
  | { type: "error"; error: string; description: string | null };

export interface SignInBrowserGateway {
  /** Runs the authorization code flow, with PKCE, in a system browser session. */
  authorize(request: AuthorizationRequest): Promise<AuthorizationResult>;
}
