import { createHash } from "node:crypto";

import Constants from "expo-constants";
import { openAuthSessionAsync } from "expo-web-browser";

import { signInBrowserGateway } from "@/services/gateways/expo/sign-in-browser";

const REQUEST = {
  authorizationEndpoint: "https://api.slopeday.invalid/oauth/alpenhorn/authorize",
  clientId: "slopeday-mobile",
};

function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get("state");
    return {
      type: "success",
      url: `${redirectUri}?${new URLSearchParams({ state, ...parameters })}`,
    };
  });
}

beforeAll(() => {
  // A release build, as opposed to Expo Go.
  Constants.executionEnvironment = "bare";
});

it("returns the code with the registered redirect URI", async () => {
  mockRedirect({ code: "abc" });
  expect(await signInBrowserGateway.authorize(REQUEST)).toMatchObject({
    type: "success",
    code: "abc",
    redirectUri: "app.slopeday:/oauth-callback",
  });
});

it("sends the S256 challenge of the verifier that it returns", async () => {
  mockRedirect({ code: "abc" });
  const { codeVerifier } = await signInBrowserGateway.authorize(REQUEST);
  const { searchParams } = new URL(openAuthSessionAsync.mock.lastCall[0]);
  expect(Object.fromEntries(searchParams)).toMatchObject({
    code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
    code_challenge_method: "S256",
  });
});

it("returns the error and description of a refusal", async () => {
  mockRedirect({ error: "access_denied", error_description: "inactive" });
  expect(await signInBrowserGateway.authorize(REQUEST)).toEqual({
    type: "error",
    error: "access_denied",
    description: "inactive",
  });
});

it("refuses a code that comes with another state", async () => {
  mockRedirect({ code: "abc", state: "other" });
  expect(await signInBrowserGateway.authorize(REQUEST)).toMatchObject({
    type: "error",
    error: "state_mismatch",
  });
});

it.each(["cancel", "dismiss"])("reports the browser result %s as cancelled", async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await signInBrowserGateway.authorize(REQUEST)).toEqual({ type: "cancelled" });
});
