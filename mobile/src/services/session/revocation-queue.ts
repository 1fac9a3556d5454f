import { z } from "zod";

import { isServerUnavailable } from "../api/api-error";
import type { Gateways } from "../gateways/gateways";
import { parseJson } from "../parse-json";
import { revokeToken } from "./oauth";

// The server pushes to a device until its refresh token is revoked, so the token of a sign-out
// made offline stays in secure storage until the server has answered.
const STORAGE_KEY = "pending-revocations";

export async function enqueueRevocation(gateways: Gateways, refreshToken: string): Promise<void> {
  await writeQueue(gateways, [...(await readQueue(gateways)), refreshToken]);
}

export async function flushRevocations(gateways: Gateways): Promise<void> {
  for (const token of await readQueue(gateways)) {
    try {
      await revokeToken(gateways.server, token);
    } catch (error) {
      if (isServerUnavailable(error)) {
        return;
      }
    }
    const remainingTokens = (await readQueue(gateways)).filter((other) => other !== token);
    await writeQueue(gateways, remainingTokens);
  }
}

async function readQueue({ secureStorage }: Gateways): Promise<string[]> {
  return parseJson(await secureStorage.getItem(STORAGE_KEY), z.array(z.string())) ?? [];
}

function writeQueue({ secureStorage }: Gateways, tokens: string[]): Promise<void> {
  return tokens.length === 0
    ? secureStorage.removeItem(STORAGE_KEY)
    : secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
}
