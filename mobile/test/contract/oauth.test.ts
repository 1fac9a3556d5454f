import { createAuthHeaders } from "@/services/session/credentials";
import { exchangeCode, exchangeRefreshToken, revokeToken } from "@/services/session/oauth";

import { GUARDIAN_EMAIL, INACTIVE_EMAIL } from "../../dev/server/state/accounts";
import { createSignedInServices } from "../helpers/sign-in";
import { SERVERS } from "./servers";

const INVALID_GRANT = { status: 400, code: "invalid_grant" };

describe.each(SERVERS)("$name", ({ createGateways, signIn }) => {
  async function startSession() {
    const { gateways, tokenStorage, publicApi, me } = await signIn();
    const { accessToken = "", refreshToken = "" } = tokenStorage.store.getState().tokens ?? {};
    const getMe = (token: string) =>
      publicApi.GET("/me", { headers: createAuthHeaders(token, me.center.id) });
    return { server: gateways.server, accessToken, refreshToken, getMe };
  }

  test("the hosted page refuses an inactive account", async () => {
    const { stores } = await createSignedInServices(createGateways(INACTIVE_EMAIL));

    expect(stores.session.getState().status).toBe("inactive");
  });

  test("an unknown authorization code is invalid_grant", async () => {
    const grant = {
      code: "unknown",
      codeVerifier: "v".repeat(43),
      redirectUri: "app.slopeday:/oauth-callback",
    };

    const exchange = exchangeCode(createGateways(GUARDIAN_EMAIL).server, grant);

    await expect(exchange).rejects.toMatchObject(INVALID_GRANT);
  });

  test("a refresh returns a working access token and a new refresh token", async () => {
    const { server, refreshToken, getMe } = await startSession();

    const tokens = await exchangeRefreshToken(server, refreshToken);

    expect(tokens.refreshToken).not.toBe(refreshToken);
    expect((await getMe(tokens.accessToken)).response.status).toBe(200);
  });

  test("a refresh token works again until its successor is used", async () => {
    const { server, refreshToken, getMe } = await startSession();
    await exchangeRefreshToken(server, refreshToken);

    const tokens = await exchangeRefreshToken(server, refreshToken);

    expect((await getMe(tokens.accessToken)).response.status).toBe(200);
  });

  test("a refresh token is invalid_grant once its successor is used", async () => {
    const { server, refreshToken } = await startSession();
    const successor = await exchangeRefreshToken(server, refreshToken);
    await exchangeRefreshToken(server, successor.refreshToken);

    await expect(exchangeRefreshToken(server, refreshToken)).rejects.toMatchObject(INVALID_GRANT);
  });

  test("revocation invalidates both tokens", async () => {
    const { server, accessToken, refreshToken, getMe } = await startSession();

    await revokeToken(server, refreshToken);

    await expect(exchangeRefreshToken(server, refreshToken)).rejects.toMatchObject(INVALID_GRANT);
    await expect(getMe(accessToken)).rejects.toMatchObject({ status: 401 });
  });
});
