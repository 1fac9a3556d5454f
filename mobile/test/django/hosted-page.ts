import { createHash, randomBytes } from "node:crypto";

import type { SignInBrowserGateway } from "@/services/gateways/sign-in-browser-gateway";

const PASSWORD = "slopeday-dev";
const REDIRECT_URI = "app.slopeday:/oauth-callback";

/** Submits the form of Django's hosted sign-in page as a browser does. */
export function createHostedPageBrowser(email: string): SignInBrowserGateway {
  return {
    async authorize({ authorizationEndpoint, clientId }) {
      const codeVerifier = randomBytes(32).toString("base64url");
      const query = new URLSearchParams({
        response_type: "code",
        client_id: clientId,
        redirect_uri: REDIRECT_URI,
        state: randomBytes(8).toString("hex"),
        code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
        code_challenge_method: "S256",
      });
      const result = await submitForm(`${authorizationEndpoint}?${query}`, email);
      const code = result.get("code");
      return code
        ? { type: "success", code, codeVerifier, redirectUri: REDIRECT_URI }
        : {
            type: "error",
            error: result.get("error") ?? "",
            description: result.get("error_description"),
          };
    },
  };
}

/** Resolves to the query of the redirect. */
async function submitForm(url: string, email: string) {
  const page = await fetch(url);
  const csrfToken = /name="csrfmiddlewaretoken" value="(\w+)"/.exec(await page.text())?.[1] ?? "";
  const cookies = page.headers.getSetCookie().map((cookie) => cookie.split(";")[0]);
  const response = await fetch(url, {
    method: "POST",
    redirect: "manual",
    headers: { "Content-Type": "application/x-www-form-urlencoded", Cookie: cookies.join("; ") },
    body: String(
      new URLSearchParams({ email, password: PASSWORD, csrfmiddlewaretoken: csrfToken }),
    ),
  });
  const location = response.headers.get("Location");
  if (!location) {
    throw new Error(`The hosted page answered ${response.status} with no redirect for ${email}.`);
  }
  return new URLSearchParams(location.split("?")[1]);
}
