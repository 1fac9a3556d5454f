import { z } from "zod";

import { createDeviceSession, issueTokens, type TokenReply } from "../authentication";
import type { Route } from "../route";
import type { ServerState } from "../state/server-state";

const formSchema = z.record(z.string(), z.string());

export const oauthRoutes: Route[] = [
  {
    name: "POST /oauth/token",
    handle({ state, body }) {
      const form = formSchema.parse(body);
      return form.grant_type === "authorization_code"
        ? redeemCode(state, form.code ?? "")
        : rotateTokens(state, form.refresh_token ?? "");
    },
  },
  {
    name: "POST /oauth/revoke",
    handle({ state, body }) {
      const { token = "" } = formSchema.parse(body);
      state.deviceSessions = state.deviceSessions.filter(
        ({ refreshTokens }) => !refreshTokens.includes(token),
      );
      return new Response(null);
    },
  },
];

function redeemCode(state: ServerState, code: string): Response {
  const accountId = state.authorizationCodes.get(code);
  state.authorizationCodes.delete(code);
  return accountId
    ? grantTokens(state, accountId, () => createDeviceSession(state, accountId))
    : refuseGrant();
}

function rotateTokens(state: ServerState, token: string): Response {
  const session = state.deviceSessions.find(({ refreshTokens }) => refreshTokens.includes(token));
  if (!session) {
    return refuseGrant();
  }
  session.refreshTokens = [token];
  return grantTokens(state, session.accountId, () => issueTokens(state, session));
}

function grantTokens(state: ServerState, accountId: string, issue: () => TokenReply): Response {
  const isActive = state.accounts.some(({ id, status }) => id === accountId && status === "active");
  return isActive ? Response.json(issue()) : Response.json({ error: "inactive" }, { status: 403 });
}

function refuseGrant(): Response {
  return Response.json({ error: "invalid_grant" }, { status: 400 });
}
